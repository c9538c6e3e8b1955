import { useQuery } from "@tanstack/react-query";
import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { Feed } from "@/groups/components/Feed";
import { FeedChips } from "@/groups/components/FeedChips";
import { GroupBanner } from "@/groups/components/GroupBanner";
import { GroupIllustration } from "@/groups/components/GroupIllustration";
import { feedSelectionState, findSelectedGroup } from "@/groups/feedSelection";
import { GROUPS_QUERY } from "@/groups/queries";
import { useStoreSnapshot } from "@/state/useStoreSnapshot";
import { SPACING } from "@/theme/metrics";
import { Button } from "@/ui/Button";
import { Card } from "@/ui/Card";
import { EmptyState } from "@/ui/EmptyState";
import { IconButton } from "@/ui/IconButton";
import { QueryFallback } from "@/ui/QueryFallback";
import { Screen } from "@/ui/Screen";
import { Text } from "@/ui/Text";

function WelcomeHeader() {
  const { t } = useTranslation("groups");
  return (
    <>
      <Card style={styles.welcome}>
        <EmptyState
          picture={<GroupIllustration size={132} />}
          title={t("welcome.title")}
          message={t("welcome.message")}
        >
          <Button label={t("create.title")} onPress={() => router.push("/groups/new")} />
          <Button
            variant="text"
            label={t("join.withCode")}
            onPress={() => router.push("/groups/join")}
          />
        </EmptyState>
      </Card>
      <Text role="heading" variant="section">
        {t("share.public")}
      </Text>
    </>
  );
}

export function GroupsScreen() {
  const { t } = useTranslation(["groups", "trophies", "common"]);
  const query = useQuery(GROUPS_QUERY);
  const groups = query.data;
  const group = findSelectedGroup(useStoreSnapshot(feedSelectionState), groups ?? []);
  const actions = (
    <>
      <IconButton
        icon="trophy-outline"
        label={t("trophies:title")}
        onPress={() => router.push("/trophies")}
      />
      <IconButton
        icon="account-multiple-plus-outline"
        label={t("manage.title")}
        onPress={() => router.push("/groups/manage")}
      />
    </>
  );
  return (
    <Screen kind="tab" title={t("common:tabs.groups")} actions={actions} isScrollable={!groups}>
      {!groups && <QueryFallback query={query} skeletonHeights={[44, 64, 420]} />}
      {!!groups?.length && <FeedChips groups={groups} selectedId={group?.id ?? null} />}
      {groups && (
        <Feed
          key={group?.id}
          groupId={group?.id ?? null}
          header={group ? <GroupBanner group={group} /> : groups.length === 0 && <WelcomeHeader />}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  welcome: { padding: 0, paddingTop: SPACING.sm },
});

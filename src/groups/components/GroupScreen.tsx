import { useQuery } from "@tanstack/react-query";
import { useLocalSearchParams } from "expo-router";
import { useTranslation } from "react-i18next";

import { getErrorStatus } from "@/api/errors";
import { GroupSettings } from "@/groups/components/GroupSettings";
import { InviteCard } from "@/groups/components/InviteCard";
import { Leaderboard } from "@/groups/components/Leaderboard";
import { MemberList } from "@/groups/components/MemberList";
import { createGroupQuery } from "@/groups/queries";
import { EmptyState } from "@/ui/EmptyState";
import { QueryFallback } from "@/ui/QueryFallback";
import { Screen } from "@/ui/Screen";

export function GroupScreen() {
  const { t } = useTranslation("groups");
  const query = useQuery(createGroupQuery(useLocalSearchParams<{ id: string }>().id));
  const group = query.data;
  if (getErrorStatus(query.error) === 404) {
    return (
      <Screen title="">
        <EmptyState
          picture="account-off-outline"
          title={t("gone.title")}
          message={t("gone.message")}
        />
      </Screen>
    );
  }
  return (
    <Screen title={group?.name ?? ""}>
      {group ? (
        <>
          <InviteCard group={group} />
          <Leaderboard group={group} />
          <MemberList group={group} />
          <GroupSettings group={group} />
        </>
      ) : (
        <QueryFallback query={query} skeletonHeights={[80, 260, 160]} />
      )}
    </Screen>
  );
}

import { useQuery } from "@tanstack/react-query";
import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { GroupSummary } from "@/api/generated";
import { Avatar } from "@/groups/components/Avatar";
import { InviteCard } from "@/groups/components/InviteCard";
import { useAnglerName } from "@/groups/hooks/useAnglerName";
import { rankMembers } from "@/groups/leaderboard";
import { createGroupQuery } from "@/groups/queries";
import { SPACING } from "@/theme/metrics";
import { createThemedStyles } from "@/theme/theme";
import { Card } from "@/ui/Card";
import { Icon } from "@/ui/Icon";
import { Text } from "@/ui/Text";

const AVATAR_COUNT = 3;

/** Links a feed to its group. A group with one member also shows its invite code. */
export function GroupBanner({ group }: { group: GroupSummary }) {
  const { t } = useTranslation("groups");
  const styles = useStyles();
  const getAnglerName = useAnglerName();
  const { data: details } = useQuery(createGroupQuery(group.id));
  const members = details?.members ?? [];
  const leaders = rankMembers(members, "species").filter(({ rank }) => rank === 1);
  return (
    <>
      <Card
        testID="group-banner"
        style={styles.card}
        onPress={() => router.push({ pathname: "/groups/[id]", params: { id: group.id } })}
      >
        <View style={styles.avatars}>
          {members.slice(0, AVATAR_COUNT).map((member) => (
            <Avatar key={member.id} angler={member} style={styles.avatar} />
          ))}
        </View>
        <View style={styles.titles}>
          <Text variant="strong">{t("memberCount", { count: group.memberCount })}</Text>
          <Text variant="secondary" color="textMuted" numberOfLines={2}>
            {leaders.length === 1
              ? t("leaderboard.leader", { name: getAnglerName(leaders[0].member) })
              : t("leaderboard.open")}
          </Text>
        </View>
        <Icon name="chevron-right" size={20} color="textMuted" />
      </Card>
      {details && members.length === 1 && <InviteCard group={details} />}
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { flexDirection: "row", alignItems: "center", padding: SPACING.md },
  avatars: { flexDirection: "row", paddingRight: SPACING.xs },
  avatar: { marginRight: -SPACING.xs, borderWidth: 2, borderColor: colors.card },
  titles: { flex: 1 },
}));

import { useQuery } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { useAudience } from "@/groups/hooks/useAudience";
import { GROUPS_QUERY } from "@/groups/queries";
import { SPACING } from "@/theme/metrics";
import { Icon } from "@/ui/Icon";
import { Text } from "@/ui/Text";

interface Props {
  recordId: string;
  /** The session of a catch, whose shares include the catch. */
  sessionId?: string;
}

/** Names the feeds that show a trip or a catch. Renders nothing for a private record. */
export function AudienceSummary({ recordId, sessionId = recordId }: Props) {
  const { t } = useTranslation("groups");
  const { data: groups = [] } = useQuery(GROUPS_QUERY);
  const audiences = [useAudience(recordId), useAudience(sessionId)];
  const names = groups
    .filter(({ id }) => audiences.some((audience) => audience?.groupIds.includes(id)))
    .map(({ name }) => name);
  if (audiences.some((audience) => audience?.isPublic)) names.push(t("share.public"));
  if (names.length === 0) return null;
  return (
    <View style={styles.row}>
      <Icon name="account-group-outline" size={18} color="textMuted" />
      <Text variant="secondary" color="textMuted" style={styles.text}>
        {t("share.summary", { names: names.join(", ") })}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: SPACING.sm },
  text: { flex: 1 },
});

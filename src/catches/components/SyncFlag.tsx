import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import type { SyncState } from "@/sync/syncState";
import { SPACING } from "@/theme/metrics";
import { Icon } from "@/ui/Icon";
import { Text } from "@/ui/Text";

const FLAGS = {
  local: { icon: "cloud-upload-outline", color: "textMuted" },
  synced: { icon: "cloud-check-outline", color: "textMuted" },
  conflict: { icon: "alert", color: "warning" },
  rejected: { icon: "cloud-alert", color: "danger" },
} as const;

export function SyncFlag({ state }: { state: SyncState }) {
  const { t } = useTranslation("catches");
  const { icon, color } = FLAGS[state];
  return (
    <View style={styles.flag}>
      <Icon name={icon} size={18} color={color} />
      <Text variant="secondary" color={color} style={styles.label}>
        {t(`syncStates.${state}`)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  flag: { flexDirection: "row", alignItems: "center", gap: SPACING.sm },
  label: { flexShrink: 1 },
});

import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { SPACING } from "@/theme/metrics";
import { Icon } from "@/ui/Icon";
import { Text } from "@/ui/Text";

const BENEFITS = [
  { key: "forecast", icon: "calendar-month-outline" },
  { key: "spots", icon: "map-marker-multiple-outline" },
  { key: "assistant", icon: "message-text-outline" },
  { key: "navigation", icon: "compass-outline" },
  { key: "analysis", icon: "chart-bar" },
] as const;

export function BenefitList() {
  const { t } = useTranslation("subscription");
  return (
    <View style={styles.list}>
      {BENEFITS.map(({ key, icon }) => (
        <View key={key} style={styles.row}>
          <Icon name={icon} size={22} color="primary" />
          <Text>{t(`benefits.${key}`)}</Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: {
    flexGrow: 0.3,
    justifyContent: "space-evenly",
    gap: SPACING.sm,
    paddingHorizontal: SPACING.xs,
  },
  row: { flexDirection: "row", alignItems: "center", gap: SPACING.md },
});

import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import type { TideTable, TideTableDay } from "@/api/generated";
import { SPACING } from "@/theme/metrics";
import { MoonIcon } from "@/tides/components/MoonIcon";
import { useTableTime } from "@/tides/hooks/useTableTime";
import { Icon } from "@/ui/Icon";
import { Text } from "@/ui/Text";

export function SkyTimes({ table, day }: { table: TideTable; day: TideTableDay }) {
  const { t } = useTranslation("tides");
  const formatTime = useTableTime(table);

  /** Returns "↑ 06:40  ↓ 18:05" to show, and the same in words to speak. */
  function describeEvents(rise: "sunrise" | "moonrise", set: "sunset" | "moonset") {
    const events = [rise, set].flatMap((name) => {
      const instant = day[name];
      return instant ? [{ name, time: formatTime(instant) }] : [];
    });
    return {
      text: events.map(({ name, time }) => `${name === rise ? "↑" : "↓"} ${time}`).join("  "),
      label: events.map(({ name, time }) => `${t(`sky.${name}`)} ${time}`).join(", "),
    };
  }

  const sun = describeEvents("sunrise", "sunset");
  const moon = describeEvents("moonrise", "moonset");
  return (
    <View style={styles.row}>
      <View style={styles.body}>
        <Icon name="white-balance-sunny" size={16} color="textMuted" />
        <Text variant="caption" color="textMuted" aria-label={sun.label || undefined}>
          {sun.text || t(day.isSunUpAtMidday ? "sky.midnightSun" : "sky.polarNight")}
        </Text>
      </View>
      <View style={styles.body}>
        <MoonIcon phase={day.moonPhase} />
        <Text variant="caption" color="textMuted" aria-label={moon.label}>
          {moon.text}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap" },
  body: { flexDirection: "row", alignItems: "center", gap: SPACING.xs, minWidth: "50%" },
});

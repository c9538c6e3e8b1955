import { StyleSheet, View } from "react-native";

import { SPACING } from "@/theme/metrics";
import { Text } from "@/ui/Text";

export function FactRows({ facts }: { facts: [label: string, value: string][] }) {
  return (
    <View style={styles.rows}>
      {facts.map(([label, value]) => (
        <View accessible key={label} style={styles.row}>
          <Text variant="secondary" color="textMuted" style={styles.label}>
            {label}
          </Text>
          <Text variant="secondaryStrong" style={styles.value}>
            {value}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  rows: { gap: SPACING.sm },
  row: { flexDirection: "row", gap: SPACING.sm },
  label: { flex: 1 },
  value: { flex: 2 },
});

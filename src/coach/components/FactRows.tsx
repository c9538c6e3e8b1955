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
  // The value moves under a label that is wider than its column.
  row: { flexDirection: "row", flexWrap: "wrap" },
  label: { minWidth: "36%", paddingRight: SPACING.sm },
  value: { flexGrow: 1, flexBasis: "63%" },
});

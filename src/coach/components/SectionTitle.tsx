import { StyleSheet } from "react-native";

import { SPACING } from "@/theme/metrics";
import { Text } from "@/ui/Text";

export function SectionTitle({ children }: { children: string }) {
  return (
    <Text role="heading" variant="section" style={styles.title}>
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({ title: { marginTop: SPACING.sm } });

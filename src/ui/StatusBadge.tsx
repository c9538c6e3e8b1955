import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";

import { RADIUS, SPACING } from "@/theme/metrics";
import { useColors } from "@/theme/theme";
import { type Tone, TONES } from "@/theme/tones";
import { Icon, type IconName } from "@/ui/Icon";
import { Text } from "@/ui/Text";

interface Props {
  tone: Tone;
  label: string;
  /** Replaces the tone's symbol. Null shows none. */
  icon?: IconName | null;
  style?: StyleProp<ViewStyle>;
}

export function StatusBadge({ tone, label, icon = TONES[tone].icon, style }: Props) {
  const { color, container } = TONES[tone];
  return (
    <View style={[styles.badge, { backgroundColor: useColors()[container] }, style]}>
      {icon && <Icon name={icon} size={16} color={color} />}
      <Text variant="secondaryStrong" color={tone === "neutral" ? "text" : color}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: "row",
    flexShrink: 1,
    alignItems: "center",
    gap: 6,
    paddingHorizontal: SPACING.md,
    paddingVertical: 5,
    borderRadius: RADIUS.pill,
  },
});

import { StyleSheet, View } from "react-native";

import { FLOATING_SHADOW, RADIUS, SPACING } from "@/theme/metrics";
import { useColors } from "@/theme/theme";
import { type Tone, TONES } from "@/theme/tones";
import { Icon, type IconName } from "@/ui/Icon";
import { Text } from "@/ui/Text";
import { Touchable } from "@/ui/Touchable";

interface Props {
  tone: Exclude<Tone, "neutral">;
  title?: string;
  message?: string;
  icon?: IconName;
  action?: { label: string; onPress: () => void };
  /** Adds a shadow, for use over the map. */
  isFloating?: boolean;
}

export function Notice({ tone, title, message, icon, action, isFloating = false }: Props) {
  const { color, container } = TONES[tone];
  const isAlert = tone === "warning" || tone === "danger";
  return (
    <View
      role={isAlert ? "alert" : "status"}
      style={[
        styles.notice,
        isFloating && styles.floating,
        { backgroundColor: useColors()[container] },
      ]}
    >
      <Icon name={icon ?? (isAlert ? "alert" : TONES[tone].icon)} size={22} color={color} />
      <View style={styles.content}>
        {!!title && (
          <Text variant="strong" color={color}>
            {title}
          </Text>
        )}
        {!!message && (
          <Text variant="secondary" color={color}>
            {message}
          </Text>
        )}
        {action && (
          <Touchable style={styles.action} onPress={action.onPress}>
            <Text variant="secondaryStrong" color={color} style={styles.actionLabel}>
              {action.label}
            </Text>
          </Touchable>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderRadius: RADIUS.card,
  },
  floating: { boxShadow: FLOATING_SHADOW },
  content: { flex: 1, gap: 2 },
  // The padding makes a touch target, and the margin takes most of it back from the layout.
  action: { paddingVertical: SPACING.md, marginVertical: -SPACING.sm },
  actionLabel: { textDecorationLine: "underline" },
});

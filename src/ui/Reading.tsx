import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";

import type { ColorName } from "@/theme/palettes";
import { Icon, type IconName } from "@/ui/Icon";
import { Text } from "@/ui/Text";

interface Props {
  label: string;
  value: string;
  unit?: string;
  caption?: string;
  icon?: IconName;
  color?: ColorName;
  style?: StyleProp<ViewStyle>;
}

/** A bold value with a smaller unit on its baseline, readable at arm's length. */
export function Reading({ label, value, unit, caption, icon, color, style }: Props) {
  return (
    <View accessible style={[styles.reading, style]}>
      <View style={styles.heading}>
        {icon && <Icon name={icon} size={16} color="primary" />}
        <Text variant="label" color="textMuted">
          {label}
        </Text>
      </View>
      <Text variant="value" color={color}>
        {value}
        {!!unit && (
          <Text variant="secondary" color="textMuted" style={styles.unit}>{` ${unit}`}</Text>
        )}
      </Text>
      {!!caption && (
        <Text variant="secondary" color="textMuted">
          {caption}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  reading: { flexShrink: 1 },
  heading: { flexDirection: "row", alignItems: "center", gap: 6 },
  // A nested line height would replace the value's on Android.
  unit: { lineHeight: undefined, letterSpacing: 0 },
});

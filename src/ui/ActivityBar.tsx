import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { MAX_BAR_FONT_SCALE, SIZE, SPACING } from "@/theme/metrics";
import type { ColorName } from "@/theme/palettes";
import { createThemedStyles } from "@/theme/theme";
import { Icon, type IconName } from "@/ui/Icon";
import { Text } from "@/ui/Text";
import { Touchable } from "@/ui/Touchable";

interface Props {
  icon: IconName;
  color: ColorName;
  label: string;
  value: string;
  /** The activity's main button. */
  action?: ReactNode;
  onPress: () => void;
}

const TEXT_PROPS = { numberOfLines: 1, maxFontSizeMultiplier: MAX_BAR_FONT_SCALE };

/** A running activity, above the tab bar. */
export function ActivityBar({ icon, color, label, value, action, onPress }: Props) {
  const styles = useStyles();
  return (
    <View style={styles.bar}>
      <Touchable style={styles.summary} onPress={onPress}>
        <Icon name={icon} color={color} />
        <View style={styles.texts}>
          <Text variant="label" color="textMuted" {...TEXT_PROPS}>
            {label}
          </Text>
          <Text variant="strong" {...TEXT_PROPS}>
            {value}
          </Text>
        </View>
        {!action && <Icon name="chevron-right" size={20} color="textMuted" />}
      </Touchable>
      {action}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: 6,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  summary: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.md,
    minHeight: SIZE.touchTarget,
  },
  texts: { flex: 1 },
}));

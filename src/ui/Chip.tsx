import { StyleSheet } from "react-native";

import { FLOATING_SHADOW, MAX_BAR_FONT_SCALE, RADIUS, SIZE, SPACING } from "@/theme/metrics";
import type { ColorName } from "@/theme/palettes";
import { useColors, useThemeName } from "@/theme/theme";
import { Icon, type IconName } from "@/ui/Icon";
import { Text } from "@/ui/Text";
import { Touchable, type TouchableProps } from "@/ui/Touchable";

interface Props extends TouchableProps {
  label: string;
  icon?: IconName;
  trailingIcon?: IconName;
  isSelected?: boolean;
  /** The fill when it is not selected. Use `primaryContainer` on a card. */
  fill?: ColorName;
  isFloating?: boolean;
  /** Wraps a label that is a sentence, instead of truncating it. */
  isMultiline?: boolean;
}

export function Chip({
  label,
  icon,
  trailingIcon,
  isSelected,
  fill = "card",
  isFloating = false,
  isMultiline = false,
  style,
  ...props
}: Props) {
  const colors = useColors();
  // A solid fill would cost night vision.
  const isOutlined = useThemeName() === "night" && isSelected;
  const isFilled = isSelected && !isOutlined;
  const unfilledColor = isOutlined || fill === "primaryContainer" ? "primary" : "text";
  const color = isFilled ? "onAccent" : unfilledColor;
  return (
    <Touchable
      aria-label={label}
      aria-selected={isSelected}
      style={[
        styles.chip,
        { backgroundColor: colors[isFilled ? "primary" : fill] },
        isOutlined && {
          borderWidth: 2,
          borderColor: colors.primary,
          paddingHorizontal: SPACING.lg - 2,
        },
        isFloating && styles.floating,
        style,
      ]}
      {...props}
    >
      {icon && <Icon name={icon} size={18} color={color} />}
      <Text
        variant="secondaryStrong"
        color={color}
        numberOfLines={isMultiline ? undefined : 1}
        {...(isFloating && { maxFontSizeMultiplier: MAX_BAR_FONT_SCALE })}
      >
        {label}
      </Text>
      {trailingIcon && <Icon name={trailingIcon} size={18} color={color} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 6,
    maxWidth: "100%",
    minHeight: SIZE.touchTarget,
    paddingHorizontal: SPACING.lg,
    paddingVertical: 6,
    borderRadius: RADIUS.sheet,
  },
  floating: { boxShadow: FLOATING_SHADOW },
});

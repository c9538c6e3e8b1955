import { ActivityIndicator, StyleSheet } from "react-native";

import { RADIUS, SIZE, SPACING } from "@/theme/metrics";
import type { ColorName } from "@/theme/palettes";
import { useColors, useThemeName } from "@/theme/theme";
import { Icon, type IconName } from "@/ui/Icon";
import { Text } from "@/ui/Text";
import { Touchable, type TouchableProps } from "@/ui/Touchable";

type Variant = "primary" | "secondary" | "danger" | "text";

interface Props extends TouchableProps {
  label: string;
  icon?: IconName;
  variant?: Variant;
  /** `large` is for wet hands, while fishing. */
  size?: keyof typeof HEIGHTS;
  isLoading?: boolean;
}

// Buttons often share a row or a footer that does not scroll.
const MAX_FONT_SCALE = 1.3;
const HEIGHTS = { small: SIZE.touchTarget, regular: SIZE.button, large: SIZE.buttonLarge };

const VARIANTS: Record<Variant, { fill?: ColorName; content: ColorName }> = {
  primary: { fill: "primary", content: "onAccent" },
  secondary: { fill: "primaryContainer", content: "primary" },
  danger: { fill: "dangerContainer", content: "danger" },
  text: { content: "primary" },
};

export function Button({
  label,
  icon,
  variant = "primary",
  size = "regular",
  isLoading = false,
  disabled,
  style,
  ...props
}: Props) {
  const colors = useColors();
  // A solid fill of this size would cost night vision.
  const isOutlined = useThemeName() === "night" && variant === "primary";
  const { fill, content } = VARIANTS[isOutlined ? "secondary" : variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      style={[
        styles.button,
        { minHeight: HEIGHTS[size], backgroundColor: fill && colors[fill] },
        isOutlined && { borderWidth: 2, borderColor: colors.primary },
        style,
      ]}
      {...props}
    >
      {isLoading && <ActivityIndicator color={colors[content]} />}
      {!isLoading && icon && <Icon name={icon} size={22} color={content} />}
      <Text
        variant={size === "large" ? "section" : "strong"}
        color={content}
        align="center"
        maxFontSizeMultiplier={MAX_FONT_SCALE}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg + SPACING.xs,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.pill,
  },
});

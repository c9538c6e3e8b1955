import { StyleSheet, Text as NativeText, type TextProps, type TextStyle } from "react-native";

import { TEXT_VARIANTS, type TextVariant } from "@/theme/metrics";
import type { ColorName } from "@/theme/palettes";
import { useColors } from "@/theme/theme";

interface Props extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: TextStyle["textAlign"];
}

/** Larger variants grow less with the system text size, and stay larger than the body text. */
function getMaxFontScale(fontSize: number): number {
  if (fontSize >= TEXT_VARIANTS.value.fontSize) return 1.2;
  return fontSize >= TEXT_VARIANTS.section.fontSize ? 1.4 : 1.6;
}

export function Text({ variant = "body", color = "text", align, style, ...props }: Props) {
  const colors = useColors();
  const typography = TEXT_VARIANTS[variant];
  return (
    <NativeText
      maxFontSizeMultiplier={getMaxFontScale(typography.fontSize)}
      style={[styles.text, typography, { color: colors[color], textAlign: align }, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  text: { fontVariant: ["tabular-nums"], flexShrink: 1 },
});

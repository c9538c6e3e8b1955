import type { TextStyle } from "react-native";

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };
export const RADIUS = { inset: 12, card: 20, floating: 24, sheet: 28, pill: 999 };
export const SIZE = { touchTarget: 44, button: 52, buttonLarge: 60, activityCard: 84 };

export const FLOATING_SHADOW = "0 4px 16px rgba(7, 21, 31, 0.18)";

/** The limit of the system text size in bars that do not scroll away. */
export const MAX_BAR_FONT_SCALE = 1.2;

export const TEXT_VARIANTS = {
  verdict: { fontSize: 60, lineHeight: 66, fontWeight: "800", letterSpacing: -1.5 },
  title: { fontSize: 32, lineHeight: 38, fontWeight: "700", letterSpacing: -0.6 },
  value: { fontSize: 24, lineHeight: 30, fontWeight: "700", letterSpacing: -0.2 },
  section: { fontSize: 20, lineHeight: 26, fontWeight: "700" },
  strong: { fontSize: 17, lineHeight: 23, fontWeight: "600" },
  body: { fontSize: 17, lineHeight: 23, fontWeight: "400" },
  secondaryStrong: { fontSize: 15, lineHeight: 20, fontWeight: "600" },
  secondary: { fontSize: 15, lineHeight: 20, fontWeight: "400" },
  label: { fontSize: 13, lineHeight: 17, fontWeight: "600" },
  caption: { fontSize: 13, lineHeight: 17, fontWeight: "400" },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TEXT_VARIANTS;

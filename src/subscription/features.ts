export const PRO_FEATURES = [
  "forecast",
  "spots",
  "assistant",
  "coach",
  "navigation",
  "analysis",
] as const;

/** The locked feature that led to the Paywall. It selects the headline. */
export type ProFeature = (typeof PRO_FEATURES)[number];

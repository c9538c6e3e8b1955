import type { View } from "react-native";

export type TourTargetName =
  "verdict" | "days" | "settings" | `tab:${"index" | "map" | "logbook" | "assistant" | "groups"}`;

/** The mounted views that the tour can highlight. */
export const targetViews = new Map<TourTargetName, View>();

import type { LayoutRectangle } from "react-native";

import { SPACING } from "@/theme/metrics";

export interface Outsets {
  top: number;
  bottom: number;
  horizontal: number;
}

interface Size {
  width: number;
  height: number;
}

/** Returns null when the target is missing, empty or scrolled out of the window. */
export function computeHighlight(
  frame: LayoutRectangle | null,
  outsets: Outsets,
  window: Size,
): LayoutRectangle | null {
  if (!frame?.height) return null;
  const left = Math.max(frame.x - outsets.horizontal, SPACING.sm);
  const right = Math.min(frame.x + frame.width + outsets.horizontal, window.width - SPACING.sm);
  const top = Math.max(frame.y - outsets.top, 0);
  const bottom = Math.min(frame.y + frame.height + outsets.bottom, window.height);
  return bottom > top ? { x: left, y: top, width: right - left, height: bottom - top } : null;
}

/** Returns the side of `highlight` that has more room for the card. */
export function getCardSide(highlight: LayoutRectangle, window: Size): "above" | "below" {
  return highlight.y + highlight.height / 2 > window.height / 2 ? "above" : "below";
}

import { RADIUS } from "@/theme/metrics";
import type { Outsets } from "@/tour/layout";
import type { TourTargetName } from "@/tour/targets";

interface Step {
  key: string;
  target: TourTargetName;
  /** How far the highlight extends beyond the target. */
  outsets: Outsets;
  radius: number;
}

// A tab's target is its icon, and the highlight includes the label below it.
const TAB_SHAPE = { outsets: { top: 6, bottom: 22, horizontal: 22 }, radius: RADIUS.inset };

export const TOUR_STEPS = [
  {
    key: "verdict",
    target: "verdict",
    outsets: { top: 4, bottom: 8, horizontal: 0 },
    radius: RADIUS.card,
  },
  {
    key: "days",
    target: "days",
    outsets: { top: 6, bottom: 6, horizontal: 8 },
    radius: RADIUS.card,
  },
  { key: "map", target: "tab:map", ...TAB_SHAPE },
  { key: "logbook", target: "tab:logbook", ...TAB_SHAPE },
  { key: "assistant", target: "tab:assistant", ...TAB_SHAPE },
  {
    key: "alerts",
    target: "settings",
    outsets: { top: 6, bottom: 6, horizontal: 6 },
    radius: RADIUS.sheet,
  },
] as const satisfies Step[];

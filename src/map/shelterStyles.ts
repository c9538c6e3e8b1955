import type { Shelter } from "@/map/spotReadings";
import type { Tone } from "@/theme/tones";
import type { IconName } from "@/ui/Icon";

/** In the order of a legend. `color` names a colour of the chart's palette. */
export const SHELTER_STYLES = {
  green: { tone: "success", color: "success", icon: "check-bold" },
  amber: { tone: "warning", color: "amber", icon: "minus-thick" },
  red: { tone: "danger", color: "danger", icon: "close-thick" },
  unknown: { tone: "neutral", color: "unknown", icon: "help" },
} as const satisfies Record<Shelter, { tone: Tone; color: string; icon: IconName }>;

export const SHELTERS = Object.keys(SHELTER_STYLES) as Shelter[];

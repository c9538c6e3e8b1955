import { scaleLinear } from "d3-scale";

import type { ConditionHour } from "@/api/generated";
import {
  CLEAR_BOTTOM,
  CLEAR_TOP,
  GLOW_COLORS,
  OVERCAST_BOTTOM,
  OVERCAST_TOP,
  SUN_ALTITUDES_DEG,
} from "@/theme/skyColors";

export type SkyConditions = Pick<ConditionHour, "sunAltitudeDeg" | "cloudPct" | "precipMm">;

interface Sky {
  topColor: string;
  bottomColor: string;
  glowColor: string;
  /** These four are opacities, from 0 to 1. */
  glow: number;
  stars: number;
  clouds: number;
  rain: number;
}

const GLOW_OPACITIES = [0.12, 0.5, 0.85, 0.45, 0.22];

function interpolateValue<Value extends string | number>(
  input: number,
  stops: number[],
  values: Value[],
) {
  return scaleLinear(stops, values).clamp(true)(input);
}

export function computeSky({ sunAltitudeDeg, cloudPct, precipMm }: SkyConditions): Sky {
  const sampleAtSunAltitude = <Value extends string | number>(values: Value[]) =>
    interpolateValue(sunAltitudeDeg, SUN_ALTITUDES_DEG, values);
  const overcast = interpolateValue(cloudPct ?? 0, [35, 100], [0, 1]);
  return {
    topColor: interpolateValue(
      overcast,
      [0, 1],
      [sampleAtSunAltitude(CLEAR_TOP), sampleAtSunAltitude(OVERCAST_TOP)],
    ),
    bottomColor: interpolateValue(
      overcast,
      [0, 1],
      [sampleAtSunAltitude(CLEAR_BOTTOM), sampleAtSunAltitude(OVERCAST_BOTTOM)],
    ),
    glowColor: sampleAtSunAltitude(GLOW_COLORS),
    glow: sampleAtSunAltitude(GLOW_OPACITIES) * (1 - 0.85 * overcast),
    stars: interpolateValue(sunAltitudeDeg, [-12, -5], [0.8, 0]) * (1 - overcast),
    clouds: interpolateValue(cloudPct ?? 0, [15, 70], [0, 0.16]),
    rain: interpolateValue(precipMm ?? 0, [0.1, 0.3, 3], [0, 0.14, 0.28]),
  };
}

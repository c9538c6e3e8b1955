import type { ConditionHour } from "@/api/generated";

const MAX_DISTANCE_MS = 90 * 60_000;

/** The hour nearest to `time`, or null when none is within 90 minutes. */
export function findNearestHour(hours: ConditionHour[], time: number): ConditionHour | null {
  const distances = hours.map((hour) => Math.abs(Date.parse(hour.time) - time));
  const minDistance = Math.min(...distances);
  return minDistance <= MAX_DISTANCE_MS ? hours[distances.indexOf(minDistance)] : null;
}

/** Names a change over three hours. `fallingSlowly` is the range that scores best. */
export function classifyPressureChange(changeHpa: number) {
  if (changeHpa < -2) return "fallingFast";
  if (changeHpa <= -0.7) return "fallingSlowly";
  return changeHpa < 0.7 ? "steady" : "rising";
}

import type { Verdict, VerdictList, VerdictResult } from "@/api/generated";
import type { Tone } from "@/theme/tones";
import type { TimeRange } from "@/tides/curveGeometry";

export const MAX_WEATHER_AGE_MS = 48 * 3_600_000;
const FREE_DAY_COUNT = 2;
const FREE_CHIP_COUNT = 7;
const RESULT_TONES = { go: "success", marginal: "warning", no: "danger" } as const;

export function getVerdictRange(verdict: Verdict): TimeRange {
  return { start: Date.parse(verdict.dayStart), end: Date.parse(verdict.dayEnd) };
}

export function getWindowRange({ bestStart, bestEnd }: Verdict): TimeRange | null {
  return bestStart && bestEnd ? { start: Date.parse(bestStart), end: Date.parse(bestEnd) } : null;
}

/** Today and the later days. A cached list can start before today, or date from the Pro tier. */
export function selectRemainingVerdicts(verdicts: Verdict[], currentTime: number, isPro: boolean) {
  const remaining = verdicts.filter((verdict) => getVerdictRange(verdict).end > currentTime);
  return isPro ? remaining : remaining.slice(0, FREE_CHIP_COUNT);
}

/** `dayIndex` counts from today. */
export function isDayLocked(dayIndex: number, isPro: boolean): boolean {
  return !isPro && dayIndex >= FREE_DAY_COUNT;
}

/** Also true when the window of a cached verdict has passed. */
export function isDayOver(verdict: Verdict, currentTime: number): boolean {
  const window = getWindowRange(verdict);
  return verdict.reason.code === "day_over" || (window !== null && window.end <= currentTime);
}

/** The day that Home leads with: today, or tomorrow once today is over. */
export function selectLeadVerdict(remaining: Verdict[], currentTime: number): Verdict | undefined {
  return remaining.find((verdict) => !isDayOver(verdict, currentTime));
}

export function isOutOfDate(
  { weatherRunTime }: Pick<VerdictList, "weatherRunTime">,
  currentTime: number,
): boolean {
  return weatherRunTime !== null && currentTime - Date.parse(weatherRunTime) > MAX_WEATHER_AGE_MS;
}

/** An out-of-date Go has no green. */
export function getVerdictTone(result: VerdictResult, isStale: boolean): Tone {
  return isStale && result === "go" ? "neutral" : RESULT_TONES[result];
}

export function getScoreResult(score: number): VerdictResult {
  if (score >= 65) return "go";
  return score >= 45 ? "marginal" : "no";
}

export function getScoreTone(score: number, isStale: boolean): Tone {
  return getVerdictTone(getScoreResult(score), isStale);
}

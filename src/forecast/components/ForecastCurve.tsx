import type { ConditionHour, TideTable, Verdict } from "@/api/generated";
import { findNearestHour } from "@/forecast/conditionHours";
import { useFormatters } from "@/forecast/hooks/useFormatters";
import { getVerdictRange, getVerdictTone, getWindowRange } from "@/forecast/verdictDays";
import { TideCurve } from "@/tides/components/TideCurve";
import type { CurveMarker } from "@/tides/components/TideCurveLabels";

interface Props {
  table: TideTable;
  verdict: Verdict;
  hours: ConditionHour[];
  isStale: boolean;
  currentTime: number;
  isOnHero?: boolean;
  markers?: CurveMarker[];
}

/** One day's tide with its best window. The read-out adds the wind and the score. */
export function ForecastCurve({ verdict, hours, isStale, ...curveProps }: Props) {
  const { t, units } = useFormatters();
  const window = getWindowRange(verdict);

  function describeTime(time: number): string[] {
    const hour = findNearestHour(hours, time);
    if (!hour) return [];
    const wind = hour.windKn === null ? [] : [units.formatQuantity("speed", hour.windKn).text];
    return [...wind, t("curve.score", { score: hour.score })];
  }

  return (
    <TideCurve
      range={getVerdictRange(verdict)}
      highlight={window ? { ...window, tone: getVerdictTone(verdict.result, isStale) } : undefined}
      describeTime={describeTime}
      {...curveProps}
    />
  );
}

import { millisecondsInHour } from "date-fns/constants";
import { useTranslation } from "react-i18next";

import type { Pattern } from "@/analysis/analyseTrips";
import type { Dimension } from "@/analysis/tripSplitting";
import type { LightBand, TideStage, VerdictResult } from "@/api/generated";
import { useCatalogueNames } from "@/species/hooks/useCatalogueNames";
import { useUnitFormatter } from "@/units/unitFormatter";

export function useAnalysisText() {
  const { t } = useTranslation(["analysis", "common", "forecast"]);
  const { getTackleName } = useCatalogueNames();
  const { formatNumber } = useUnitFormatter();

  function getBucketName(dimension: Dimension, key: string): string {
    switch (dimension) {
      case "tide":
        return t(`common:tideStages.${key as TideStage}`);
      case "light":
        return t(`light.${key as LightBand}`);
      case "verdict":
        return t(`forecast:results.${key as VerdictResult}`);
      default:
        return getTackleName(`${dimension}s`, key);
    }
  }

  function describePattern({ dimension, key }: Pattern): string {
    if (dimension === "bait" || dimension === "technique") {
      return t(`pattern.${dimension}`, { name: getBucketName(dimension, key) });
    }
    return t(`pattern.${key as TideStage | LightBand}`);
  }

  /** Rounds a short time down, so that "2 h" never stands beside "Not enough data". */
  function formatHours(durationMs: number): string {
    const hours = durationMs / millisecondsInHour;
    const rounded = hours < 10 ? Math.floor(hours * 10) / 10 : Math.round(hours);
    return `${formatNumber(rounded, Number.isInteger(rounded) ? 0 : 1)}\u00A0h`;
  }

  const formatRate = (rate: number) => formatNumber(rate, rate > 0 && rate < 0.1 ? 2 : 1);

  return { describePattern, formatHours, formatRate, getBucketName };
}

import { useTranslation } from "react-i18next";

import { useIsPro } from "@/account/accountState";
import type { TravelMode } from "@/api/generated";
import { useForecastQueries } from "@/forecast/hooks/useForecastQueries";
import {
  getWindowRange,
  isDayLocked,
  isDayOver,
  isOutOfDate,
  selectRemainingVerdicts,
} from "@/forecast/verdictDays";
import { useTimeFormatter } from "@/i18n/timeFormatter";
import { useCurrentTime } from "@/state/useCurrentTime";
import type { TimeRange } from "@/tides/curveGeometry";
import { Button } from "@/ui/Button";
import { Text } from "@/ui/Text";

interface Props {
  areaId: string;
  date: string;
  mode: TravelMode;
  utcOffsetMinutes: number;
  onSelect: (range: TimeRange) => void;
}

/** Offers the forecast's best window on `date`. A No or a stale verdict offers nothing. */
export function BestWindowButton({ areaId, date, mode, utcOffsetMinutes, onSelect }: Props) {
  const { t } = useTranslation(["sessions", "forecast"]);
  const { formatTimeRange } = useTimeFormatter();
  const isPro = useIsPro();
  const currentTime = useCurrentTime();
  const { data } = useForecastQueries({
    areaId,
    style: mode === "boat" ? "boat" : "shore",
  }).verdicts;
  if (!data || isOutOfDate(data, currentTime)) return null;
  const verdict = selectRemainingVerdicts(data.verdicts, currentTime, isPro).find(
    (day, index) => day.date === date && !isDayLocked(index, isPro),
  );
  const range = verdict && getWindowRange(verdict);
  if (!range || verdict.result === "no" || isDayOver(verdict, currentTime)) return null;
  // U+2060 prevents a line break after the dash, so that the label wraps before the range.
  const times = formatTimeRange(range.start, range.end, utcOffsetMinutes).replace("–", "–\u2060");
  return (
    <>
      <Button
        icon="star-four-points"
        variant="secondary"
        size="small"
        label={t("plan.bestWindow", { times })}
        onPress={() => onSelect(range)}
      />
      {data.isSample && (
        <Text variant="label" color="textMuted">
          {t("forecast:status.sample")}
        </Text>
      )}
    </>
  );
}

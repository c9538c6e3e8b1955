import { millisecondsInHour } from "date-fns/constants";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import type { TripCard } from "@/api/generated";
import { useFormatters } from "@/forecast/hooks/useFormatters";
import { getVerdictTone, isOutOfDate } from "@/forecast/verdictDays";
import { describeReason } from "@/forecast/verdictText";
import { joinTexts } from "@/i18n/joinTexts";
import { getLocalDate } from "@/i18n/localTime";
import { capitalizeText } from "@/i18n/timeFormatter";
import { useCurrentTime } from "@/state/useCurrentTime";
import { SPACING } from "@/theme/metrics";
import { TideCurveSmall } from "@/tides/components/TideCurveSmall";
import { Notice } from "@/ui/Notice";
import { StatusBadge } from "@/ui/StatusBadge";
import { Text } from "@/ui/Text";

const MAX_SCORE = 100;

interface Props {
  card: TripCard;
  label: string;
}

function WindowCurve({ card: { tideCurve, window } }: Pick<Props, "card">) {
  if (!tideCurve) return null;
  const points = tideCurve.hourlyHeightsM.map((heightM, index) => ({
    time: Date.parse(tideCurve.start) + index * millisecondsInHour,
    heightM,
  }));
  const highlight = { start: Date.parse(window.start), end: Date.parse(window.end) };
  return <TideCurveSmall points={points} highlight={highlight} />;
}

/** The verdict of a card, with the age and the source of its weather. A No shows no times. */
export function TripWindow({ card, label }: Props) {
  const { t } = useTranslation(["assistant", "forecast"]);
  const formatters = useFormatters();
  const { formatAge, formatDate, formatTimeRange } = formatters.time;
  const currentTime = useCurrentTime();
  const { window, reason } = card;
  const { result, utcOffsetMinutes, weatherRunTime } = window;
  const { betterDate } = reason.params;

  const isNo = result === "no";
  const hasPassed = Date.parse(window.end) <= currentTime;
  const isStale = isOutOfDate(window, currentTime);
  const day = formatDate(getLocalDate(window.start, utcOffsetMinutes), "full");
  const status = joinTexts([
    window.isSample && t("forecast:status.sample"),
    window.weatherCoverage !== "complete" && t(`forecast:status.${window.weatherCoverage}`),
    weatherRunTime && t("forecast:status.age", { age: formatAge(weatherRunTime, currentTime) }),
  ]);

  return (
    <>
      <View>
        <Text variant="label" color="textMuted">
          {isNo ? capitalizeText(day) : `${hasPassed ? t("card.passed") : label} · ${day}`}
        </Text>
        <View style={styles.headline}>
          <Text role="heading" variant="value">
            {isNo
              ? t("card.stayHome")
              : formatTimeRange(window.start, window.end, utcOffsetMinutes)}
          </Text>
          <StatusBadge
            tone={getVerdictTone(result, isStale || hasPassed)}
            label={joinTexts([t(`forecast:results.${result}`), `${window.score}/${MAX_SCORE}`])}
          />
        </View>
      </View>
      {result !== "go" && <Text>{describeReason({ reason, isLocked: false }, formatters)}</Text>}
      {betterDate && (
        <Text variant="strong" color="primary">
          {capitalizeText(
            t("forecast:headline.betterDay", { day: formatDate(betterDate, "full") }),
          )}
        </Text>
      )}
      <View>
        {!isNo && <WindowCurve card={card} />}
        <Text variant="caption" color="textMuted">
          {status}
        </Text>
      </View>
      {!hasPassed && isStale && <Notice tone="warning" message={t("forecast:notices.outOfDate")} />}
      {!hasPassed && !isNo && card.hasDangerousHours && (
        <Notice tone="danger" message={t("forecast:notices.dangerousHours")} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  headline: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: SPACING.sm,
    rowGap: SPACING.xs,
    marginTop: SPACING.xs,
  },
});

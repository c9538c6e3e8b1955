import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { useIsPro } from "@/account/accountState";
import { DataAge } from "@/forecast/components/DataAge";
import { DaySummary } from "@/forecast/components/DaySummary";
import { ForecastCurve } from "@/forecast/components/ForecastCurve";
import { VerdictNotices } from "@/forecast/components/VerdictNotices";
import { useForecastQueries } from "@/forecast/hooks/useForecastQueries";
import {
  getVerdictRange,
  isOutOfDate,
  selectLeadVerdict,
  selectRemainingVerdicts,
} from "@/forecast/verdictDays";
import { capitalizeText, useTimeFormatter } from "@/i18n/timeFormatter";
import { useCurrentTime } from "@/state/useCurrentTime";
import { SPACING } from "@/theme/metrics";
import { MarkerCrossings } from "@/tides/components/MarkerCrossings";
import { useHeightMarkers } from "@/tides/hooks/useHeightMarkers";
import { useTideTable } from "@/tides/hooks/useTideTable";
import { selectEventsInRange } from "@/tides/tableLookup";
import { Card } from "@/ui/Card";
import { ListRow } from "@/ui/ListRow";
import { Notice } from "@/ui/Notice";
import { QueryFallback } from "@/ui/QueryFallback";
import { Text } from "@/ui/Text";

interface Props {
  areaId: string;
  spotId: string;
  spotName: string;
  /** An instant of the day to show. A day that is over gives way to the next. */
  time: number;
}

export function SpotForecast({ areaId, spotId, spotName, time }: Props) {
  const { t } = useTranslation(["spots", "forecast"]);
  const { formatDate } = useTimeFormatter();
  const currentTime = useCurrentTime();
  const isPro = useIsPro();
  const { verdicts, forecast } = useForecastQueries({ areaId, spotId });
  const table = useTideTable(areaId).data;
  const markers = useHeightMarkers(areaId, spotId);

  const { data } = verdicts;
  if (!data) return <QueryFallback query={verdicts} skeletonHeights={[280]} />;
  const days = selectRemainingVerdicts(data.verdicts, Math.max(time, currentTime), isPro);
  const verdict = selectLeadVerdict(days, currentTime);
  if (!verdict || verdict.isLocked) {
    return (
      <Notice tone="info" icon="cloud-off-outline" message={t("forecast:home.expiredMessage")} />
    );
  }

  const range = getVerdictRange(verdict);
  const hours = selectEventsInRange(forecast.data?.hours ?? [], range);
  const isStale = isOutOfDate(data, currentTime);
  const params = { date: verdict.date, areaId, spotId, spotName };
  return (
    <>
      <Card style={styles.card}>
        <Text role="heading" variant="strong">
          {capitalizeText(formatDate(verdict.date, "full"))}
        </Text>
        <DaySummary {...{ verdict, hours, isStale }} isSample={data.isSample} />
        {table && (
          <View style={styles.curve}>
            <ForecastCurve {...{ table, verdict, hours, isStale, currentTime, markers }} />
          </View>
        )}
        <ListRow
          icon="clock-outline"
          title={t("sheet.hourByHour")}
          onPress={() => router.push({ pathname: "/day/[date]", params })}
        />
      </Card>
      <VerdictNotices verdict={verdict} context={data} isStale={isStale} />
      <MarkerCrossings areaId={areaId} spotId={spotId} range={range} />
      <DataAge
        weatherRunTime={data.weatherRunTime}
        error={verdicts.error}
        currentTime={currentTime}
      />
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm, paddingBottom: SPACING.xs },
  curve: { marginHorizontal: -SPACING.lg },
});

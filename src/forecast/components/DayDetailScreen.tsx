import { router, useLocalSearchParams } from "expo-router";
import { View } from "react-native";

import { useIsPro } from "@/account/accountState";
import { getErrorCode } from "@/api/errors";
import { DataAge } from "@/forecast/components/DataAge";
import { DayChips } from "@/forecast/components/DayChips";
import { DaySummary } from "@/forecast/components/DaySummary";
import { ForecastCurve } from "@/forecast/components/ForecastCurve";
import { ForecastRefreshControl } from "@/forecast/components/ForecastRefreshControl";
import { HourTable } from "@/forecast/components/HourTable";
import { PlanWindowButton } from "@/forecast/components/PlanWindowButton";
import { ScoreBars } from "@/forecast/components/ScoreBars";
import { SunAndMoon } from "@/forecast/components/SunAndMoon";
import { VerdictNotices } from "@/forecast/components/VerdictNotices";
import { useForecastQueries } from "@/forecast/hooks/useForecastQueries";
import { useFormatters } from "@/forecast/hooks/useFormatters";
import {
  getVerdictRange,
  isDayLocked,
  isDayOver,
  isOutOfDate,
  selectLeadVerdict,
  selectRemainingVerdicts,
} from "@/forecast/verdictDays";
import { capitalizeText } from "@/i18n/timeFormatter";
import { useCurrentTime } from "@/state/useCurrentTime";
import { Paywall } from "@/subscription/components/Paywall";
import { SPACING } from "@/theme/metrics";
import { createThemedStyles } from "@/theme/theme";
import { MarkerCrossings } from "@/tides/components/MarkerCrossings";
import { StationSummary } from "@/tides/components/StationSummary";
import { useHeightMarkers } from "@/tides/hooks/useHeightMarkers";
import { useRouteArea } from "@/tides/hooks/useRouteArea";
import { useStationLabel } from "@/tides/hooks/useStationLabel";
import { useTideTable } from "@/tides/hooks/useTideTable";
import { selectEventsInRange } from "@/tides/tableLookup";
import { Button } from "@/ui/Button";
import { EmptyState } from "@/ui/EmptyState";
import { IconButton } from "@/ui/IconButton";
import { Notice } from "@/ui/Notice";
import { QueryFallback } from "@/ui/QueryFallback";
import { Screen } from "@/ui/Screen";
import { Text } from "@/ui/Text";

/** `date` is `YYYY-MM-DD`, or `today` for the day that Home leads with. */
type Params = { date: string; spotName?: string };

export function DayDetailScreen() {
  const { t, time } = useFormatters();
  const getStationLabel = useStationLabel();
  const styles = useStyles();
  const { areaId, spotId } = useRouteArea();
  const { date, spotName } = useLocalSearchParams<Params>();
  const isPro = useIsPro();
  const currentTime = useCurrentTime();
  const { verdicts, forecast } = useForecastQueries({ areaId, spotId });
  const table = useTideTable(areaId).data;
  const markers = useHeightMarkers(areaId, spotId);

  const { data } = verdicts;
  const days = selectRemainingVerdicts(data?.verdicts ?? [], currentTime, isPro);
  const verdict =
    date === "today" ? selectLeadVerdict(days, currentTime) : days.find((day) => day.date === date);
  const isLocked = verdict && isDayLocked(days.indexOf(verdict), isPro);
  if (isLocked || getErrorCode(verdicts.error) === "pro_required") return <Paywall />;

  const tideTableButton = (
    <IconButton
      icon="calendar-month"
      label={t("day.tideTable")}
      onPress={() => router.push({ pathname: "/tides", params: { areaId, date: verdict?.date } })}
    />
  );
  if (!data || !verdict) {
    return (
      <Screen title={spotName ?? t("day.title")} actions={tideTableButton}>
        {data ? (
          <EmptyState
            picture="calendar-remove"
            title={t("day.missingTitle")}
            message={t("day.missingMessage")}
          />
        ) : (
          <QueryFallback query={verdicts} skeletonHeights={[32, 260, 320]} />
        )}
      </Screen>
    );
  }

  const hours = selectEventsInRange(forecast.data?.hours ?? [], getVerdictRange(verdict));
  const isStale = isOutOfDate(data, currentTime);
  return (
    <Screen
      title={capitalizeText(time.formatDate(verdict.date, "full"))}
      subtitle={spotName ?? (data.station ? getStationLabel(data.station) : undefined)}
      actions={tideTableButton}
      refreshControl={<ForecastRefreshControl />}
    >
      {!!spotId && (
        <DayChips
          verdicts={days}
          selectedDate={verdict.date}
          isStale={isStale}
          currentTime={currentTime}
          onSelect={(selectedDate) => router.setParams({ date: selectedDate })}
        />
      )}
      <DaySummary {...{ verdict, hours, isStale }} isSample={data.isSample} />
      <View style={styles.chart}>
        {table && <ForecastCurve {...{ table, verdict, hours, isStale, currentTime, markers }} />}
        {hours.length > 0 && <ScoreBars hours={hours} isStale={isStale} />}
        {table && (
          <SunAndMoon
            table={table}
            date={verdict.date}
            solunarPeriods={forecast.data?.solunarPeriods ?? []}
          />
        )}
      </View>
      <VerdictNotices verdict={verdict} context={data} isStale={isStale} />
      {verdict.result !== "no" &&
        !isDayOver(verdict, currentTime) &&
        verdict.bestStart &&
        verdict.bestEnd && (
          <PlanWindowButton
            {...{ areaId, spotId, spotName }}
            start={verdict.bestStart}
            end={verdict.bestEnd}
          />
        )}
      {!forecast.data && <QueryFallback query={forecast} skeletonHeights={[320]} />}
      {forecast.data && hours.length === 0 && (
        <Notice tone="info" icon="cloud-off-outline" message={t("day.hoursNotSaved")} />
      )}
      {hours.length > 0 && (
        <HourTable
          key={verdict.date}
          bestStart={verdict.bestStart}
          {...{ hours, isStale, currentTime }}
        />
      )}
      <Button
        variant="text"
        size="small"
        icon="help-circle-outline"
        label={t("glossary.title")}
        onPress={() => router.push("/glossary")}
      />
      {data.station && (
        <>
          <MarkerCrossings areaId={areaId} spotId={spotId} range={getVerdictRange(verdict)} />
          <StationSummary areaId={areaId} />
        </>
      )}
      <DataAge
        weatherRunTime={data.weatherRunTime}
        error={verdicts.error}
        currentTime={currentTime}
      />
      <Text variant="caption" color="textMuted" align="center">
        {t("breakdown.footer")}
      </Text>
    </Screen>
  );
}

const useStyles = createThemedStyles((colors) => ({
  chart: { marginHorizontal: -SPACING.lg, backgroundColor: colors.card },
}));

import { router, useIsFocused } from "expo-router";
import { StatusBar } from "expo-status-bar";
import { useState } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useHomeArea, useIsPro, useUser } from "@/account/accountState";
import { CurrentReadings } from "@/forecast/components/CurrentReadings";
import { DataAge } from "@/forecast/components/DataAge";
import { DayChips } from "@/forecast/components/DayChips";
import { ForecastRefreshControl } from "@/forecast/components/ForecastRefreshControl";
import { HomeCurve } from "@/forecast/components/HomeCurve";
import { HomeHero } from "@/forecast/components/HomeHero";
import { ShelteredSpots } from "@/forecast/components/ShelteredSpots";
import { SkyBackground } from "@/forecast/components/SkyBackground";
import { StyleSwitch } from "@/forecast/components/StyleSwitch";
import { VerdictNotices } from "@/forecast/components/VerdictNotices";
import { VerdictSummary } from "@/forecast/components/VerdictSummary";
import { findNearestHour } from "@/forecast/conditionHours";
import { useForecastQueries } from "@/forecast/hooks/useForecastQueries";
import { useFormatters } from "@/forecast/hooks/useFormatters";
import {
  getVerdictRange,
  isOutOfDate,
  selectLeadVerdict,
  selectRemainingVerdicts,
} from "@/forecast/verdictDays";
import { capitalizeText } from "@/i18n/timeFormatter";
import { SessionShortcuts } from "@/sessions/components/SessionShortcuts";
import { useCurrentTime } from "@/state/useCurrentTime";
import { SPACING } from "@/theme/metrics";
import { createThemedStyles } from "@/theme/theme";
import { DepartureBanner } from "@/tides/components/DepartureBanner";
import { TourScrollView } from "@/tour/components/TourScrollView";
import { TourTarget } from "@/tour/components/TourTarget";
import { EmptyState } from "@/ui/EmptyState";
import { ListRow } from "@/ui/ListRow";
import { ListSection } from "@/ui/ListSection";
import { QueryFallback } from "@/ui/QueryFallback";

function openDay(date: string): void {
  router.push({ pathname: "/day/[date]", params: { date } });
}

export function HomeScreen() {
  const { t, time } = useFormatters();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const area = useHomeArea();
  const user = useUser();
  const isPro = useIsPro();
  const isFocused = useIsFocused();
  const currentTime = useCurrentTime();
  const { verdicts, forecast } = useForecastQueries({ areaId: area.id });
  const [isScrolled, setIsScrolled] = useState(false);

  const { data } = verdicts;
  const hours = forecast.data?.hours ?? [];
  const currentHour = findNearestHour(hours, currentTime);
  const days = selectRemainingVerdicts(data?.verdicts ?? [], currentTime, isPro);
  const lead = selectLeadVerdict(days, currentTime);
  const isStale = !!data && isOutOfDate(data, currentTime);
  const today = days[0] && getVerdictRange(days[0]);
  const date = lead && time.formatDate(lead.date, "full");
  const isWeatherKnown = !isStale && lead?.weatherCoverage !== "tides_only";

  return (
    <View style={styles.screen}>
      {isFocused && <StatusBar style="light" />}
      <TourScrollView
        testID="home-scroll"
        refreshControl={<ForecastRefreshControl progressViewOffset={insets.top} />}
        scrollEventThrottle={50}
        onScroll={({ nativeEvent }) => setIsScrolled(Math.abs(nativeEvent.contentOffset.y) > 8)}
      >
        <HomeHero
          areaName={area.name}
          dateText={
            date && (lead === days[0] ? capitalizeText(date) : t("home.tomorrow", { date }))
          }
          background={
            <SkyBackground
              conditions={currentHour}
              glowPosition={today ? (currentTime - today.start) / (today.end - today.start) : 0.5}
            />
          }
        >
          {data && lead && (
            <>
              <TourTarget name="verdict">
                <VerdictSummary
                  verdict={lead}
                  isStale={isStale}
                  isSample={data.isSample}
                  onPress={() => openDay(lead.date)}
                />
              </TourTarget>
              <HomeCurve
                areaId={area.id}
                hasStation={!!data.station}
                verdict={lead}
                {...{ hours, isStale, currentTime }}
              />
            </>
          )}
        </HomeHero>
        <View style={styles.content}>
          <DepartureBanner areaId={area.id} />
          {data && lead && (
            <>
              <DataAge
                weatherRunTime={data.weatherRunTime}
                error={verdicts.error}
                currentTime={currentTime}
              />
              <TourTarget name="days">
                <DayChips
                  verdicts={days}
                  selectedDate={lead.date}
                  isStale={isStale}
                  currentTime={currentTime}
                  onSelect={openDay}
                />
              </TourTarget>
            </>
          )}
          {user.style === "both" && <StyleSwitch areaId={area.id} />}
          {data && lead && <VerdictNotices verdict={lead} context={data} isStale={isStale} />}
          {lead && isWeatherKnown && (lead.isWindy || lead.result === "no") && (
            <ShelteredSpots areaId={area.id} date={lead.date} />
          )}
          {!data && <QueryFallback query={verdicts} skeletonHeights={[260, 76, 180]} />}
          {data && !lead && (
            <EmptyState
              picture="cloud-off-outline"
              title={t("home.expiredTitle")}
              message={t("home.expiredMessage")}
            />
          )}
          {data && currentHour && <CurrentReadings hour={currentHour} />}
          <SessionShortcuts />
          <ListSection>
            {data?.station !== null && (
              <ListRow
                icon="calendar-month"
                title={t("day.tideTable")}
                onPress={() => router.push("/tides")}
              />
            )}
            <ListRow
              icon="help-circle-outline"
              title={t("glossary.title")}
              onPress={() => router.push("/glossary")}
            />
          </ListSection>
        </View>
      </TourScrollView>
      {isScrolled && <View style={[styles.statusBarBackground, { height: insets.top }]} />}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  content: { flexGrow: 1, gap: SPACING.md, padding: SPACING.lg, paddingTop: SPACING.md },
  statusBarBackground: { position: "absolute", width: "100%", backgroundColor: colors.heroTop },
}));

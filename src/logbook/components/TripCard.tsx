import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { CatchPhoto } from "@/catches/components/CatchPhoto";
import { SyncFlag } from "@/catches/components/SyncFlag";
import { joinTexts } from "@/i18n/joinTexts";
import { capitalizeText, useTimeFormatter } from "@/i18n/timeFormatter";
import { useTripSummary } from "@/logbook/hooks/useTripSummary";
import { useTripTide } from "@/logbook/hooks/useTripTide";
import { getTripDate } from "@/logbook/listItems";
import type { Trip } from "@/logbook/queries";
import { getTripRoute } from "@/logbook/tripRoutes";
import { RADIUS, SPACING } from "@/theme/metrics";
import { createThemedStyles } from "@/theme/theme";
import { TideCurveSmall } from "@/tides/components/TideCurveSmall";
import { sliceCurvePoints } from "@/tides/curveGeometry";
import { Card } from "@/ui/Card";
import { Icon } from "@/ui/Icon";
import { Text } from "@/ui/Text";

const PICTURE_SIZE = 52;

/** The tide heights that were saved with the trip, for when no table is available. */
function listRecordedHeights({ conditions }: Trip) {
  return conditions.flatMap(({ time, tideHeightM }) =>
    tideHeightM === null ? [] : { time: Date.parse(time), heightM: tideHeightM },
  );
}

export function TripCard({ trip }: { trip: Trip }) {
  const { t } = useTranslation("logbook");
  const styles = useStyles();
  const { formatDate, formatDuration, formatTimeRange } = useTimeFormatter();
  const { title, period, fishingMs, fishCount, catchTimes } = useTripSummary(trip);
  const { table, range } = useTripTide(trip, period);
  const isPlanned = trip.status === "planned";
  const cover = trip.catches.find(({ photoId }) => photoId) ?? trip.catches.at(0);
  const details = [
    capitalizeText(formatDate(getTripDate(trip), isPlanned ? "dayMonth" : "shortWeekdayDay")),
    isPlanned
      ? formatTimeRange(period.start, period.end, trip.utcOffsetMinutes)
      : formatDuration(fishingMs),
    trip.status === "recording" && t("trip.recording"),
  ];

  return (
    <Card style={styles.card} onPress={() => router.push(getTripRoute(trip))}>
      <View style={styles.header}>
        {cover ? (
          <CatchPhoto record={cover} size={PICTURE_SIZE} />
        ) : (
          <View style={styles.picture}>
            <Icon name={isPlanned ? "calendar-clock" : "waves"} size={28} color="primary" />
          </View>
        )}
        <View style={styles.titles}>
          <View style={styles.heading}>
            <Text variant="strong" numberOfLines={2}>
              {title}
            </Text>
            {!isPlanned && (
              <Text variant="value" color={fishCount > 0 ? "text" : "textMuted"}>
                {fishCount}
                <Text variant="secondary" color="textMuted" style={styles.unit}>
                  {` ${t("trip.fishUnit", { count: fishCount })}`}
                </Text>
              </Text>
            )}
          </View>
          <Text variant="secondary" color="textMuted">
            {joinTexts(details)}
          </Text>
        </View>
      </View>
      <TideCurveSmall
        points={table ? sliceCurvePoints(table, range) : listRecordedHeights(trip)}
        highlight={period}
        catchTimes={catchTimes}
      />
      {trip.syncState !== "synced" && <SyncFlag state={trip.syncState} />}
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { gap: SPACING.sm, paddingVertical: SPACING.md },
  header: { flexDirection: "row", alignItems: "center", gap: SPACING.md },
  titles: { flex: 1 },
  heading: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "baseline",
    justifyContent: "space-between",
    columnGap: SPACING.sm,
  },
  // A nested line height would replace the count's on Android.
  unit: { lineHeight: undefined, letterSpacing: 0 },
  picture: {
    alignItems: "center",
    justifyContent: "center",
    width: PICTURE_SIZE,
    height: PICTURE_SIZE,
    borderRadius: RADIUS.inset,
    backgroundColor: colors.primaryContainer,
  },
}));

import { least } from "d3-array";
import { Redirect, router, useLocalSearchParams } from "expo-router";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import type { TrackPoint } from "@/api/generated";
import { getPosition } from "@/catches/areas";
import { CatchRow } from "@/catches/components/CatchRow";
import { RecordFallback } from "@/catches/components/RecordFallback";
import { SyncFlag } from "@/catches/components/SyncFlag";
import { useDeletion } from "@/catches/hooks/useDeletion";
import type { Reader } from "@/database/Database";
import { useLiveQuery } from "@/database/useLiveQuery";
import { AudienceSummary } from "@/groups/components/AudienceSummary";
import { useTimeFormatter } from "@/i18n/timeFormatter";
import { ConditionsCard } from "@/logbook/components/ConditionsCard";
import { DetailActions } from "@/logbook/components/DetailActions";
import { MapCard } from "@/logbook/components/MapCard";
import { RecordIssues } from "@/logbook/components/RecordIssues";
import { TideCard } from "@/logbook/components/TideCard";
import { exportLogbook } from "@/logbook/exportLogbook";
import { useTripSummary } from "@/logbook/hooks/useTripSummary";
import { getTripDate } from "@/logbook/listItems";
import { findTrip, type Trip } from "@/logbook/queries";
import { deleteTrip } from "@/logbook/tripActions";
import { getTripRoute } from "@/logbook/tripRoutes";
import { selectTrack } from "@/sync/tracks";
import { SPACING } from "@/theme/metrics";
import { Card } from "@/ui/Card";
import { ListRow } from "@/ui/ListRow";
import { ListSection } from "@/ui/ListSection";
import { closeScreen } from "@/ui/navigation";
import { Reading } from "@/ui/Reading";
import { Screen } from "@/ui/Screen";
import { useLocalAction } from "@/ui/useLocalAction";

/** One query, so that the map does not push the other cards down when the track arrives. */
async function findTrackedTrip(reader: Reader, id: string) {
  const trip = await findTrip(reader, id);
  return trip && { ...trip, track: await selectTrack(reader, id) };
}

function TripDetails({ trip }: { trip: Trip & { track: TrackPoint[] } }) {
  const { t } = useTranslation(["logbook", "catches"]);
  const { formatDate, formatDuration, formatTimeRange } = useTimeFormatter();
  const { id, track, utcOffsetMinutes } = trip;
  const { title, period, fishingMs, fishCount, catchTimes } = useTripSummary(trip);
  const gpxExport = useLocalAction(() => exportLogbook("gpx", id));
  const message =
    trip.catches.length > 0 ? t("trip.deleteMessage", { count: trip.catches.length }) : undefined;
  const confirmDeletion = useDeletion({ title: t("trip.deleteTitle"), message }, async () => {
    await deleteTrip(id);
    closeScreen();
  });
  const middleHour = least(trip.conditions, ({ time }) =>
    Math.abs(Date.parse(time) - (period.start + period.end) / 2),
  );
  const speciesCount = new Set(trip.catches.flatMap(({ species }) => species ?? [])).size;
  const hasPositions = track.length > 0 || trip.catches.some(getPosition);

  return (
    <Screen
      title={title}
      subtitle={formatDate(getTripDate(trip), "withYear")}
      actions={
        <DetailActions
          sharePath={
            trip.status === "completed" ? { pathname: "/share", params: { sessionId: id } } : null
          }
          editPath={{ pathname: "/sessions/edit", params: { id } }}
        />
      }
    >
      <RecordIssues recordId={id} />
      <AudienceSummary recordId={id} />
      <MapCard catches={trip.catches} track={track} center={getPosition(trip)} />
      <Card style={styles.totals}>
        <Reading
          label={t(`modes.${trip.mode}`)}
          value={formatDuration(fishingMs)}
          caption={formatTimeRange(period.start, period.end, utcOffsetMinutes)}
        />
        <View style={styles.counts}>
          <Reading label={t("totals.fishCount")} value={String(fishCount)} />
          <Reading label={t("totals.speciesCount")} value={String(speciesCount)} />
        </View>
      </Card>
      <TideCard record={trip} period={period} catchTimes={catchTimes} />
      <ListSection
        title={t("views.catches")}
        footer={trip.catches.length === 0 ? t("trip.blank") : undefined}
      >
        {trip.catches.map((entry) => (
          <CatchRow key={entry.id} entry={entry} />
        ))}
        <ListRow
          icon="plus"
          title={t("trip.addCatch")}
          onPress={() => router.push({ pathname: "/catches/new", params: { sessionId: id } })}
        />
      </ListSection>
      <ConditionsCard
        {...trip}
        conditions={middleHour ?? null}
        isSynced={trip.syncState === "synced"}
      />
      <ListSection>
        {trip.notes !== "" && <ListRow title={t("catches:fields.notes")} subtitle={trip.notes} />}
        {hasPositions && (
          <ListRow
            icon="export-variant"
            title={t("export.trip")}
            onPress={() => gpxExport.mutate()}
          />
        )}
        <ListRow
          isDestructive
          icon="delete-outline"
          title={t("trip.delete")}
          onPress={confirmDeletion}
        />
      </ListSection>
      <SyncFlag state={trip.syncState} />
    </Screen>
  );
}

export function TripScreen() {
  const query = useLiveQuery(findTrackedTrip, String(useLocalSearchParams().id));
  const trip = query.data;
  if (!trip) return <RecordFallback query={query} />;
  const isFinished = trip.status === "completed" || trip.status === "cancelled";
  return isFinished ? <TripDetails trip={trip} /> : <Redirect href={getTripRoute(trip)} />;
}

const styles = StyleSheet.create({
  totals: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "space-between",
    paddingVertical: SPACING.md,
  },
  counts: { flexDirection: "row", gap: SPACING.xl },
});

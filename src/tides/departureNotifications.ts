/** Keeps the phone's scheduled leave-by notifications consistent with the markers. Needs no signal. */
import { Mutex } from "async-mutex";
import i18next from "i18next";

import { accountState } from "@/account/accountState";
import type { TideTable } from "@/api/generated";
import { queryClient } from "@/api/queryClient";
import { readDatabase } from "@/database/accountStorage";
import { getTimeFormatter } from "@/i18n/timeFormatter";
import type { LocalNotification } from "@/services/notifications";
import { getServices } from "@/services/services";
import { listDepartures } from "@/tides/crossings";
import { selectAlarmMarkers } from "@/tides/markerQueries";
import { createTideTableQuery } from "@/tides/queries";
import { getUtcOffsetAt } from "@/tides/tableLookup";
import type { HeightMarker } from "@/tides/tables";

type DepartureNotification = LocalNotification & { time: number };

const ID_PREFIX = "departure:";
/** iOS keeps only 64 scheduled notifications per app, and other features need some. */
export const NOTIFICATION_LIMIT = 48;

const mutex = new Mutex();

const getMarkerPrefix = (marker: HeightMarker) => `${ID_PREFIX}${marker.id}:`;

function buildNotifications(marker: HeightMarker, table: TideTable): DepartureNotification[] {
  const { formatTime } = getTimeFormatter();
  const { name } = marker;
  return listDepartures(table, marker, getServices().clock.getTime()).map((departure) => ({
    id: `${getMarkerPrefix(marker)}${departure.deadline}`,
    title: i18next.t("tides:departure.now", { name }),
    body: i18next.t("tides:departure.message", {
      time: formatTime(departure.coverTime, getUtcOffsetAt(table, departure.coverTime)),
    }),
    channel: { id: "departure", name: i18next.t("tides:marker.alarm"), isUrgent: true },
    time: departure.deadline,
    path: `/tides/markers?areaId=${marker.areaId}`,
  }));
}

async function loadMarkerTable({ areaId, stationId }: HeightMarker): Promise<TideTable | null> {
  if (areaId === null) return null;
  return queryClient.fetchQuery(createTideTableQuery(areaId, stationId)).catch(() => null);
}

async function replaceNotifications(markers: HeightMarker[]): Promise<void> {
  const { clock, notifications } = getServices();
  const candidates: DepartureNotification[] = [];
  // A marker whose table cannot be loaded keeps the notifications that it has.
  const keptPrefixes: string[] = [];
  for (const marker of markers) {
    const table = await loadMarkerTable(marker);
    if (table) candidates.push(...buildNotifications(marker, table));
    else keptPrefixes.push(getMarkerPrefix(marker));
  }
  const planned = candidates
    .sort((first, second) => first.time - second.time)
    .slice(0, NOTIFICATION_LIMIT);

  const plannedIds = new Set(planned.map(({ id }) => id));
  for (const id of await notifications.listScheduledIds()) {
    const isKept = plannedIds.has(id) || keptPrefixes.some((prefix) => id.startsWith(prefix));
    if (id.startsWith(ID_PREFIX) && !isKept) await notifications.cancel(id);
  }
  for (const notification of planned) {
    // A sign-out during this run has already cancelled every notification.
    if (!accountState.user) return;
    if (notification.time > clock.getTime()) await notifications.schedule(notification);
  }
}

/** Schedules the next departures of `markers`, and cancels those of every other marker. */
export function scheduleDepartureNotifications(markers: HeightMarker[]): Promise<void> {
  return mutex.runExclusive(() => replaceNotifications(markers));
}

/** Moves the scheduled period forward while the app stays closed. It works without React. */
export async function renewDepartureNotifications(): Promise<void> {
  await scheduleDepartureNotifications(await readDatabase(selectAlarmMarkers));
}

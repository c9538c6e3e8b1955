import { millisecondsInMinute } from "date-fns/constants";

import { getDeviceUtcOffsetMinutes } from "@/i18n/localTime";
import type { Row } from "@/sync/syncedTables";

interface LocalInstant {
  time: string;
  utcOffsetMinutes: number;
}

const RECENT_MS = 10 * millisecondsInMinute;

export const formatInstant = (time: number) => new Date(time).toISOString();

/** True while the phone's position is still the position at `time`. */
export function isRecent(time: string, currentTime: number): boolean {
  return Math.abs(currentTime - Date.parse(time)) <= RECENT_MS;
}

/** Compares whole minutes, which is the precision of the time picker. */
export function isDuringSession(
  time: string,
  { start, end }: Pick<Row<"sessions">, "start" | "end">,
): boolean {
  const getMinute = (instant: string) => Math.floor(Date.parse(instant) / millisecondsInMinute);
  const minute = getMinute(time);
  return !!start && minute >= getMinute(start) && (!end || minute <= getMinute(end));
}

/**
 * Returns the instant for a time that was picked at the UTC offset of `previous`. In the phone's
 * own time zone, the picked wall-clock time is kept across a change of daylight saving time.
 */
export function resolvePickedTime(previous: LocalInstant, pickedTime: number): LocalInstant {
  const isDeviceZone = getDeviceUtcOffsetMinutes(previous.time) === previous.utcOffsetMinutes;
  const utcOffsetMinutes = isDeviceZone
    ? getDeviceUtcOffsetMinutes(pickedTime)
    : previous.utcOffsetMinutes;
  const shiftMs = (utcOffsetMinutes - previous.utcOffsetMinutes) * millisecondsInMinute;
  return { time: formatInstant(pickedTime - shiftMs), utcOffsetMinutes };
}

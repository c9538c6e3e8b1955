import { UTCDate } from "@date-fns/utc";
import { addMinutes } from "date-fns";

/** An ISO 8601 string, or milliseconds since the Unix epoch. */
export type Instant = string | number;

/** Returns a date whose getters give the wall-clock time at `utcOffsetMinutes`. */
export function shiftToLocalTime(instant: Instant, utcOffsetMinutes: number): UTCDate {
  return addMinutes(new UTCDate(instant), utcOffsetMinutes);
}

/** Returns `YYYY-MM-DD`. */
export function getLocalDate(instant: Instant, utcOffsetMinutes: number): string {
  return shiftToLocalTime(instant, utcOffsetMinutes).toISOString().slice(0, 10);
}

export function getDeviceUtcOffsetMinutes(instant: Instant): number {
  return 0 - new Date(instant).getTimezoneOffset();
}

import type { TideTable } from "@/api/generated";
import type { Instant } from "@/i18n/localTime";
import { useTimeFormatter } from "@/i18n/timeFormatter";
import { getUtcOffsetAt } from "@/tides/tableLookup";

/** Returns a function that formats an instant as the clock time in the table's area. */
export function useTableTime(table: TideTable): (instant: Instant) => string {
  const { formatTime } = useTimeFormatter();
  return (instant) => formatTime(instant, getUtcOffsetAt(table, new Date(instant).getTime()));
}

import { millisecondsInMinute } from "date-fns/constants";

/** A duration as a reading: "48" and "min", or "1:42" and "h". Seconds are dropped. */
export function formatDurationReading(durationMs: number): { value: string; unit: string } {
  const minutes = Math.floor(durationMs / millisecondsInMinute);
  if (minutes < 60) return { value: String(minutes), unit: "min" };
  const value = `${Math.floor(minutes / 60)}:${String(minutes % 60).padStart(2, "0")}`;
  return { value, unit: "h" };
}

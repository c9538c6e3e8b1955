import { useTranslation } from "react-i18next";

import { countFish } from "@/catches/fishCount";
import { useArea } from "@/catches/hooks/useArea";
import type { Trip } from "@/logbook/queries";
import { computeFishingMs } from "@/sessions/fishingTime";
import { useCurrentTime } from "@/state/useCurrentTime";

export function useTripSummary(trip: Trip) {
  const { t } = useTranslation("logbook");
  const currentTime = useCurrentTime();
  const area = useArea(trip.areaId);
  const [start, end] = trip.start ? [trip.start, trip.end] : [trip.plannedStart, trip.plannedEnd];
  const [startTime, endTime] = [start, end].map((time) => (time ? Date.parse(time) : currentTime));
  return {
    title: trip.spotName || area?.name || t("trip.untitled"),
    period: { start: startTime, end: endTime },
    fishingMs: computeFishingMs(trip, currentTime),
    fishCount: countFish(trip.catches),
    catchTimes: trip.catches.map(({ time }) => Date.parse(time)),
  };
}

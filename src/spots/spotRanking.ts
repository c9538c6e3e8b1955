import { ascending, descending } from "d3-array";

import type { FishingWindow, SpotWindow } from "@/api/generated";
import { getLocalDate } from "@/i18n/localTime";
import type { MySpot } from "@/spots/queries";

export interface RankedSpot {
  spot: MySpot;
  /** Null when the forecast has no window, and undefined when no current answer is stored. */
  window: FishingWindow | null | undefined;
}

function compareWindows(first?: FishingWindow | null, second?: FishingWindow | null): number {
  if (!first || !second) return Number(!first) - Number(!second);
  const getDate = (window: FishingWindow) => getLocalDate(window.start, window.utcOffsetMinutes);
  return ascending(getDate(first), getDate(second)) || descending(first.score, second.score);
}

/** Sorts by the day of the next window, then by its score, then by name. */
export function rankSpots(
  spots: MySpot[],
  spotWindows: SpotWindow[],
  currentTime: number,
): RankedSpot[] {
  const windowsById = new Map(
    spotWindows
      .filter(({ window }) => !window || Date.parse(window.end) > currentTime)
      .map(({ spotId, window }) => [spotId, window]),
  );
  const collator = new Intl.Collator(undefined, { numeric: true });
  return spots
    .map((spot) => ({ spot, window: spot.areaId ? windowsById.get(spot.id) : undefined }))
    .sort(
      (first, second) =>
        compareWindows(first.window, second.window) ||
        collator.compare(first.spot.name, second.spot.name),
    );
}

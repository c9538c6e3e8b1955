import type { CatchEntry } from "@/catches/queries";
import type { Reader } from "@/database/Database";
import { getLocalDate } from "@/i18n/localTime";
import type { LogbookFilter } from "@/logbook/filters";
import {
  selectCatches,
  selectDrafts,
  selectPastTrips,
  selectPlannedTrips,
  type Trip,
} from "@/logbook/queries";

export type LogbookView = "trips" | "catches";

export type ListItem = { id: string } & (
  | { kind: "section"; name: "drafts" | "planned" }
  | { kind: "month"; firstDate: string }
  | { kind: "trip"; trip: Trip }
  | { kind: "catch"; entry: CatchEntry }
);

const createCatchItem = (entry: CatchEntry): ListItem => ({ kind: "catch", id: entry.id, entry });

/** An implicit session appears as its catch. */
function createTripItem(trip: Trip): ListItem {
  const isSingleCatch = trip.isImplicit && trip.catches.length === 1;
  return isSingleCatch ? createCatchItem(trip.catches[0]) : { kind: "trip", id: trip.id, trip };
}

export function getTripDate(
  trip: Pick<Trip, "start" | "plannedStart" | "utcOffsetMinutes">,
): string {
  return getLocalDate(trip.start ?? trip.plannedStart ?? 0, trip.utcOffsetMinutes);
}

function createSection(name: "drafts" | "planned", items: ListItem[]): ListItem[] {
  return items.length > 0 ? [{ kind: "section", id: name, name }, ...items] : [];
}

function insertMonthHeadings(datedItems: [localDate: string, item: ListItem][]): ListItem[] {
  const months = new Set<string>();
  return datedItems.flatMap(([localDate, item]): ListItem[] => {
    const firstDate = `${localDate.slice(0, 7)}-01`;
    if (months.has(firstDate)) return [item];
    months.add(firstDate);
    return [{ kind: "month", id: firstDate, firstDate }, item];
  });
}

/** Drafts, plans and the newest `limit` trips or catches, with their headings. */
export async function selectListItems(
  reader: Reader,
  view: LogbookView,
  filter: LogbookFilter,
  limit: number,
) {
  const isFiltered = Object.values(filter).some(Boolean);
  const drafts = isFiltered ? [] : await selectDrafts(reader);
  const plans = isFiltered || view === "catches" ? [] : await selectPlannedTrips(reader, limit);
  const datedItems: [string, ListItem][] =
    view === "trips"
      ? (await selectPastTrips(reader, filter, limit)).map((trip) => [
          getTripDate(trip),
          createTripItem(trip),
        ])
      : (await selectCatches(reader, filter, limit)).map((entry) => [
          getLocalDate(entry.time, entry.utcOffsetMinutes),
          createCatchItem(entry),
        ]);
  const items = [
    ...createSection("drafts", drafts.map(createCatchItem)),
    ...createSection("planned", plans.map(createTripItem)),
    ...insertMonthHeadings(datedItems),
  ];
  return {
    items,
    hasMore: datedItems.length === limit || plans.length === limit,
    isLogbookEmpty: view === "trips" && !isFiltered && items.length === 0,
  };
}

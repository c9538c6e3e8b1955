import { sum } from "d3-array";

import type { Row } from "@/sync/syncedTables";

/** Includes drafts, since a catch from the watch or the notification starts as one. */
export function countFish(records: Pick<Row<"catches">, "quantity">[]): number {
  return sum(records, ({ quantity }) => quantity);
}

import type { TackleChange } from "@/api/generated";
import type { Row } from "@/sync/syncedTables";

export type Tackle = Omit<TackleChange, "time">;

export function findTackleAt(
  session: Pick<Row<"sessions">, "tackleChanges">,
  time: number,
): Tackle {
  const change = session.tackleChanges.findLast((entry) => Date.parse(entry.time) <= time);
  return { bait: change?.bait ?? null, technique: change?.technique ?? null };
}

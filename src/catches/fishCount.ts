import type { Row } from "@/sync/syncedTables";

export function countFish(records: Pick<Row<"catches">, "isDraft" | "quantity">[]): number {
  return records.reduce((sum, { isDraft, quantity }) => sum + (isDraft ? 0 : quantity), 0);
}

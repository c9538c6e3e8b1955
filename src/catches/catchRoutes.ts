import { router } from "expo-router";

import type { Row } from "@/sync/syncedTables";

/** A draft opens in its form. */
export function openCatch({ id, isDraft }: Pick<Row<"catches">, "id" | "isDraft">): void {
  router.push({ pathname: isDraft ? "/catches/edit" : "/catches/[id]", params: { id } });
}

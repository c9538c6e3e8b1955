import type { Row } from "@/sync/syncedTables";

export function getTripRoute({ id, status }: Pick<Row<"sessions">, "id" | "status">) {
  if (status === "recording") return "/sessions/recording";
  return {
    pathname: status === "planned" ? "/sessions/plan" : "/sessions/[id]",
    params: { id },
  } as const;
}

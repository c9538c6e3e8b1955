import { useHomeArea, useUser } from "@/account/accountState";
import type { CatchValues } from "@/catches/catchActions";
import { selectCatchesAround } from "@/catches/queries";
import { useLiveQuery } from "@/database/useLiveQuery";
import { checkCatch, type RegulationCheck } from "@/regulations/checkCatch";
import { useRegulations } from "@/regulations/hooks/useRegulations";
import type { Row } from "@/sync/syncedTables";

/** Null while the rules of the catch's region are not on the phone. */
export function useRegulationCheck(
  record: CatchValues,
  session: Row<"sessions"> | null,
  regionCode: string | null,
): RegulationCheck | null {
  const [userStyle, homeArea] = [useUser().style, useHomeArea()];
  const { data } = useRegulations(regionCode ?? homeArea.regionCode);
  const { data: nearbyCatches = [] } = useLiveQuery(selectCatchesAround, record.time);
  if (!regionCode || !data || !record.species) return null;

  const tripStyle = session && (session.mode === "boat" ? "boat" : "shore");
  const style = tripStyle ?? (userStyle === "both" ? null : userStyle);
  const otherCatches = nearbyCatches.filter(({ id }) => id !== record.id);
  return checkCatch(data.regulations, { ...record, species: record.species, style }, otherCatches);
}

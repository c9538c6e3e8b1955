import { getPosition } from "@/catches/areas";
import { openCatch } from "@/catches/catchRoutes";
import { useCatchText } from "@/catches/hooks/useCatchText";
import { ChartPinSymbol } from "@/map/components/ChartPinSymbol";
import type { Row } from "@/sync/syncedTables";
import { useColors } from "@/theme/theme";

/** The chart pins of the catches that have a position. */
export function useCatchPins(records: Row<"catches">[]) {
  const { describeSpecies } = useCatchText();
  const symbol = <ChartPinSymbol icon="fish" color={useColors().primary} />;
  return records.flatMap((record) => {
    const position = getPosition(record);
    const label = describeSpecies(record);
    return position
      ? { id: record.id, position, label, symbol, onPress: () => openCatch(record) }
      : [];
  });
}

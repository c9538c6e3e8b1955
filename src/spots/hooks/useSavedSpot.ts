import { writeDatabase } from "@/database/accountStorage";
import { useLiveQuery } from "@/database/useLiveQuery";
import { selectSaves, type SpotFields } from "@/spots/queries";
import { createRecord, deleteRecord } from "@/sync/records";
import { useLocalAction } from "@/ui/useLocalAction";

function toggleSave({ id: spotId, name, nameParts, lat, lon, type, areaId }: SpotFields) {
  return writeDatabase(async (transaction) => {
    const saves = await selectSaves(transaction, spotId);
    for (const { id } of saves) await deleteRecord(transaction, "savedSpots", id);
    if (saves.length > 0) return;
    const values = { spotId, name, nameParts, lat, lon, type, areaId };
    await createRecord(transaction, "savedSpots", values);
  });
}

export function useSavedSpot(spot: SpotFields) {
  const { data: saves } = useLiveQuery(selectSaves, spot.id);
  const toggle = useLocalAction(toggleSave);
  return { isSaved: !!saves?.length, toggleSaved: () => toggle.mutate(spot) };
}

import { readDatabase, writeDatabase } from "@/database/accountStorage";
import { getServices } from "@/services/services";
import type { IncomingFile } from "@/services/sharing";
import { GpxError, MAX_FILE_SIZE_MB, readGpxWaypoints } from "@/spots/gpxReader";
import { formatGpx, GPX_MIME_TYPE } from "@/spots/gpxWriter";
import { selectNewPositions } from "@/spots/newPositions";
import { selectMySpots } from "@/spots/queries";
import { formatSpotName } from "@/spots/spotName";
import { createRecords } from "@/sync/records";
import { getUnitFormatter } from "@/units/unitFormatter";

export interface ImportCounts {
  addedCount: number;
  duplicateCount: number;
  invalidCount: number;
}

/** Adds the waypoints of `file` as private marks, in one transaction. Throws `GpxError`. */
export async function importGpx(file: IncomingFile): Promise<ImportCounts> {
  if (file.byteCount > MAX_FILE_SIZE_MB * 1_000_000) throw new GpxError("tooLarge");
  const { waypoints, invalidCount } = readGpxWaypoints(await file.readText());
  return writeDatabase(async (transaction) => {
    const newMarks = selectNewPositions(waypoints, await selectMySpots(transaction));
    await createRecords(transaction, "marks", newMarks);
    const addedCount = newMarks.length;
    return { addedCount, duplicateCount: waypoints.length - addedCount, invalidCount };
  });
}

/** Opens the share sheet with the marks and the saved spots. */
export async function exportGpx(): Promise<void> {
  const units = getUnitFormatter();
  const spots = await readDatabase(selectMySpots);
  await getServices().sharing.shareFile({
    name: "leemark-spots.gpx",
    mimeType: GPX_MIME_TYPE,
    content: formatGpx(spots.map((spot) => ({ ...spot, name: formatSpotName(spot, units) }))),
  });
}

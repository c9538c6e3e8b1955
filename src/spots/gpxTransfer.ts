import { readDatabase, writeDatabase } from "@/database/accountStorage";
import type { Position } from "@/map/camera";
import { getServices } from "@/services/services";
import type { IncomingFile } from "@/services/sharing";
import { GpxError, MAX_FILE_SIZE_MB, parseGpx } from "@/spots/gpxReader";
import { formatGpx, GPX_MIME_TYPE } from "@/spots/gpxWriter";
import { selectMySpots } from "@/spots/queries";
import { formatSpotName } from "@/spots/spotName";
import { createRecord } from "@/sync/records";
import { getUnitFormatter } from "@/units/unitFormatter";

export interface ImportCounts {
  addedCount: number;
  duplicateCount: number;
  invalidCount: number;
}

/** About 3 m, which absorbs a plotter's rounding to a thousandth of a minute. */
const DUPLICATE_TOLERANCE_DEG = 0.00003;

function isSamePosition(first: Position, second: Position): boolean {
  return (
    Math.abs(first.lat - second.lat) < DUPLICATE_TOLERANCE_DEG &&
    Math.abs(first.lon - second.lon) < DUPLICATE_TOLERANCE_DEG
  );
}

/** Adds the waypoints of `file` as private marks, in one transaction. Throws `GpxError`. */
export async function importGpx(file: IncomingFile): Promise<ImportCounts> {
  if (file.byteCount > MAX_FILE_SIZE_MB * 1_000_000) throw new GpxError("tooLarge");
  const { waypoints, invalidCount } = parseGpx(await file.readText());
  return writeDatabase(async (transaction) => {
    const positions: Position[] = await selectMySpots(transaction);
    let addedCount = 0;
    for (const waypoint of waypoints) {
      if (positions.some((position) => isSamePosition(position, waypoint))) continue;
      await createRecord(transaction, "marks", waypoint);
      positions.push(waypoint);
      addedCount++;
    }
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

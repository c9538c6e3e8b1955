import type { Point } from "@/map/camera";
import type { SeabedType } from "@/map/detailTiles";
import type { ScreenLine } from "@/map/paths";

export const SEABED_TYPES: SeabedType[] = ["sand", "rock", "mud", "mixed"];

// Each type has its own outline, because the night theme cannot tell them apart by colour.
// prettier-ignore
const OUTLINES: Record<SeabedType, ScreenLine> = {
  sand: [[-2, -3.5], [2, -3.5], [4, 0], [2, 3.5], [-2, 3.5], [-4, 0]],
  rock: [[0, -5], [5, 4], [-5, 4]],
  mud: [[-5, -2], [5, -2], [5, 2], [-5, 2]],
  mixed: [[0, -5], [4.5, 0], [0, 5], [-4.5, 0]],
};

export function createSeabedSymbol(seabed: SeabedType, center: Point): ScreenLine {
  return OUTLINES[seabed].map(([x, y]) => [center.x + x, center.y + y]);
}

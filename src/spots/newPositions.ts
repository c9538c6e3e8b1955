import type { Position } from "@/map/camera";

/** About 3 m, which absorbs a plotter's rounding to a thousandth of a minute. */
const TOLERANCE_DEG = 0.00003;

function isSamePosition(first: Position, second: Position): boolean {
  return (
    Math.abs(first.lat - second.lat) < TOLERANCE_DEG &&
    Math.abs(first.lon - second.lon) < TOLERANCE_DEG
  );
}

const getRowIndex = ({ lat }: Position) => Math.floor(lat / TOLERANCE_DEG);

/** Returns the `candidates` that duplicate neither one of `existing` nor an earlier candidate. */
export function selectNewPositions<Item extends Position>(
  candidates: Item[],
  existing: Position[],
): Item[] {
  // Only adjacent rows of latitude can hold a duplicate, which avoids comparing all pairs.
  const positionsByRow = new Map<number, Position[]>();
  const listRow = (rowIndex: number) => positionsByRow.get(rowIndex) ?? [];
  const addPosition = (position: Position) =>
    positionsByRow.set(getRowIndex(position), [...listRow(getRowIndex(position)), position]);

  existing.forEach(addPosition);
  return candidates.filter((candidate) => {
    const isNew = ![-1, 0, 1]
      .flatMap((offset) => listRow(getRowIndex(candidate) + offset))
      .some((position) => isSamePosition(position, candidate));
    if (isNew) addPosition(candidate);
    return isNew;
  });
}

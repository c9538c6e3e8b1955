/** Chooses the place names and depth figures that fit without touching each other or a pin. */
import type { BaseTile } from "@/map/baseMap";
import { isOnScreen, type Point, type Viewport } from "@/map/camera";
import type { Contour, Frame } from "@/map/frame";
import { type Box, doBoxesOverlap, isInsideRings, type ScreenLine } from "@/map/paths";
import { getTileTransform } from "@/map/tiles";

type LabelKind = "city" | "town" | "depth";
export type Label = Point & { kind: LabelKind; text: string };

export const LABEL_FONT_SIZES: Record<LabelKind, number> = { city: 14, town: 12, depth: 11 };
const LABEL_LIMITS = { place: 18, depth: 12 };
const CITY_RANK = 47;
const CHARACTER_WIDTH_PER_FONT_SIZE = 0.58;
const PIN_RADIUS = 18;
const LABEL_GAP = 14;
const PLACE_OFFSETS = [0, 32, -32].flatMap((x) => [0, -14, 14, -28, 28].map((y) => ({ x, y })));
const MIN_LABELLED_CONTOUR_LENGTH = 120;

function createBox({ x, y }: Point, halfWidth: number, halfHeight: number): Box {
  return [x - halfWidth, y - halfHeight, x + halfWidth, y + halfHeight];
}

function getLabelBox(label: Label, padding: number): Box {
  const fontSize = LABEL_FONT_SIZES[label.kind];
  const width = label.text.length * fontSize * CHARACTER_WIDTH_PER_FONT_SIZE;
  return createBox(label, width / 2 + padding, fontSize / 2 + padding);
}

/** Returns, for each place from the largest down, the positions that its name may take. */
export function listPlaceCandidates(tiles: BaseTile[], viewport: Viewport): Label[][] {
  return tiles
    .flatMap(({ address, places }) => {
      const { x, y, scale } = getTileTransform(address, viewport);
      return places.map((place) => ({ ...place, x: place.x * scale + x, y: place.y * scale + y }));
    })
    .filter((place) => isOnScreen(place, viewport))
    .sort((first, second) => second.rank - first.rank)
    .map(({ x, y, name, rank }) =>
      PLACE_OFFSETS.map((offset) => ({
        x: x + offset.x,
        y: y + offset.y,
        text: name,
        kind: rank >= CITY_RANK ? "city" : "town",
      })),
    );
}

function measureLength(line: ScreenLine): number {
  return line
    .slice(1)
    .reduce((sum, [x, y], index) => sum + Math.hypot(x - line[index][0], y - line[index][1]), 0);
}

/** Returns positions along each long contour line. A grid's contour can run under the land. */
export function listDepthCandidates(
  { contours, land }: Pick<Frame, "contours" | "land">,
  formatDepth: (contour: Contour) => string,
): Label[][] {
  return contours
    .filter(({ depthM }) => depthM > 0)
    .flatMap((contour) =>
      contour.lines.map((line) => ({ contour, line, length: measureLength(line) })),
    )
    .filter(({ length }) => length >= MIN_LABELLED_CONTOUR_LENGTH)
    .sort((first, second) => second.length - first.length)
    .slice(0, 2 * LABEL_LIMITS.depth)
    .map(({ contour, line }) =>
      [0.5, 0.3, 0.7]
        .map((fraction) => line[Math.floor(line.length * fraction)])
        .map(([x, y]): Label => ({ x, y, kind: "depth", text: formatDepth(contour) }))
        .filter((label) => !isInsideRings(label, land)),
    );
}

export function placeLabels(
  candidates: { place: Label[][]; depth: Label[][] },
  pins: Point[],
  viewport: Viewport,
): Label[] {
  const labels: Label[] = [];
  const pinBoxes = pins.map((pin) => createBox(pin, PIN_RADIUS, PIN_RADIUS));

  function isFree(label: Label): boolean {
    const box = getLabelBox(label, 0);
    return (
      box[0] >= 0 &&
      box[1] >= 0 &&
      box[2] <= viewport.width &&
      box[3] <= viewport.height &&
      !pinBoxes.some((pinBox) => doBoxesOverlap(box, pinBox)) &&
      !labels.some((other) => doBoxesOverlap(box, getLabelBox(other, LABEL_GAP)))
    );
  }

  for (const group of ["place", "depth"] as const) {
    const labelLimit = labels.length + LABEL_LIMITS[group];
    for (const positions of candidates[group]) {
      if (labels.length === labelLimit) break;
      const label = positions.find(isFree);
      if (label) labels.push(label);
    }
  }
  return labels;
}

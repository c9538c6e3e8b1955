/** Chooses the place names and depth figures that fit without touching each other or a pin. */
import type { BaseTile } from "@/map/baseMap";
import { isOnScreen, type Point, type Viewport } from "@/map/camera";
import type { Contour } from "@/map/frame";
import { type Box, doBoxesOverlap } from "@/map/paths";
import { getTileTransform } from "@/map/tiles";

export type LabelKind = "city" | "town" | "depth";
export type Label = Point & { kind: LabelKind; text: string };

export const LABEL_FONT_SIZES: Record<LabelKind, number> = { city: 14, town: 12, depth: 11 };
const LABEL_LIMITS = { place: 18, depth: 12 };
const CITY_RANK = 47;
const CHARACTER_WIDTH_PER_FONT_SIZE = 0.58;
const PIN_RADIUS = 14;
const LABEL_GAP = 14;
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
      [0, -14, 14, -26, 26].map((offset) => ({
        x,
        y: y + offset,
        text: name,
        kind: rank >= CITY_RANK ? "city" : "town",
      })),
    );
}

/** Returns, for each long contour line, positions along it. */
export function listDepthCandidates(
  contours: Contour[],
  formatDepth: (contour: Contour) => string,
): Label[][] {
  return contours
    .flatMap((contour) => contour.lines.map((line) => ({ contour, line })))
    .map(({ contour, line }) => ({
      contour,
      line,
      length: line
        .slice(1)
        .reduce(
          (sum, [x, y], index) => sum + Math.hypot(x - line[index][0], y - line[index][1]),
          0,
        ),
    }))
    .filter(({ length }) => length >= MIN_LABELLED_CONTOUR_LENGTH)
    .sort((first, second) => second.length - first.length)
    .map(({ contour, line }) =>
      [0.5, 0.3, 0.7].map((fraction) => {
        const [x, y] = line[Math.floor(line.length * fraction)];
        return { x, y, kind: "depth", text: formatDepth(contour) };
      }),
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
      box[2] <= viewport.width &&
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

/** Turns shapes into SVG path data: culled, simplified and clipped to the screen. */
import { clipPolygon, clipPolyline } from "lineclip";
import simplify from "simplify-js";

import { getBoundingBox, type Point, type Size } from "@/map/camera";

export type Box = [minX: number, minY: number, maxX: number, maxY: number];
export type Shape = { points: Point[]; box: Box };
export type ScreenLine = [x: number, y: number][];
/** Maps a shape's coordinates to the screen, where only `clipBox` is drawn. */
export type Placement = Point & { scale: number; clipBox: Box };

/** Keeps the edges that clipping creates, and their strokes, off the screen. */
const CLIP_MARGIN = 8;

export function createShape(points: Point[]): Shape {
  return { points, box: getBoundingBox(points) };
}

export function getScreenBox({ width, height }: Size): Box {
  return [-CLIP_MARGIN, -CLIP_MARGIN, width + CLIP_MARGIN, height + CLIP_MARGIN];
}

export function doBoxesOverlap(first: Box, second: Box): boolean {
  return (
    first[0] < second[2] && first[2] > second[0] && first[1] < second[3] && first[3] > second[1]
  );
}

function projectShapes(shapes: Shape[], placement: Placement, tolerance: number): ScreenLine[] {
  const { x, y, scale, clipBox } = placement;
  const visibleBox: Box = [
    (clipBox[0] - x) / scale,
    (clipBox[1] - y) / scale,
    (clipBox[2] - x) / scale,
    (clipBox[3] - y) / scale,
  ];
  const minSize = (3 * tolerance) / scale;
  return shapes
    .filter(({ box }) => Math.max(box[2] - box[0], box[3] - box[1]) >= minSize)
    .filter(({ box }) => doBoxesOverlap(box, visibleBox))
    .map(({ points }) =>
      simplify(points, tolerance / scale).map((point) => [
        point.x * scale + x,
        point.y * scale + y,
      ]),
    );
}

/** `tolerance` is the simplification error in points. */
export function projectRings(
  rings: Shape[],
  placement: Placement,
  tolerance: number,
): ScreenLine[] {
  return projectShapes(rings, placement, tolerance)
    .map((ring) => clipPolygon(ring, placement.clipBox))
    .filter((ring) => ring.length >= 3);
}

export function projectLines(
  lines: Shape[],
  placement: Placement,
  tolerance: number,
): ScreenLine[] {
  return projectShapes(lines, placement, tolerance).flatMap((line) =>
    clipPolyline(line, placement.clipBox),
  );
}

/** Applies SVG's nonzero fill rule. */
export function isInsideRings({ x, y }: Point, rings: ScreenLine[]): boolean {
  let windingNumber = 0;
  for (const ring of rings) {
    ring.forEach(([startX, startY], index) => {
      const [endX, endY] = ring[(index + 1) % ring.length];
      if (startY > y === endY > y) return;
      const crossingX = startX + ((y - startY) / (endY - startY)) * (endX - startX);
      if (crossingX > x) windingNumber += Math.sign(endY - startY);
    });
  }
  return windingNumber !== 0;
}

export function countVertices(lines: ScreenLine[]): number {
  return lines.reduce((sum, line) => sum + line.length, 0);
}

export function formatPath(lines: ScreenLine[]): string {
  let path = "";
  for (const line of lines) {
    let command = "M";
    for (const [x, y] of line) {
      path += `${command}${Math.round(x * 10) / 10} ${Math.round(y * 10) / 10}`;
      command = "L";
    }
  }
  return path;
}

const MIN_TOLERANCE = 0.35;
const TOLERANCE_GROWTH = 1.6;

/** Returns the most detailed result of `build` that has at most `vertexBudget` vertices. */
export function buildWithinBudget<Result extends { vertexCount: number }>(
  vertexBudget: number,
  build: (tolerance: number) => Result,
): Result {
  for (let tolerance = MIN_TOLERANCE; ; tolerance *= TOLERANCE_GROWTH) {
    const result = build(tolerance);
    if (result.vertexCount <= vertexBudget) return result;
  }
}

/** Web Mercator. World coordinates run from 0 to 1, eastwards and southwards. */

export type Position = { lat: number; lon: number };
export type Point = { x: number; y: number };
export type Size = { width: number; height: number };
export type Insets = { top?: number; bottom?: number };
/** The world point at the centre of the view. At zoom 0 the world is `TILE_SIZE` points wide. */
export type Camera = Point & { zoom: number };
export type Viewport = Camera & Size;

export const TILE_SIZE = 512;
const MIN_ZOOM = 1.5;
export const MAX_ZOOM = 17;
const MAX_FIT_ZOOM = 15;
const FIT_PADDING = 36;
const EQUATOR_LENGTH_M = 40_075_017;

export function convertPositionToWorld({ lat, lon }: Position): Point {
  return {
    x: lon / 360 + 0.5,
    y: 0.5 - Math.asinh(Math.tan((lat * Math.PI) / 180)) / (2 * Math.PI),
  };
}

export function convertWorldToPosition({ x, y }: Point): Position {
  return {
    lat: (Math.atan(Math.sinh((0.5 - y) * 2 * Math.PI)) * 180) / Math.PI,
    lon: (x - 0.5) * 360,
  };
}

export function clampValue(value: number, min: number, max: number): number {
  "worklet";
  return Math.min(Math.max(value, min), max);
}

export function getWorldSize(zoom: number): number {
  "worklet";
  return TILE_SIZE * 2 ** zoom;
}

export function convertWorldToScreen(point: Point, viewport: Viewport): Point {
  const worldSize = getWorldSize(viewport.zoom);
  return {
    x: (point.x - viewport.x) * worldSize + viewport.width / 2,
    y: (point.y - viewport.y) * worldSize + viewport.height / 2,
  };
}

export function convertPositionToScreen(position: Position, viewport: Viewport): Point {
  return convertWorldToScreen(convertPositionToWorld(position), viewport);
}

export function convertScreenToWorld(point: Point, viewport: Viewport): Point {
  "worklet";
  const worldSize = getWorldSize(viewport.zoom);
  return {
    x: clampValue(viewport.x + (point.x - viewport.width / 2) / worldSize, 0, 1),
    y: clampValue(viewport.y + (point.y - viewport.height / 2) / worldSize, 0, 1),
  };
}

/** Returns the camera that shows the world point `anchor` at `screenPoint`. */
export function anchorCamera(anchor: Point, screenPoint: Point, zoom: number, size: Size): Camera {
  "worklet";
  const clampedZoom = clampValue(zoom, MIN_ZOOM, MAX_ZOOM);
  const mirroredPoint = { x: size.width - screenPoint.x, y: size.height - screenPoint.y };
  const center = convertScreenToWorld(mirroredPoint, { ...size, ...anchor, zoom: clampedZoom });
  return { ...center, zoom: clampedZoom };
}

/** Returns the centre of the part of the view that `insets` leave uncovered. */
export function getFocusPoint(size: Size, { top = 0, bottom = 0 }: Insets): Point {
  return { x: size.width / 2, y: (size.height + top - bottom) / 2 };
}

export function getBoundingBox(points: Point[]): [number, number, number, number] {
  let [minX, minY, maxX, maxY] = [Infinity, Infinity, -Infinity, -Infinity];
  for (const { x, y } of points) {
    minX = Math.min(minX, x);
    minY = Math.min(minY, y);
    maxX = Math.max(maxX, x);
    maxY = Math.max(maxY, y);
  }
  return [minX, minY, maxX, maxY];
}

export type CameraTarget = { center: Position; zoom: number } | { fit: Position[] };

/** The North Atlantic, which has all covered regions on its shores. */
const OVERVIEW = { center: { lat: 48, lon: -25 }, zoom: MIN_ZOOM };

export function createCamera(view: CameraTarget, size: Size, insets: Insets): Camera {
  const focusPoint = getFocusPoint(size, insets);
  if ("center" in view) {
    return anchorCamera(convertPositionToWorld(view.center), focusPoint, view.zoom, size);
  }
  if (view.fit.length === 0) return createCamera(OVERVIEW, size, insets);
  const [minX, minY, maxX, maxY] = getBoundingBox(view.fit.map(convertPositionToWorld));
  const freeHeight = size.height - (insets.top ?? 0) - (insets.bottom ?? 0);
  const worldSize = Math.min(
    Math.max(size.width - 2 * FIT_PADDING, 1) / (maxX - minX),
    Math.max(freeHeight - 2 * FIT_PADDING, 1) / (maxY - minY),
  );
  const zoom = Math.min(Math.log2(worldSize / TILE_SIZE), MAX_FIT_ZOOM);
  return anchorCamera({ x: (minX + maxX) / 2, y: (minY + maxY) / 2 }, focusPoint, zoom, size);
}

export function getMetresPerPoint(lat: number, zoom: number): number {
  return (EQUATOR_LENGTH_M * Math.cos((lat * Math.PI) / 180)) / getWorldSize(zoom);
}

export function isOnScreen({ x, y }: Point, size: Size, margin = 0): boolean {
  return x >= -margin && y >= -margin && x <= size.width + margin && y <= size.height + margin;
}

import type { ReactNode } from "react";

import { convertPositionToScreen, type Point, type Position, type Viewport } from "@/map/camera";
import { VERTEX_BUDGETS } from "@/map/frame";
import {
  buildWithinBudget,
  countVertices,
  createShape,
  formatPath,
  getScreenBox,
  projectLines,
} from "@/map/paths";

interface ChartLine {
  id: string;
  positions: readonly Position[];
  color: string;
  isDashed?: boolean;
}

interface ChartCircle {
  id: string;
  center: Position;
  radiusM: number;
  color: string;
}

export interface ChartPin {
  id: string;
  position: Position;
  /** Read by screen readers. */
  label: string;
  /** Drawn centred on the position. */
  symbol: ReactNode;
  onPress?: () => void;
}

export interface ChartOverlays {
  lines?: ChartLine[];
  circles?: ChartCircle[];
  pins?: ChartPin[];
  ownPosition?: Position | null;
}

/** Half of the 44-point touch target, and a little more for a moving boat. */
const PIN_HIT_RADIUS = 26;

/** Returns the path data of each of `lines`. */
export function buildLinePaths(lines: ChartLine[], viewport: Viewport): string[] {
  const placement = { x: 0, y: 0, scale: 1, clipBox: getScreenBox(viewport) };
  const shapes = lines.map(({ positions }) =>
    createShape(positions.map((position) => convertPositionToScreen(position, viewport))),
  );
  const { screenLines } = buildWithinBudget(VERTEX_BUDGETS.overlays, (tolerance) => {
    const screenLines = shapes.map((shape) => projectLines([shape], placement, tolerance));
    return { screenLines, vertexCount: countVertices(screenLines.flat()) };
  });
  return screenLines.map(formatPath);
}

export function findPressedPin(
  pins: ChartPin[],
  point: Point,
  viewport: Viewport,
): ChartPin | null {
  let nearest = { pin: null as ChartPin | null, distance: PIN_HIT_RADIUS };
  for (const pin of pins) {
    const { x, y } = convertPositionToScreen(pin.position, viewport);
    const distance = Math.hypot(x - point.x, y - point.y);
    if (pin.onPress && distance <= nearest.distance) nearest = { pin, distance };
  }
  return nearest.pin;
}

/** Merges the spots and server-side counts that would overlap on screen. */
import { cross, sort } from "d3-array";
import Supercluster from "supercluster";

import {
  convertPositionToScreen,
  convertScreenToWorld,
  convertWorldToPosition,
  isOnScreen,
  type Position,
  TILE_SIZE,
  type Viewport,
} from "@/map/camera";
import type { SpotReading } from "@/map/spotReadings";

export interface SpotGroup extends Position {
  spotCount: number;
  /** Fewer than `spotCount` where the server sent only a count. */
  readings: SpotReading[];
}

/** In points. A single pin is 26 wide, a cluster 34 and a locked count about 48. */
export const GROUP_RADII = { spots: 30, summaries: 60, locked: 84 };
const SCREEN_MARGIN = 60;

function mergeGroups(groups: SpotGroup[], viewport: Viewport, radius: number): SpotGroup[] {
  const zoom = Math.floor(viewport.zoom);
  const index = new Supercluster<{ members: SpotGroup[] }, { members: SpotGroup[] }>({
    minZoom: zoom,
    maxZoom: zoom,
    extent: TILE_SIZE,
    radius: radius / 2 ** (viewport.zoom - zoom),
    map: ({ members }) => ({ members }),
    reduce: (cluster, { members }) => {
      cluster.members = [...cluster.members, ...members];
    },
  }).load(
    groups.map((group) => ({
      type: "Feature",
      geometry: { type: "Point", coordinates: [group.lon, group.lat] },
      properties: { members: [group] },
    })),
  );
  return index
    .getClusters([-180, -90, 180, 90], zoom)
    .map(({ geometry, properties: { members } }) => ({
      lon: geometry.coordinates[0],
      lat: geometry.coordinates[1],
      spotCount: members.reduce((sum, member) => sum + member.spotCount, 0),
      readings: members.flatMap((member) => member.readings),
    }))
    .filter((group) =>
      isOnScreen(convertPositionToScreen(group, viewport), viewport, SCREEN_MARGIN),
    );
}

const GROUP_LIMIT = 80;
const RADIUS_GROWTH = 1.25;

/** Widens `minRadius` until at most `GROUP_LIMIT` groups are on screen. */
export function groupSpots(
  groups: SpotGroup[],
  viewport: Viewport,
  minRadius: number,
): SpotGroup[] {
  for (let radius = minRadius; ; radius *= RADIUS_GROWTH) {
    const mergedGroups = mergeGroups(groups, viewport, radius);
    if (mergedGroups.length <= GROUP_LIMIT) return mergedGroups;
  }
}

/** The distances between centres at which a locked count and a pin no longer touch. */
const CLEARANCE = { x: 42, y: 32 };
const OFFSET_STEPS = [0, 0.5, -0.5, 1.1, -1.1];
/** Nearest first. */
const OFFSETS = sort(
  cross(OFFSET_STEPS, OFFSET_STEPS, (x, y) => ({ x: x * CLEARANCE.x, y: y * CLEARANCE.y })),
  ({ x, y }) => Math.hypot(x, y),
);

/** Moves a locked count, which stands for a whole grid cell, to where no pin covers it. */
export function moveClearOfPins(group: SpotGroup, pins: Position[], viewport: Viewport): SpotGroup {
  const center = convertPositionToScreen(group, viewport);
  const pinPoints = pins.map((pin) => convertPositionToScreen(pin, viewport));
  const clearPoint = OFFSETS.map(({ x, y }) => ({ x: center.x + x, y: center.y + y })).find(
    ({ x, y }) =>
      pinPoints.every(
        (pin) => Math.abs(pin.x - x) >= CLEARANCE.x || Math.abs(pin.y - y) >= CLEARANCE.y,
      ),
  );
  if (!clearPoint) return group;
  return { ...group, ...convertWorldToPosition(convertScreenToWorld(clearPoint, viewport)) };
}

export function createSingleGroup(reading: SpotReading): SpotGroup {
  return { lat: reading.spot.lat, lon: reading.spot.lon, spotCount: 1, readings: [reading] };
}

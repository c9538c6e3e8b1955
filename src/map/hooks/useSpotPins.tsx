import { useTranslation } from "react-i18next";

import type { Position, Viewport } from "@/map/camera";
import { ClusterSymbol, LockedSymbol } from "@/map/components/ClusterSymbols";
import { SpotSymbol } from "@/map/components/SpotSymbol";
import type { ChartPin } from "@/map/overlays";
import {
  createSingleGroup,
  GROUP_RADII,
  groupSpots,
  moveClearOfPins,
  type SpotGroup,
} from "@/map/spotGroups";
import type { SpotReading } from "@/map/spotReadings";
import type { SpotTile } from "@/map/spotTiles";
import type { SpotFields } from "@/spots/queries";
import { formatSpotName } from "@/spots/spotName";
import { openPaywall } from "@/subscription/openPaywall";
import { useUnitFormatter } from "@/units/unitFormatter";

interface Options {
  viewport: Viewport | null;
  readings: SpotReading[];
  clusters: SpotTile["clusters"];
  selectedReading: SpotReading | undefined;
  onSpotPress: (spot: SpotFields) => void;
  onClusterPress: (position: Position) => void;
}

/** From this zoom on every spot has its own pin, so that none stays hidden in a cluster. */
const UNCLUSTERED_ZOOM = 15.5;

export function useSpotPins(options: Options): ChartPin[] {
  const { viewport, readings, clusters, selectedReading, onSpotPress, onClusterPress } = options;
  const { t } = useTranslation("map");
  const units = useUnitFormatter();
  if (!viewport) return [];

  const createSpotPin = ({ spot, shelter }: SpotReading, isSelected: boolean): ChartPin => ({
    id: spot.id,
    position: spot,
    label: [formatSpotName(spot, units), t(`spotTypes.${spot.type}`), t(`shelter.${shelter}`)].join(
      ", ",
    ),
    symbol: <SpotSymbol type={spot.type} shelter={shelter} isSelected={isSelected} />,
    onPress: () => onSpotPress(spot),
  });

  const createClusterPin = (group: SpotGroup): ChartPin => ({
    id: `cluster ${group.lat} ${group.lon}`,
    position: group,
    label: t("cluster.spots", { count: group.spotCount }),
    symbol: <ClusterSymbol group={group} />,
    onPress: () => onClusterPress(group),
  });

  const createLockedPin = (group: SpotGroup): ChartPin => ({
    id: `locked ${group.lat} ${group.lon}`,
    position: group,
    label: t("cluster.locked", { count: group.spotCount }),
    symbol: <LockedSymbol spotCount={group.spotCount} />,
    onPress: () => openPaywall("spots"),
  });

  const listSummaries = (isLocked: boolean): SpotGroup[] =>
    clusters
      .filter((item) => item.isLocked === isLocked)
      .map((item) => ({ ...item, readings: [] }));
  const summaries = listSummaries(false);
  const listSingles = (isMark: boolean): SpotGroup[] =>
    readings
      .filter(({ spot }) => spot.id !== selectedReading?.spot.id)
      .filter(({ spot }) => (spot.type === "mark") === isMark)
      .map(createSingleGroup);
  const radius = summaries.length > 0 ? GROUP_RADII.summaries : GROUP_RADII.spots;
  // Marks are grouped apart, so that the catalogue never hides them.
  const groups =
    viewport.zoom >= UNCLUSTERED_ZOOM
      ? [...listSingles(false), ...listSingles(true)]
      : [
          ...groupSpots([...listSingles(false), ...summaries], viewport, radius),
          ...groupSpots(listSingles(true), viewport, GROUP_RADII.spots),
        ];

  const spotPins = [
    ...groups.map((group) =>
      group.spotCount === 1 && group.readings.length === 1
        ? createSpotPin(group.readings[0], false)
        : createClusterPin(group),
    ),
    ...(selectedReading ? [createSpotPin(selectedReading, true)] : []),
  ];
  const pinPositions = spotPins.map(({ position }) => position);
  const lockedPins = groupSpots(listSummaries(true), viewport, GROUP_RADII.locked).map((group) =>
    createLockedPin(moveClearOfPins(group, pinPositions, viewport)),
  );
  return [...lockedPins, ...spotPins];
}

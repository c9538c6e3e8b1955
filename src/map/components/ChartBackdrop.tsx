import { useDeferredValue } from "react";
import type { SharedValue } from "react-native-reanimated";
import Svg from "react-native-svg";

import type { Camera, Viewport } from "@/map/camera";
import { CameraTransform } from "@/map/components/CameraTransform";
import { FramePaths } from "@/map/components/FramePaths";
import { buildFrame, VERTEX_BUDGETS } from "@/map/frame";
import { type LoadedView, useBaseTiles } from "@/map/hooks/useBaseTiles";

const ZOOM_OFFSET = 2;

function BackdropScene({ view: { viewport, baseTiles } }: { view: LoadedView }) {
  const landTiles = baseTiles.map((tile) => ({ ...tile, bands: [] }));
  const frame = buildFrame(
    { viewport, baseTiles: landTiles, detailTiles: [], layers: { depth: false, seabed: false } },
    VERTEX_BUDGETS.backdrop,
  );
  return (
    <Svg width={viewport.width} height={viewport.height} aria-hidden>
      <FramePaths frame={frame} />
    </Svg>
  );
}

interface Props {
  viewport: Viewport;
  liveCamera: SharedValue<Camera>;
}

/** A coarse view of four times the width, which shows where a gesture uncovers the screen. */
export function ChartBackdrop({ viewport, liveCamera }: Props) {
  const { data } = useBaseTiles({ ...viewport, zoom: viewport.zoom - ZOOM_OFFSET });
  const view = useDeferredValue(data);
  if (!view) return null;
  return (
    <CameraTransform drawnCamera={view.viewport} liveCamera={liveCamera}>
      <BackdropScene view={view} />
    </CameraTransform>
  );
}

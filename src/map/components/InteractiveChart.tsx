import { type Ref, useEffect, useEffectEvent, useImperativeHandle, useState } from "react";
import { StyleSheet, View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";

import {
  anchorCamera,
  type CameraTarget,
  convertScreenToWorld,
  convertWorldToPosition,
  createCamera,
  getFocusPoint,
  type Insets,
  type Point,
  type Position,
  type Size,
  type Viewport,
} from "@/map/camera";
import { ChartBackdrop } from "@/map/components/ChartBackdrop";
import { ChartContent } from "@/map/components/ChartContent";
import { ChartFooter } from "@/map/components/ChartFooter";
import { useChartGestures } from "@/map/hooks/useChartGestures";
import { type ChartOverlays, findPressedPin } from "@/map/overlays";
import { SIZE, SPACING } from "@/theme/metrics";

export interface ChartHandle {
  /** Centres `position` between the insets. The zoom stays unless `zoom` is given. */
  moveTo(position: Position, zoom?: number): void;
  zoomBy(zoomChange: number): void;
}

export interface InteractiveChartProps extends ChartOverlays {
  /** The initial view. A static chart follows its changes. */
  view: CameraTarget;
  /** The points that cards or a sheet cover. */
  insets?: Insets;
  /** Requests nothing from the server, for use before sign-in. */
  isBaseMapOnly?: boolean;
  /** Shown above the attribution, such as why a layer is empty. */
  notes?: string[];
  ref?: Ref<ChartHandle>;
  /** A tap that hits no pin. */
  onPress?: (position: Position) => void;
  onLongPress?: (position: Position) => void;
  /** Called after the first layout, and whenever the map comes to rest. */
  onViewportChange?: (viewport: Viewport) => void;
}

/** The column at the right edge in which screens put their round buttons. */
const CONTROLS_WIDTH = SPACING.lg + SIZE.touchTarget;

export function InteractiveChart({
  view,
  size,
  insets = {},
  notes,
  ref,
  onPress,
  onLongPress,
  onViewportChange,
  ...content
}: InteractiveChartProps & { size: Size }) {
  const [settledCamera, setSettledCamera] = useState(() => createCamera(view, size, insets));
  const viewport = { ...settledCamera, ...size };

  const getPosition = (point: Point, liveViewport: Viewport) =>
    convertWorldToPosition(convertScreenToWorld(point, liveViewport));

  const { camera, gesture, moveCamera } = useChartGestures({
    initialCamera: settledCamera,
    size,
    onSettle: setSettledCamera,
    onTap: (point, liveViewport) => {
      const pin = findPressedPin(content.pins ?? [], point, liveViewport);
      if (pin) pin.onPress?.();
      else onPress?.(getPosition(point, liveViewport));
    },
    onLongPress: (point, liveViewport) => onLongPress?.(getPosition(point, liveViewport)),
  });

  useImperativeHandle(ref, () => ({
    moveTo: (center, zoom = camera.get().zoom) =>
      moveCamera(createCamera({ center, zoom }, size, insets)),
    zoomBy(zoomChange) {
      const focusPoint = getFocusPoint(size, insets);
      const anchor = convertScreenToWorld(focusPoint, { ...camera.get(), ...size });
      moveCamera(anchorCamera(anchor, focusPoint, camera.get().zoom + zoomChange, size));
    },
  }));

  const reportViewport = useEffectEvent(() => onViewportChange?.(viewport));
  useEffect(() => void reportViewport(), [settledCamera, size]);

  return (
    <>
      <GestureDetector gesture={gesture}>
        <View testID="chart" collapsable={false} style={StyleSheet.absoluteFill}>
          <ChartBackdrop viewport={viewport} liveCamera={camera} />
          <ChartContent {...content} viewport={viewport} liveCamera={camera} />
        </View>
      </GestureDetector>
      <ChartFooter
        camera={settledCamera}
        bottom={insets.bottom ?? 0}
        right={CONTROLS_WIDTH}
        notes={notes}
      />
    </>
  );
}

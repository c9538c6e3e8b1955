/** Gestures move only the `camera` shared value. React hears of it once the map is at rest. */
import { Gesture } from "react-native-gesture-handler";
import { Easing, useSharedValue, withTiming } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

import {
  anchorCamera,
  type Camera,
  convertScreenToWorld,
  type Point,
  type Size,
  type Viewport,
} from "@/map/camera";

interface Options {
  initialCamera: Camera;
  size: Size;
  onSettle: (camera: Camera) => void;
  onTap: (point: Point, viewport: Viewport) => void;
  onLongPress: (point: Point, viewport: Viewport) => void;
}

const MOVE_DURATION_MS = 280;
const INERTIA_DURATION_MS = 540;
/** A cubic ease-out starts at the finger's speed when it covers a third of its duration at it. */
const INERTIA_TRAVEL_S = INERTIA_DURATION_MS / 1000 / 3;
const MIN_INERTIA_SPEED = 150;
const DOUBLE_TAP_DELAY_MS = 220;
const MAX_TAP_DISTANCE = 12;

function panCamera(camera: Camera, offset: Point, size: Size): Camera {
  "worklet";
  const screenPoint = { x: size.width / 2 + offset.x, y: size.height / 2 + offset.y };
  return anchorCamera(camera, screenPoint, camera.zoom, size);
}

function zoomCamera(camera: Camera, point: Point, zoomChange: number, size: Size): Camera {
  "worklet";
  const anchor = convertScreenToWorld(point, { ...camera, ...size });
  return anchorCamera(anchor, point, camera.zoom + zoomChange, size);
}

export function useChartGestures({ initialCamera, size, onSettle, onTap, onLongPress }: Options) {
  const camera = useSharedValue(initialCamera);
  const activeGestureCount = useSharedValue(0);

  const animateCamera = (target: Camera, duration: number) => {
    "worklet";
    camera.set(
      withTiming(target, { duration, easing: Easing.out(Easing.cubic) }, (isFinished) => {
        if (isFinished) scheduleOnRN(onSettle, target);
      }),
    );
  };

  const startGesture = () => {
    "worklet";
    activeGestureCount.set(activeGestureCount.get() + 1);
  };

  const endGesture = (velocity: Point) => {
    "worklet";
    activeGestureCount.set(activeGestureCount.get() - 1);
    if (activeGestureCount.get() > 0) return;
    if (Math.hypot(velocity.x, velocity.y) < MIN_INERTIA_SPEED) {
      scheduleOnRN(onSettle, camera.get());
      return;
    }
    const offset = { x: velocity.x * INERTIA_TRAVEL_S, y: velocity.y * INERTIA_TRAVEL_S };
    animateCamera(panCamera(camera.get(), offset, size), INERTIA_DURATION_MS);
  };

  const pan = Gesture.Pan()
    .withTestId("chart-pan")
    .averageTouches(true)
    .onStart(startGesture)
    .onChange(({ changeX, changeY }) => {
      camera.set(panCamera(camera.get(), { x: changeX, y: changeY }, size));
    })
    .onEnd(({ velocityX, velocityY }) => endGesture({ x: velocityX, y: velocityY }));

  const pinch = Gesture.Pinch()
    .withTestId("chart-pinch")
    .onStart(startGesture)
    .onChange(({ focalX, focalY, scaleChange }) => {
      camera.set(zoomCamera(camera.get(), { x: focalX, y: focalY }, Math.log2(scaleChange), size));
    })
    .onEnd(() => endGesture({ x: 0, y: 0 }));

  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .maxDelay(DOUBLE_TAP_DELAY_MS)
    .maxDistance(2 * MAX_TAP_DISTANCE)
    .onStart(({ x, y }) =>
      animateCamera(zoomCamera(camera.get(), { x, y }, 1, size), MOVE_DURATION_MS),
    );

  const tap = Gesture.Tap()
    .withTestId("chart-tap")
    .maxDistance(MAX_TAP_DISTANCE)
    .onStart(({ x, y }) => scheduleOnRN(onTap, { x, y }, { ...camera.get(), ...size }));

  const longPress = Gesture.LongPress()
    .withTestId("chart-long-press")
    .onStart(({ x, y }) => scheduleOnRN(onLongPress, { x, y }, { ...camera.get(), ...size }));

  const gesture = Gesture.Race(
    Gesture.Simultaneous(pan, pinch),
    longPress,
    Gesture.Exclusive(doubleTap, tap),
  );

  /** Animates to `target`, unless the angler is moving the map. */
  function moveCamera(target: Camera): void {
    if (activeGestureCount.get() === 0) animateCamera(target, MOVE_DURATION_MS);
  }

  return { camera, gesture, moveCamera };
}

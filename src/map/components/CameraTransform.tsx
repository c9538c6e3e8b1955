import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import Animated, { type SharedValue, useAnimatedStyle } from "react-native-reanimated";

import { type Camera, getWorldSize } from "@/map/camera";

interface Props {
  /** The camera for which `children` were drawn. */
  drawnCamera: Camera;
  liveCamera: SharedValue<Camera>;
  children: ReactNode;
}

function TransformedView({ drawnCamera, liveCamera, children }: Props) {
  const transformStyle = useAnimatedStyle(() => {
    const { x, y, zoom } = liveCamera.get();
    return {
      transform: [
        { translateX: (drawnCamera.x - x) * getWorldSize(zoom) },
        { translateY: (drawnCamera.y - y) * getWorldSize(zoom) },
        { scale: 2 ** (zoom - drawnCamera.zoom) },
      ],
    };
  });
  return <Animated.View style={[styles.view, transformStyle]}>{children}</Animated.View>;
}

/**
 * Moves an already drawn view with the live camera, on the UI thread.
 *
 * A mounted view receives a new animated style one frame after its new children, which would
 * show as a jump. The key mounts both together.
 */
export function CameraTransform(props: Props) {
  const { x, y, zoom } = props.drawnCamera;
  return <TransformedView key={`${x} ${y} ${zoom}`} {...props} />;
}

const styles = StyleSheet.create({
  view: { position: "absolute", top: 0, left: 0, pointerEvents: "none" },
});

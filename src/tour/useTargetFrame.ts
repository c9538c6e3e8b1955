import { useLayoutEffect, useState } from "react";
import type { LayoutRectangle } from "react-native";

import { targetViews, type TourTargetName } from "@/tour/targets";

const MEASURE_INTERVAL_MS = 200;

/** Polls, because a target moves when its siblings load, which fires no event on the target. */
export function useTargetFrame(name: TourTargetName): LayoutRectangle | null {
  const [measurement, setMeasurement] = useState<{ name: string; frame: LayoutRectangle }>();

  useLayoutEffect(() => {
    const measureTarget = () =>
      targetViews.get(name)?.measure((_left, _top, width, height, x, y) => {
        setMeasurement({ name, frame: { x, y, width, height } });
      });
    measureTarget();
    const timer = setInterval(measureTarget, MEASURE_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [name]);

  return measurement?.name === name ? measurement.frame : null;
}

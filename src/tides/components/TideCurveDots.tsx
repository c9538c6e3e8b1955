import { Circle, type CircleProps } from "react-native-svg";

import type { CurveGeometry } from "@/tides/curveGeometry";

interface Props extends CircleProps {
  geometry: CurveGeometry;
  times: number[];
}

/** A circle on the curve at each of `times` that lies in its range. */
export function TideCurveDots({ geometry, times, ...circleProps }: Props) {
  const { range, getX, getY, getHeight } = geometry;
  return times
    .filter((time) => time >= range.start && time <= range.end)
    .map((time, index) => (
      <Circle key={index} cx={getX(time)} cy={getY(getHeight(time))} {...circleProps} />
    ));
}

import { Circle, Path } from "react-native-svg";

import { convertPositionToScreen, getMetresPerPoint, type Viewport } from "@/map/camera";
import { buildLinePaths, type ChartOverlays } from "@/map/overlays";

type Props = Pick<ChartOverlays, "lines" | "circles"> & { viewport: Viewport };

export function OverlayPaths({ lines = [], circles = [], viewport }: Props) {
  const paths = buildLinePaths(lines, viewport);
  return (
    <>
      {circles.map(({ id, center, radiusM, color }) => {
        const { x, y } = convertPositionToScreen(center, viewport);
        return (
          <Circle
            key={id}
            cx={x}
            cy={y}
            r={radiusM / getMetresPerPoint(center.lat, viewport.zoom)}
            fill={color}
            fillOpacity={0.14}
            stroke={color}
            strokeWidth={2}
          />
        );
      })}
      {lines.map(({ id, color, isDashed }, index) => (
        <Path
          key={id}
          d={paths[index]}
          fill="none"
          stroke={color}
          strokeWidth={isDashed ? 3 : 4}
          strokeDasharray={isDashed ? [6, 8] : undefined}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      ))}
    </>
  );
}

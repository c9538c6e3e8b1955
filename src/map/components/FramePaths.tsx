import { Fragment } from "react";
import { Path } from "react-native-svg";

import type { Frame } from "@/map/frame";
import { useChartPalette } from "@/map/palette";

export function FramePaths({ frame }: { frame: Frame }) {
  const palette = useChartPalette();
  return (
    <>
      {frame.bands.map(({ depthM, path }) => (
        <Path key={depthM} d={path} fill={palette.getDepthColor(depthM)} />
      ))}
      {frame.seabed.map(({ seabed, areaPath, samplePath }) => (
        <Fragment key={seabed}>
          {!!areaPath && <Path d={areaPath} fill={palette.seabed[seabed]} fillOpacity={0.35} />}
          {!!samplePath && <Path d={samplePath} fill={palette.seabed[seabed]} />}
        </Fragment>
      ))}
      <Path d={frame.contourPath} fill="none" stroke={palette.contour} strokeWidth={0.6} />
      {/* The fill hides the inner half of the stroke, and all of it along a tile's edge. */}
      <Path
        d={frame.landPath}
        fill="none"
        stroke={palette.coastline}
        strokeWidth={1.8}
        strokeLinejoin="round"
      />
      <Path d={frame.landPath} fill={palette.land} />
    </>
  );
}

import { arc } from "d3-shape";
import Svg, { Circle, Path } from "react-native-svg";

import { useColors } from "@/theme/theme";

interface Props {
  /** Null when it has not been computed. */
  bearingDeg: number | null;
  arcDeg: number | null;
  /** Where the wind comes from, or null when that is unknown. */
  windDirDeg: number | null;
  size?: number;
}

const RADIUS = 38;
/** Lies at north and points to the centre. */
const WIND_ARROW_PATH = "M0 -17 L13 -48 L0 -41 L-13 -48 Z";

const convertToRadians = (degrees: number) => (degrees * Math.PI) / 180;

/** A spot's open arc and the wind's direction, north up. The text beside it says the same. */
export function ShelterRose({ bearingDeg, arcDeg, windDirDeg, size = 48 }: Props) {
  const colors = useColors();
  const sectorPath =
    bearingDeg !== null &&
    !!arcDeg &&
    arc()({
      innerRadius: 0,
      outerRadius: RADIUS,
      startAngle: convertToRadians(bearingDeg - arcDeg / 2),
      endAngle: convertToRadians(bearingDeg + arcDeg / 2),
    });
  return (
    <Svg aria-hidden width={size} height={size} viewBox="-52 -52 104 104">
      <Circle r={RADIUS} fill={colors.border} />
      {!!sectorPath && <Path d={sectorPath} fill={colors.primary} opacity={0.85} />}
      <Circle r={4} fill={colors.card} />
      {windDirDeg !== null && (
        <Path
          d={WIND_ARROW_PATH}
          transform={`rotate(${windDirDeg})`}
          fill={colors.text}
          stroke={colors.card}
          strokeWidth={2.5}
          strokeLinejoin="round"
        />
      )}
    </Svg>
  );
}

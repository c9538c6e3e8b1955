import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Circle, Path, Rect } from "react-native-svg";

import { RADIUS } from "@/theme/metrics";
import { useColors } from "@/theme/theme";

const WIDTH = 360;
const HEIGHT = 170;
/** Sky above y = 0, which a tall frame shows and a short frame crops. */
const EXTRA_SKY_HEIGHT = 130;

interface SeascapeProps {
  sunX: number;
  /** Y coordinate of the horizon. */
  horizonY?: number;
  /** Drawn between the far wave and the near wave. */
  middleground?: ReactNode;
  children?: ReactNode;
}

function buildWavePath(y: number, startX: number): string {
  return `M${startX} ${y} q30 -11 60 0${" t60 0".repeat(7)} V${HEIGHT} H${startX} Z`;
}

/** The sky, sun and waves behind every onboarding illustration, on a 360 by 170 canvas. */
export function Seascape({ sunX, horizonY = 108, middleground, children }: SeascapeProps) {
  const colors = useColors();
  return (
    <View aria-hidden style={styles.frame}>
      <Svg
        width="100%"
        height="100%"
        viewBox={`0 ${-EXTRA_SKY_HEIGHT} ${WIDTH} ${HEIGHT + EXTRA_SKY_HEIGHT}`}
        preserveAspectRatio="xMidYMax slice"
        style={StyleSheet.absoluteFill}
      >
        <Rect
          y={-EXTRA_SKY_HEIGHT}
          width={WIDTH}
          height={HEIGHT + EXTRA_SKY_HEIGHT}
          fill={colors.primaryContainer}
        />
        <Path
          d="M52 -58 H116 M76 -70 H102 M214 -24 H284 M232 -36 H262"
          stroke={colors.card}
          strokeWidth={16}
          strokeLinecap="round"
        />
        <Circle cx={sunX} cy={horizonY - 14} r={42} fill={colors.sun} opacity={0.25} />
        <Circle cx={sunX} cy={horizonY - 14} r={28} fill={colors.sun} />
        <Path d={buildWavePath(horizonY, -20)} fill={colors.waveLight} />
        {middleground}
        <Path d={buildWavePath(horizonY + 26, -65)} fill={colors.waveDeep} />
        {children}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    flexGrow: 1,
    minHeight: 150,
    maxHeight: 300,
    borderRadius: RADIUS.sheet,
    overflow: "hidden",
  },
});

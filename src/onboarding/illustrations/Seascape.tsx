import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Circle, Path, Rect } from "react-native-svg";

import { RADIUS } from "@/theme/metrics";
import { useColors } from "@/theme/theme";

const WIDTH = 360;
const HEIGHT = 170;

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
      <Svg width="100%" height="100%" viewBox={`0 0 ${WIDTH} ${HEIGHT}`}>
        <Rect width={WIDTH} height={HEIGHT} fill={colors.primaryContainer} />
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
  frame: { aspectRatio: WIDTH / HEIGHT, borderRadius: RADIUS.sheet, overflow: "hidden" },
});

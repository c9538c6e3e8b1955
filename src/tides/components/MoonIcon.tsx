import Svg, { Circle, Path } from "react-native-svg";

import { useColors, useThemeName } from "@/theme/theme";

const RADIUS = 9;

/** The moon as seen from the northern hemisphere. `phase` is 0 at new moon and 0.5 at full moon. */
export function MoonIcon({ phase, size = 16 }: { phase: number; size?: number }) {
  const colors = useColors();
  const litColor = useThemeName() === "light" ? colors.card : colors.text;
  const shadowColor = useThemeName() === "light" ? colors.textMuted : colors.border;
  const isWaxing = phase < 0.5;
  // The terminator is half an ellipse, which bulges towards the lit limb during a crescent.
  const terminatorRadius = RADIUS * Math.cos(2 * Math.PI * phase);
  const limbSweep = Number(isWaxing);
  const terminatorSweep = Number(isWaxing !== terminatorRadius > 0);
  const litPath =
    `M0 ${-RADIUS} A${RADIUS} ${RADIUS} 0 0 ${limbSweep} 0 ${RADIUS} ` +
    `A${Math.abs(terminatorRadius).toFixed(2)} ${RADIUS} 0 0 ${terminatorSweep} 0 ${-RADIUS}Z`;
  return (
    <Svg width={size} height={size} viewBox="-10 -10 20 20" aria-hidden>
      <Circle r={RADIUS} fill={shadowColor} />
      <Path d={litPath} fill={litColor} />
      <Circle r={RADIUS} fill="none" stroke={colors.textMuted} strokeWidth={1.5} />
    </Svg>
  );
}

import { useId } from "react";
import { StyleSheet } from "react-native";
import Svg, {
  Circle,
  Defs,
  Ellipse,
  G,
  Line,
  LinearGradient,
  RadialGradient,
  Rect,
  Stop,
} from "react-native-svg";

import { computeSky, type SkyConditions } from "@/forecast/sky";
import { useColors, useThemeName } from "@/theme/theme";

interface Props {
  /** Without conditions, and in the night theme, the sky is the theme's plain gradient. */
  conditions: SkyConditions | null;
  /** The horizontal position of the glow, from 0 to 1. */
  glowPosition: number;
}

/** Evenly scattered percentages (the R2 sequence), the same in every render. */
const SCATTER = Array.from({ length: 44 }, (_, index) => ({
  x: ((index * 75.488) % 100) + (index % 3),
  y: ((index * 56.984) % 100) * 0.72,
}));

const CLOUDS = [
  { cx: "86%", cy: "30%", rx: "34%", ry: "8%" },
  { cx: "64%", cy: "37%", rx: "26%", ry: "5%" },
  { cx: "14%", cy: "60%", rx: "32%", ry: "6%" },
];

export function SkyBackground({ conditions, glowPosition }: Props) {
  const colors = useColors();
  const id = useId();
  const themeName = useThemeName();
  const sky = themeName !== "night" && conditions ? computeSky(conditions) : null;
  return (
    <Svg aria-hidden width="100%" height="100%" style={StyleSheet.absoluteFill}>
      <Defs>
        <LinearGradient id={`${id}sky`} x1={0} y1={0} x2={0} y2={1}>
          <Stop offset={0} stopColor={sky?.topColor ?? colors.heroTop} />
          <Stop offset={0.8} stopColor={sky?.bottomColor ?? colors.heroBottom} />
        </LinearGradient>
        <RadialGradient id={`${id}glow`}>
          <Stop offset={0} stopColor={sky?.glowColor ?? colors.sun} />
          <Stop offset={0.45} stopColor={sky?.glowColor ?? colors.sun} stopOpacity={0.35} />
          <Stop offset={1} stopColor={sky?.glowColor ?? colors.sun} stopOpacity={0} />
        </RadialGradient>
        <RadialGradient id={`${id}cloud`}>
          <Stop offset={0} stopColor={colors.onHero} />
          <Stop offset={1} stopColor={colors.onHero} stopOpacity={0} />
        </RadialGradient>
      </Defs>
      <Rect width="100%" height="100%" fill={`url(#${id}sky)`} />
      {sky && (
        <>
          {themeName === "dark" && (
            <Rect width="100%" height="100%" fill={colors.background} opacity={0.35} />
          )}
          <Ellipse
            cx={`${glowPosition * 100}%`}
            cy="84%"
            rx="58%"
            ry="44%"
            fill={`url(#${id}glow)`}
            opacity={sky.glow}
          />
          <G fill={colors.onHero} opacity={sky.stars}>
            {sky.stars > 0 &&
              SCATTER.map(({ x, y }, index) => (
                <Circle key={index} cx={`${x}%`} cy={`${y}%`} r={index % 5 ? 0.55 : 1} />
              ))}
          </G>
          <G fill={`url(#${id}cloud)`} opacity={sky.clouds}>
            {CLOUDS.map((cloud) => (
              <Ellipse key={cloud.cx} {...cloud} />
            ))}
          </G>
          <G stroke={colors.onHeroMuted} strokeLinecap="round" opacity={sky.rain}>
            {sky.rain > 0 &&
              SCATTER.map(({ x, y }, index) => (
                <Line key={index} x1={`${x}%`} y1={`${y}%`} x2={`${x - 1.2}%`} y2={`${y + 4}%`} />
              ))}
          </G>
        </>
      )}
    </Svg>
  );
}

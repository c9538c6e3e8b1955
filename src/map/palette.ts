import { scaleLinear } from "d3-scale";

import { CHART_COLORS } from "@/theme/chartColors";
import { PALETTES, type ThemeName } from "@/theme/palettes";
import { useThemeName } from "@/theme/theme";

/** Inshore depths get most of the range between the theme's shallow and deep water. */
const getDepthFraction = scaleLinear(
  [0, 2, 5, 10, 20, 50, 200, 1000],
  [0, 0.12, 0.28, 0.48, 0.7, 0.9, 1.15, 1.35],
).clamp(true);

function createChartPalette(themeName: ThemeName) {
  const colors = PALETTES[themeName];
  const getWaterColor = scaleLinear([0, 1], [colors.waterShallow, colors.waterDeep]);
  return {
    ...colors,
    ...CHART_COLORS[themeName],
    getDepthColor: (depthM: number) => getWaterColor(getDepthFraction(depthM)),
  };
}

const CHART_PALETTES = {
  light: createChartPalette("light"),
  dark: createChartPalette("dark"),
  night: createChartPalette("night"),
};

export function useChartPalette() {
  return CHART_PALETTES[useThemeName()];
}

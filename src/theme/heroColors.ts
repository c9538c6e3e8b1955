import { type Palette, PALETTES } from "@/theme/palettes";
import { useThemeName } from "@/theme/theme";

/** The sky is dark in every theme, so status colours on it come from a dark palette. */
export function useHeroColors(): Palette {
  return useThemeName() === "night" ? PALETTES.night : PALETTES.dark;
}

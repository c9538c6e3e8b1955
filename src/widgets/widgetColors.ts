import { PALETTES } from "@/theme/palettes";
import type { EntryTone } from "@/widgets/timelineEntry";

/** A widget has the dark sky of Home in both schemes, so its status colours are the dark ones. */
export function getWidgetColors(scheme: "light" | "dark", tone: EntryTone) {
  const palette = PALETTES[scheme];
  const colors = {
    skyTop: palette.heroTop,
    skyBottom: palette.heroBottom,
    glow: palette.sun,
    water: scheme === "light" ? palette.waveDeep : palette.waveLight,
    text: palette.onHero,
    textMuted: palette.onHeroMuted,
    caveat: PALETTES.dark.warning,
    tone: tone === "neutral" ? palette.onHeroMuted : PALETTES.dark[tone],
  };
  return colors as Record<keyof typeof colors, `#${string}`>;
}

export type WidgetColors = ReturnType<typeof getWidgetColors>;

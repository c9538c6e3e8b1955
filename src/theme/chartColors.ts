import type { ThemeName } from "@/theme/palettes";

interface ChartColors {
  contour: string;
  placeLabel: string;
  depthLabel: string;
  /** The theme's warning colour is a brown for text, which a small pin confuses with red. */
  amber: string;
  unknown: string;
  seabed: Record<"sand" | "rock" | "mud" | "mixed", string>;
}

export const CHART_COLORS: Record<ThemeName, ChartColors> = {
  light: {
    contour: "#6FAACB",
    placeLabel: "#564D36",
    depthLabel: "#154A68",
    amber: "#C97A00",
    unknown: "#6F828E",
    seabed: { sand: "#D9A520", rock: "#7B4A94", mud: "#6B5B45", mixed: "#1F8A8A" },
  },
  dark: {
    contour: "#2C5A78",
    placeLabel: "#D5DDE0",
    depthLabel: "#8FBBD4",
    amber: "#F5B84D",
    unknown: "#8FA3AF",
    seabed: { sand: "#E6C25A", rock: "#C39BDB", mud: "#B39B7C", mixed: "#5CC9C9" },
  },
  night: {
    contour: "#47150C",
    placeLabel: "#E85C42",
    depthLabel: "#D9543B",
    amber: "#D9692E",
    unknown: "#8F3A28",
    seabed: { sand: "#FF9A3D", rock: "#FF4D3D", mud: "#A8402B", mixed: "#D9692E" },
  },
};

import Svg, { Path } from "react-native-svg";

import { findSpecies } from "@/species/catalogue";
import { DEFAULT_SILHOUETTE, SILHOUETTES_BY_SHAPE } from "@/species/silhouettes";
import type { ColorName } from "@/theme/palettes";
import { useColors } from "@/theme/theme";

interface Props {
  speciesId: string | null;
  /** The width. */
  size?: number;
  color?: ColorName;
}

export function FishSilhouette({ speciesId, size = 48, color = "primary" }: Props) {
  const shape = findSpecies(speciesId ?? "")?.shape ?? "";
  const { path, eyes } = SILHOUETTES_BY_SHAPE[shape] ?? DEFAULT_SILHOUETTE;
  const eyeHoles = eyes.map(([x, y]) => `M${x - 1.5} ${y}a1.5 1.5 0 1 0 3 0a1.5 1.5 0 1 0-3 0Z`);

  return (
    <Svg width={size} height={(size * 40) / 64} viewBox="0 0 64 40" aria-hidden>
      <Path d={path + eyeHoles.join("")} fill={useColors()[color]} fillRule="evenodd" />
    </Svg>
  );
}

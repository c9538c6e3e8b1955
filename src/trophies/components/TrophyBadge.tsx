import type { ReactNode } from "react";
import Svg, { G, Path } from "react-native-svg";

import type { TrophyKind } from "@/api/generated";
import { useColors } from "@/theme/theme";

interface Props {
  kind: TrophyKind;
  isEarned: boolean;
  size: number;
}

interface BadgeColors {
  field: string;
  figure: string;
  accent: string;
}

/** 40 × 20, centred on the origin, facing right. */
const FISH_PATH =
  "M20 0C14-9 1-11-10-3L-20-9-17 0-20 9-10 3C1 11 14 9 20 0ZM11-2a1.5 1.5 0 1 0 3 0 1.5 1.5 0 1 0-3 0Z";

function buildStarPath(pointCount: number, outerRadius: number, innerRadius: number): string {
  const vertices = Array.from({ length: 2 * pointCount }, (_, index) => {
    const angle = (Math.PI * index) / pointCount;
    const radius = index % 2 === 0 ? outerRadius : innerRadius;
    return `${(radius * Math.sin(angle)).toFixed(1)} ${(-radius * Math.cos(angle)).toFixed(1)}`;
  });
  return `M${vertices.join("L")}Z`;
}

function Fish({ fill, transform }: { fill: string; transform: string }) {
  return <Path d={FISH_PATH} fill={fill} fillRule="evenodd" transform={transform} />;
}

const LINE = { fill: "none", strokeLinecap: "round", strokeLinejoin: "round" } as const;

/** Drawn in a box from -60 to 60. */
const BADGES: Record<
  TrophyKind,
  { outline: string; drawEmblem: (badgeColors: BadgeColors) => ReactNode }
> = {
  firstCatch: {
    outline: "M0-53a53 53 0 1 0 .01 0Z",
    drawEmblem: ({ figure, accent }) => (
      <>
        <Path d="M24-38v17a6 6 0 0 1-12 0v-3" stroke={accent} strokeWidth={3} {...LINE} />
        <Fish fill={figure} transform="translate(-7 3) rotate(-42) scale(1.35)" />
        <Path d="M-27 32q7-6 14 0t14 0 14 0 12 0" stroke={accent} strokeWidth={3} {...LINE} />
      </>
    ),
  },
  tenSessions: {
    outline: "M0-54 46-41V4C46 29 24 46 0 55-24 46-46 29-46 4V-41Z",
    drawEmblem: ({ figure, accent }) => (
      <>
        <Path d="M-23-21l8-6V9" stroke={figure} strokeWidth={7} {...LINE} />
        <Path
          d="M0-15a12 12 0 0 1 24 0v12a12 12 0 0 1-24 0Z"
          stroke={figure}
          strokeWidth={7}
          {...LINE}
        />
        <Path d="M-24 24q6-6 12 0t12 0 12 0 12 0" stroke={accent} strokeWidth={3} {...LINE} />
        <Path d="M-12 34q6 5 12 0t12 0" stroke={accent} strokeWidth={3} {...LINE} />
      </>
    ),
  },
  speciesFive: {
    outline: buildStarPath(3, 56, 56),
    drawEmblem: ({ figure, accent }) => (
      <>
        {[0, 72, 144, 216, 288].map((angle) => (
          <Fish
            key={angle}
            fill={figure}
            transform={`rotate(${angle}) translate(0 -25) scale(0.68)`}
          />
        ))}
        <Path d={buildStarPath(5, 11, 5)} fill={accent} />
      </>
    ),
  },
  bigFish: {
    outline: buildStarPath(14, 56, 49),
    drawEmblem: ({ figure, accent }) => (
      <>
        <Path d="M-13-19-16-34-7-28 0-37 7-28 16-34 13-19Z" fill={accent} />
        <Fish fill={figure} transform="translate(0 2) scale(1.75)" />
        <Path
          d="M-24 23v6h48v-6M-12 29v-4M0 29v-6M12 29v-4"
          stroke={accent}
          strokeWidth={2.5}
          {...LINE}
        />
      </>
    ),
  },
};

export function TrophyBadge({ kind, isEarned, size }: Props) {
  const colors = useColors();
  const { outline, drawEmblem } = BADGES[kind];
  const badgeColors: BadgeColors = isEarned
    ? { field: colors.heroTop, figure: colors.onHero, accent: colors.sun }
    : { field: colors.background, figure: colors.textMuted, accent: colors.textMuted };
  return (
    <Svg width={size} height={size} viewBox="-60 -60 120 120" aria-hidden>
      <Path
        d={outline}
        fill={badgeColors.field}
        stroke={isEarned ? colors.sun : colors.border}
        strokeWidth={6}
        strokeLinejoin="round"
      />
      <G opacity={isEarned ? 1 : 0.45}>{drawEmblem(badgeColors)}</G>
    </Svg>
  );
}

import { useTranslation } from "react-i18next";
import { View } from "react-native";
import Svg, { Circle, G, Path, type PathProps, Text as SvgText } from "react-native-svg";

import type { AnglingMethod } from "@/api/generated";
import { useMethodText } from "@/assistant/hooks/useMethodText";
import {
  DIAGRAM_SIZE,
  type LineType,
  listLegendItems,
  RIG_LAYOUTS,
  type RigPart,
} from "@/coach/rigs/layouts";
import { getBaitShapes, PART_SHAPES } from "@/coach/rigs/symbols";
import { RADIUS, SPACING } from "@/theme/metrics";
import { createThemedStyles, useColors } from "@/theme/theme";
import { Text } from "@/ui/Text";

const { width, height, surfaceY, seabedY } = DIAGRAM_SIZE;
const WATER_PATH = `M0 ${surfaceY}q10-4 20 0${"t20 0".repeat(width / 20 - 1)}V${height}H0Z`;
const SEABED_PATH = `M0 ${seabedY}q40-4 80 0${"t80 0".repeat(width / 80 - 1)}V${height}H0Z`;

const LINE_PROPS: Record<LineType, PathProps> = {
  mainLine: { strokeWidth: 2 },
  leader: { strokeWidth: 1 },
  wire: { strokeWidth: 2.5, strokeDasharray: "2 1.5" },
  flyLine: { strokeWidth: 3.5 },
};

function PartSymbol({ part, baitId }: { part: RigPart; baitId: string }) {
  const colors = useColors();
  const shapes = part.type === "bait" ? getBaitShapes(baitId) : PART_SHAPES[part.type];
  return (
    <G transform={`translate(${part.position.join(" ")}) rotate(${part.angleDeg})`}>
      {shapes.map(({ path, fill, stroke, strokeWidth }) => (
        <Path
          key={path}
          d={path}
          fill={fill ? colors[fill] : "none"}
          stroke={stroke && colors[stroke]}
          strokeWidth={strokeWidth}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      ))}
    </G>
  );
}

/** The rig with its bait, not to scale. The legend is text, so it translates and scales. */
export function RigDiagram({ method }: { method: AnglingMethod }) {
  const { t } = useTranslation("coach");
  const colors = useColors();
  const styles = useStyles();
  const { bait, rig } = useMethodText(method);
  const layout = RIG_LAYOUTS[method.rig];
  if (!layout) return null;
  const legendItems = listLegendItems(layout);
  const baitY = layout.parts.find(({ type }) => type === "bait")?.position[1] ?? surfaceY;
  const waterOffsetY = method.bait === "surface-lure" ? baitY - surfaceY : 0;

  return (
    <>
      <View accessible role="img" aria-label={rig} style={styles.picture}>
        <Svg width="100%" height="100%" viewBox={`0 0 ${width} ${height}`}>
          <Path
            d={WATER_PATH}
            transform={`translate(0 ${waterOffsetY})`}
            fill={colors.primaryContainer}
          />
          <Path d={SEABED_PATH} fill={colors.coastline} opacity={0.5} />
          {layout.lines.map(({ type, path }) => (
            <Path key={type} d={path} fill="none" stroke={colors.text} {...LINE_PROPS[type]} />
          ))}
          {layout.parts.map((part) => (
            <PartSymbol key={part.position.join()} part={part} baitId={method.bait} />
          ))}
          {legendItems.map(({ type, marker: [x, y] }, index) => (
            <G key={type}>
              <Circle cx={x} cy={y} r={9} fill={colors.card} stroke={colors.border} />
              <SvgText
                x={x}
                y={y + 4}
                fill={colors.primary}
                fontFamily="sans-serif"
                fontSize={11.5}
                fontWeight="700"
                textAnchor="middle"
              >
                {index + 1}
              </SvgText>
            </G>
          ))}
        </Svg>
      </View>
      <View style={styles.legend}>
        {legendItems.map(({ type }, index) => (
          <Text key={type} variant="caption" color="textMuted">
            <Text variant="label" color="primary">{`${index + 1} `}</Text>
            {type === "bait" ? bait : t(`parts.${type}`)}
          </Text>
        ))}
      </View>
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  picture: {
    aspectRatio: width / height,
    overflow: "hidden",
    borderRadius: RADIUS.inset,
    backgroundColor: colors.background,
  },
  legend: { flexDirection: "row", flexWrap: "wrap", columnGap: SPACING.md, rowGap: SPACING.xs },
}));

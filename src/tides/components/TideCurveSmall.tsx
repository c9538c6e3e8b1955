import { useState } from "react";
import { View } from "react-native";
import Svg, { Path } from "react-native-svg";

import { useColors } from "@/theme/theme";
import { TideCurveDots } from "@/tides/components/TideCurveDots";
import { createCurveGeometry, type CurvePoint, type TimeRange } from "@/tides/curveGeometry";

interface Props {
  points: CurvePoint[];
  highlight?: TimeRange;
  catchTimes?: number[];
}

const HEIGHT = 48;

/** A decorative curve for a card, whose text gives the times. */
export function TideCurveSmall({ points, highlight, catchTimes = [] }: Props) {
  const colors = useColors();
  const [width, setWidth] = useState(0);
  if (points.length < 2) return null;

  const range = { start: points[0].time, end: points[points.length - 1].time };
  const geometry = createCurveGeometry(points, range, { width, height: HEIGHT, padding: 8 });
  const stroke = { fill: "none", strokeLinecap: "round" } as const;
  return (
    <View aria-hidden onLayout={(event) => setWidth(event.nativeEvent.layout.width)}>
      <Svg width={width} height={HEIGHT}>
        {highlight && (
          <Path d={geometry.createAreaPath(highlight)} fill={colors.primaryContainer} />
        )}
        <Path d={geometry.createLinePath()} stroke={colors.border} strokeWidth={2} {...stroke} />
        {highlight && (
          <Path
            d={geometry.createLinePath(highlight)}
            stroke={colors.primary}
            strokeWidth={3}
            {...stroke}
          />
        )}
        <TideCurveDots
          geometry={geometry}
          times={catchTimes}
          r={5}
          fill={colors.primary}
          stroke={colors.card}
          strokeWidth={2}
        />
      </Svg>
    </View>
  );
}

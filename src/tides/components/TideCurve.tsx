import { useId, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import Svg, { Defs, Line, LinearGradient, Path, Rect, Stop } from "react-native-svg";

import type { TideTable } from "@/api/generated";
import { useHeroColors } from "@/theme/heroColors";
import { useColors, useThemeName } from "@/theme/theme";
import { type Tone, TONES } from "@/theme/tones";
import { TideCurveDots } from "@/tides/components/TideCurveDots";
import {
  type CurveMarker,
  EXTREME_LABEL_HEIGHT,
  TideCurveLabels,
} from "@/tides/components/TideCurveLabels";
import { TideCurveScrubber } from "@/tides/components/TideCurveScrubber";
import {
  createCurveGeometry,
  listNightRanges,
  sliceCurvePoints,
  type TimeRange,
} from "@/tides/curveGeometry";
import { useTableTime } from "@/tides/hooks/useTableTime";
import { selectPrincipalExtremes } from "@/tides/principalExtremes";
import { getHeightAt, getStageAt } from "@/tides/tableLookup";
import { useUnitFormatter } from "@/units/unitFormatter";

interface Props {
  table: TideTable;
  range: TimeRange;
  /** Uses light colours for a dark sky, which also replaces the night shading. */
  isOnHero?: boolean;
  highlight?: TimeRange & { tone: Tone };
  markers?: CurveMarker[];
  catchTimes?: number[];
  currentTime?: number;
  /** Adds to the read-out, for example the wind at that time. */
  describeTime?: (time: number) => string[];
  /** Makes a drag select a range, in steps of 10 minutes. Pass it back as `highlight`. */
  onRangeSelect?: (range: TimeRange) => void;
}

export const TIDE_CURVE_HEIGHT = 188;
/** Low enough for the label of a low water to stay readable on the highlight. */
const HIGHLIGHT_OPACITIES = { light: 0.6, dark: 0.5, night: 0.3 };

export function TideCurve(props: Props) {
  const { table, range, isOnHero = false, highlight, markers = [], catchTimes = [] } = props;
  const { t } = useTranslation();
  const formatTime = useTableTime(table);
  const { formatQuantity } = useUnitFormatter();
  const [themeColors, heroColors] = [useColors(), useHeroColors()];
  const themeName = useThemeName();
  const gradientId = useId();
  const [width, setWidth] = useState(0);
  const [isReadoutVisible, setIsReadoutVisible] = useState(false);
  const points = sliceCurvePoints(table, range);
  if (points.length < 2) return null;

  const frame = { width, height: TIDE_CURVE_HEIGHT, padding: EXTREME_LABEL_HEIGHT };
  const geometry = createCurveGeometry(points, range, frame);
  const { getX, getY } = geometry;
  const extremes = selectPrincipalExtremes(table.extremes, range);
  const extremeTimes = extremes.map(({ time }) => Date.parse(time));
  const visibleMarkers = markers.filter(
    ({ heightM }) => getY(heightM) > 0 && getY(heightM) < TIDE_CURVE_HEIGHT - 20,
  );
  const colors = isOnHero ? heroColors : themeColors;
  const lineColor = isOnHero ? colors.onHeroMuted : colors.primary;
  const waterColor = isOnHero ? themeColors.waveDeep : colors.waveLight;
  const nightOpacity = themeName === "light" ? 0.12 : 0.25;
  const highlightColor = colors[TONES[highlight?.tone ?? "info"].color];

  function describeTime(time: number): [string, string] {
    const stage = getStageAt(table, time);
    const details = [stage && t(`tideStages.${stage}`), ...(props.describeTime?.(time) ?? [])];
    const height = formatQuantity("height", getHeightAt(table, time)).text;
    return [`${formatTime(time)} · ${height}`, details.filter(Boolean).join(" · ")];
  }

  return (
    <View testID="tide-curve" onLayout={(event) => setWidth(event.nativeEvent.layout.width)}>
      <Svg width={width} height={TIDE_CURVE_HEIGHT}>
        <Defs>
          <LinearGradient id={`${gradientId}water`} x1={0} y1={0} x2={0} y2={1}>
            <Stop offset={0} stopColor={waterColor} stopOpacity={0.85} />
            <Stop
              offset={1}
              stopColor={isOnHero ? colors.heroTop : waterColor}
              stopOpacity={isOnHero ? 0.85 : 0.1}
            />
          </LinearGradient>
          <LinearGradient id={`${gradientId}window`} x1={0} y1={0} x2={0} y2={1}>
            <Stop
              offset={0}
              stopColor={highlightColor}
              stopOpacity={HIGHLIGHT_OPACITIES[themeName]}
            />
            <Stop offset={1} stopColor={highlightColor} stopOpacity={0.06} />
          </LinearGradient>
        </Defs>
        {!isOnHero &&
          listNightRanges(table, range).map(({ start, end }) => (
            <Rect
              key={start}
              x={getX(start)}
              width={getX(end) - getX(start)}
              height={TIDE_CURVE_HEIGHT}
              fill={colors.scrim}
              opacity={nightOpacity}
            />
          ))}
        <Path d={geometry.createAreaPath()} fill={`url(#${gradientId}water)`} />
        {highlight && (
          <Path d={geometry.createAreaPath(highlight)} fill={`url(#${gradientId}window)`} />
        )}
        {visibleMarkers.map(({ id, heightM }) => (
          <Line
            key={id}
            x2={width}
            y1={getY(heightM)}
            y2={getY(heightM)}
            stroke={isOnHero ? lineColor : colors.textMuted}
            strokeDasharray="4 5"
          />
        ))}
        <Path d={geometry.createLinePath()} fill="none" stroke={lineColor} strokeWidth={2.5} />
        {highlight && (
          <Path
            d={geometry.createLinePath(highlight)}
            fill="none"
            stroke={highlightColor}
            strokeWidth={5.5}
            strokeLinecap="round"
          />
        )}
        <TideCurveDots geometry={geometry} times={extremeTimes} r={3.5} fill={lineColor} />
        <TideCurveDots
          geometry={geometry}
          times={catchTimes}
          r={6}
          fill={colors.primary}
          stroke={colors.card}
          strokeWidth={2}
        />
        {[13, 7].map((radius) => (
          <TideCurveDots
            key={radius}
            geometry={geometry}
            times={props.currentTime ? [props.currentTime] : []}
            r={radius}
            fill={isOnHero ? colors.onHero : colors.primary}
            opacity={radius === 7 ? 1 : 0.28}
          />
        ))}
      </Svg>
      {width > 0 && (
        <TideCurveLabels
          geometry={geometry}
          // The read-out and its rule would overlap these labels.
          extremes={isReadoutVisible ? [] : extremes}
          markers={visibleMarkers}
          isOnHero={isOnHero}
          formatTime={formatTime}
        />
      )}
      <TideCurveScrubber
        geometry={geometry}
        extremeTimes={extremeTimes}
        describeTime={describeTime}
        onReadoutVisibilityChange={setIsReadoutVisible}
        onRangeSelect={props.onRangeSelect}
      />
    </View>
  );
}

import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Svg from "react-native-svg";

import { convertPositionToScreen, isOnScreen } from "@/map/camera";
import { ChartLabels } from "@/map/components/ChartLabels";
import { ChartPinSymbol } from "@/map/components/ChartPinSymbol";
import { FramePaths } from "@/map/components/FramePaths";
import { OverlayPaths } from "@/map/components/OverlayPaths";
import { buildFrame, type Contour, type Frame, type FrameInput, VERTEX_BUDGETS } from "@/map/frame";
import { listDepthCandidates, listPlaceCandidates, placeLabels } from "@/map/labels";
import type { ChartOverlays, ChartPin } from "@/map/overlays";
import { SIZE } from "@/theme/metrics";
import { useColors } from "@/theme/theme";
import { useUnitFormatter } from "@/units/unitFormatter";

type Props = FrameInput & ChartOverlays;

function ChartMarkers({ frame, ...props }: Props & { frame: Frame }) {
  const { viewport, baseTiles, pins = [], ownPosition } = props;
  const { t } = useTranslation("map");
  const colors = useColors();
  const units = useUnitFormatter();

  const ownPins: ChartPin[] = ownPosition
    ? [
        {
          id: "own-position",
          position: ownPosition,
          label: t("ownPosition"),
          symbol: <ChartPinSymbol color={colors.track} size={20} hasHalo />,
        },
      ]
    : [];
  const placedPins = [...pins, ...ownPins]
    .map((pin) => ({ ...pin, ...convertPositionToScreen(pin.position, viewport) }))
    .filter((pin) => isOnScreen(pin, viewport, SIZE.touchTarget / 2));

  const formatDepth = ({ depthM, isApproximate }: Contour) =>
    (isApproximate ? "≈" : "") + units.formatQuantity("height", depthM, 0).text;
  const candidates = {
    place: listPlaceCandidates(baseTiles, viewport),
    depth: listDepthCandidates(frame, formatDepth),
  };

  return (
    <>
      <ChartLabels labels={placeLabels(candidates, placedPins, viewport)} />
      {placedPins.map(({ id, x, y, label, symbol, onPress }) => (
        <View
          key={id}
          accessible
          role={onPress ? "button" : "img"}
          aria-label={label}
          accessibilityActions={onPress && [{ name: "activate" }]}
          onAccessibilityAction={onPress}
          style={[styles.pin, { left: x - SIZE.touchTarget / 2, top: y - SIZE.touchTarget / 2 }]}
        >
          {symbol}
        </View>
      ))}
    </>
  );
}

/** One view of the chart. The `Svg` is never larger than the screen, which would crash Android. */
export function ChartScene(props: Props) {
  const { viewport, baseTiles, detailTiles, layers, lines, circles } = props;
  const frame = buildFrame({ viewport, baseTiles, detailTiles, layers }, VERTEX_BUDGETS.frame);
  const { width, height } = viewport;
  return (
    <View style={{ width, height, backgroundColor: useColors().waterShallow }}>
      <Svg width={width} height={height} aria-hidden>
        <FramePaths frame={frame} />
        <OverlayPaths lines={lines} circles={circles} viewport={viewport} />
      </Svg>
      <ChartMarkers {...props} frame={frame} />
    </View>
  );
}

const styles = StyleSheet.create({
  pin: {
    position: "absolute",
    width: SIZE.touchTarget,
    height: SIZE.touchTarget,
    alignItems: "center",
    justifyContent: "center",
  },
});

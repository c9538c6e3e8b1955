import { getLocales } from "expo-localization";
import { useRef } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import {
  convertScreenToWorld,
  convertWorldToPosition,
  getFocusPoint,
  type Insets,
  type Position,
  type Viewport,
} from "@/map/camera";
import { Chart, type ChartHandle } from "@/map/components/Chart";
import { SPACING } from "@/theme/metrics";
import { Icon } from "@/ui/Icon";
import { IconButton } from "@/ui/IconButton";

interface Props {
  initialPosition: Position | null;
  initialZoom?: number;
  insets?: Insets;
  /** Receives the position under the pin after each move, and first `initialPosition` if set. */
  onChange: (position: Position) => void;
}

const PIN_ICON_SIZE = 48;
const NORTH_AMERICA_VIEW = { center: { lat: 39, lon: -95 }, zoom: 1.8 };
const EUROPE_VIEW = { center: { lat: 48, lon: 5 }, zoom: 2.5 };

function getContinentView() {
  const { regionCode } = getLocales()[0];
  return regionCode === "US" || regionCode === "CA" ? NORTH_AMERICA_VIEW : EUROPE_VIEW;
}

export function PositionPicker({ initialPosition, initialZoom = 8, insets = {}, onChange }: Props) {
  const { t } = useTranslation("map");
  const chartRef = useRef<ChartHandle>(null);
  const isLaidOutRef = useRef(false);
  const { top = 0, bottom = 0 } = insets;

  function reportPosition(viewport: Viewport): void {
    // The centre of the continent is not a position that the user chose.
    if (isLaidOutRef.current || initialPosition) {
      onChange(
        convertWorldToPosition(convertScreenToWorld(getFocusPoint(viewport, insets), viewport)),
      );
    }
    isLaidOutRef.current = true;
  }

  return (
    <View style={styles.container}>
      <Chart
        ref={chartRef}
        isBaseMapOnly
        view={initialPosition ? { center: initialPosition, zoom: initialZoom } : getContinentView()}
        insets={insets}
        onPress={(position) => chartRef.current?.moveTo(position)}
        onViewportChange={reportPosition}
      />
      <View style={[styles.pinArea, { top, bottom }]}>
        <View style={styles.pin}>
          <Icon name="map-marker" size={PIN_ICON_SIZE} color="primary" />
        </View>
      </View>
      <View style={[styles.zoomButtons, { bottom: bottom + SPACING.xxl }]}>
        <IconButton
          isFloating
          icon="plus"
          label={t("zoomIn")}
          onPress={() => chartRef.current?.zoomBy(1.5)}
        />
        <IconButton
          isFloating
          icon="minus"
          label={t("zoomOut")}
          onPress={() => chartRef.current?.zoomBy(-1.5)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  pinArea: {
    position: "absolute",
    left: 0,
    right: 0,
    alignItems: "center",
    justifyContent: "center",
    pointerEvents: "none",
  },
  // The glyph's tip is at 11/12 of its height.
  pin: { transform: [{ translateY: (-PIN_ICON_SIZE * 5) / 12 }] },
  zoomButtons: { position: "absolute", right: SPACING.lg, gap: SPACING.md },
});

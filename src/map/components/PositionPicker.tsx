import { useRef } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import {
  convertScreenToWorld,
  getFocusPoint,
  type Insets,
  OVERVIEW,
  type Position,
  unprojectPoint,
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
  /** Called after the first layout and after each move, with the position under the pin. */
  onChange: (position: Position) => void;
}

const PIN_SIZE = 48;

export function PositionPicker({ initialPosition, initialZoom = 8, insets = {}, onChange }: Props) {
  const { t } = useTranslation("map");
  const chartRef = useRef<ChartHandle>(null);
  const { top = 0, bottom = 0 } = insets;

  const reportPosition = (viewport: Viewport) =>
    onChange(unprojectPoint(convertScreenToWorld(getFocusPoint(viewport, insets), viewport)));

  return (
    <View style={styles.container}>
      <Chart
        ref={chartRef}
        isBaseMapOnly
        view={initialPosition ? { center: initialPosition, zoom: initialZoom } : OVERVIEW}
        insets={insets}
        onPress={(position) => chartRef.current?.moveTo(position)}
        onViewportChange={reportPosition}
      />
      <View style={[styles.pinArea, { top, bottom }]}>
        <View style={styles.pin}>
          <Icon name="map-marker" size={PIN_SIZE} color="primary" />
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
  pin: { transform: [{ translateY: (-PIN_SIZE * 5) / 12 }] },
  zoomButtons: { position: "absolute", right: SPACING.lg, gap: SPACING.md },
});

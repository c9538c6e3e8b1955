import type BottomSheet from "@gorhom/bottom-sheet";
import { router } from "expo-router";
import { useEffect, useEffectEvent, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useSharedValue } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useHomeArea } from "@/account/accountState";
import { convertPositionToScreen, type Position, type Viewport } from "@/map/camera";
import { Chart, type ChartHandle } from "@/map/components/Chart";
import { LayersPanel } from "@/map/components/LayersPanel";
import { MapControls } from "@/map/components/MapControls";
import { MapHeader } from "@/map/components/MapHeader";
import { MapSheet } from "@/map/components/MapSheet";
import { useLayerMessages } from "@/map/hooks/useLayerMessages";
import { useMapLink } from "@/map/hooks/useMapLink";
import { type SpotSelection, useMapSpots } from "@/map/hooks/useMapSpots";
import { useMapTime } from "@/map/hooks/useMapTime";
import { useOwnPosition } from "@/map/hooks/useOwnPosition";
import { useSpotPins } from "@/map/hooks/useSpotPins";
import { getServices } from "@/services/services";
import { SpotSheet } from "@/spots/components/SpotSheet";
import { SIZE, SPACING } from "@/theme/metrics";
import { IconButton } from "@/ui/IconButton";

const HOME_ZOOM = 10.8;
const OWN_POSITION_ZOOM = 13;
const CLUSTER_ZOOM_STEP = 1.5;

function openNewMark({ lat, lon }: Position): void {
  getServices().haptics.play("selection");
  router.push({ pathname: "/spots/edit", params: { lat, lon } });
}

interface Props {
  center: Position;
  zoom: number;
  initialSelection: SpotSelection | null;
}

function SpotMap({ center, zoom, initialSelection }: Props) {
  const { t } = useTranslation(["map", "spots"]);
  const chartRef = useRef<ChartHandle>(null);
  const sheetRef = useRef<BottomSheet>(null);
  const sheetTop = useSharedValue(Number.MAX_SAFE_INTEGER);
  const headerHeight = useSafeAreaInsets().top + SPACING.md + SIZE.touchTarget;
  const [viewport, setViewport] = useState<Viewport | null>(null);
  const [sheet, setSheet] = useState<SpotSelection | "layers" | null>(initialSelection);
  const [sheetHeight, setSheetHeight] = useState(0);
  const [isFiltered, setIsFiltered] = useState(false);

  const selection = sheet === "layers" ? null : sheet;
  const mapTime = useMapTime();
  const layerMessages = useLayerMessages(viewport);
  const { ownPosition, requestPosition } = useOwnPosition();
  const spots = useMapSpots({ viewport, mapTime, selection, isFiltered });
  const pins = useSpotPins({
    viewport,
    readings: spots.readings,
    clusters: spots.clusters,
    selectedReading: spots.selectedReading,
    onSpotPress: setSheet,
    onClusterPress: (position) =>
      chartRef.current?.moveTo(position, (viewport?.zoom ?? zoom) + CLUSTER_ZOOM_STEP),
  });

  const revealSelection = useEffectEvent(() => {
    if (!selection || !viewport) return;
    const { y } = convertPositionToScreen(selection, viewport);
    if (y > viewport.height - sheetHeight - SIZE.touchTarget) chartRef.current?.moveTo(selection);
  });
  useEffect(() => revealSelection(), [selection, sheetHeight]);

  async function showOwnPosition(): Promise<void> {
    const position = await requestPosition();
    if (!position) return;
    chartRef.current?.moveTo(position, Math.max(viewport?.zoom ?? zoom, OWN_POSITION_ZOOM));
  }

  const closeSheet = () => sheetRef.current?.close();
  const mapHeight = viewport?.height ?? 0;
  const hasSheet = sheet === "layers" || !!spots.selectedReading;
  const sheetProps = {
    ref: sheetRef,
    mapHeight,
    animatedTop: sheetTop,
    onHeightChange: setSheetHeight,
    onClose: () => setSheet(null),
  };

  return (
    <View style={styles.screen}>
      <Chart
        ref={chartRef}
        view={{ center, zoom }}
        insets={{ top: headerHeight, bottom: hasSheet ? sheetHeight : 0 }}
        notes={Object.values(layerMessages).filter((text) => text !== undefined)}
        pins={pins}
        ownPosition={ownPosition}
        onPress={closeSheet}
        onLongPress={openNewMark}
        onViewportChange={setViewport}
      />
      <MapControls
        mapHeight={mapHeight}
        sheetTop={hasSheet ? sheetTop : null}
        maxRise={sheetHeight}
      >
        {!hasSheet && (
          <IconButton
            isFloating
            icon="map-marker-star-outline"
            label={t("spots:list.title")}
            onPress={() => router.push("/spots")}
          />
        )}
        <IconButton
          isFloating
          icon="layers-outline"
          label={t("layers.title")}
          onPress={() => (sheet === "layers" ? closeSheet() : setSheet("layers"))}
        />
        <IconButton
          isFloating
          icon="crosshairs-gps"
          color="primary"
          label={t("locate.action")}
          onPress={() => void showOwnPosition()}
        />
      </MapControls>
      <MapHeader {...{ mapTime, spots, isFiltered }} onFilterChange={setIsFiltered} />
      {viewport && sheet === "layers" && (
        <MapSheet {...sheetProps}>
          <LayersPanel messages={layerMessages} onClose={closeSheet} />
        </MapSheet>
      )}
      {viewport && spots.selectedReading && (
        <SpotSheet
          {...sheetProps}
          reading={spots.selectedReading}
          time={mapTime.time}
          ownPosition={ownPosition}
        />
      )}
    </View>
  );
}

/** A link or a new home area starts the map afresh at that position. */
export function MapScreen() {
  const homeArea = useHomeArea();
  const { link, linkCount } = useMapLink(homeArea.id);
  return (
    <SpotMap
      key={`${homeArea.id} ${linkCount}`}
      center={link ?? homeArea}
      zoom={link?.zoom ?? HOME_ZOOM}
      initialSelection={link?.spotId ? { ...link, id: link.spotId } : null}
    />
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, overflow: "hidden" },
});

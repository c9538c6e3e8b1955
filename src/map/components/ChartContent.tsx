import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import type { SharedValue } from "react-native-reanimated";

import type { Camera, Viewport } from "@/map/camera";
import { CameraTransform } from "@/map/components/CameraTransform";
import { ChartScene } from "@/map/components/ChartScene";
import { useBaseTiles } from "@/map/hooks/useBaseTiles";
import { useDetailTiles } from "@/map/hooks/useDetailTiles";
import { layersState } from "@/map/layers";
import type { ChartOverlays } from "@/map/overlays";
import { useStoreSnapshot } from "@/state/useStoreSnapshot";
import { SPACING } from "@/theme/metrics";
import { Notice } from "@/ui/Notice";

interface Props extends ChartOverlays {
  viewport: Viewport;
  isBaseMapOnly?: boolean;
  /** Omitted for a static chart. */
  liveCamera?: SharedValue<Camera>;
}

/** Loads the tiles of `viewport` and draws them. */
export function ChartContent({ viewport, isBaseMapOnly, liveCamera, ...overlays }: Props) {
  const { t } = useTranslation(["map", "common"]);
  const layers = useStoreSnapshot(layersState);
  const { data: view, isError, refetch } = useBaseTiles(viewport);
  const { values: detailTiles } = useDetailTiles(
    view?.viewport ?? null,
    !isBaseMapOnly && (layers.depth || layers.seabed),
  );

  if (isError) {
    const action = { label: t("common:actions.retry"), onPress: () => void refetch() };
    return (
      <View style={styles.error}>
        <Notice tone="warning" message={t("baseMapError")} action={action} />
      </View>
    );
  }
  if (!view) return null;
  const scene = <ChartScene {...view} {...overlays} detailTiles={detailTiles} layers={layers} />;
  return liveCamera ? (
    <CameraTransform drawnCamera={view.viewport} liveCamera={liveCamera}>
      {scene}
    </CameraTransform>
  ) : (
    scene
  );
}

const styles = StyleSheet.create({
  error: { flex: 1, justifyContent: "center", padding: SPACING.lg },
});

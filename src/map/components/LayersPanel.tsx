import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Svg, { Path } from "react-native-svg";

import { SpotSymbol } from "@/map/components/SpotSymbol";
import type { LayerMessages } from "@/map/hooks/useLayerMessages";
import { layersState, setLayerVisibility } from "@/map/layers";
import { useChartPalette } from "@/map/palette";
import { formatPath } from "@/map/paths";
import { createSeabedSymbol, SEABED_TYPES } from "@/map/seabedSymbols";
import { SHELTERS } from "@/map/shelterStyles";
import { useStoreSnapshot } from "@/state/useStoreSnapshot";
import { MAX_BAR_FONT_SCALE, SPACING } from "@/theme/metrics";
import { Divider } from "@/ui/Divider";
import { IconButton } from "@/ui/IconButton";
import { SwitchRow } from "@/ui/SwitchRow";
import { Text } from "@/ui/Text";
import { useUnitFormatter } from "@/units/unitFormatter";

const LEGEND_DEPTHS_M = [0, 5, 10, 20, 50, 100, 200];

function LegendItem({ label, children }: { label: string; children: ReactNode }) {
  return (
    <View style={styles.item}>
      {children}
      <Text variant="secondary">{label}</Text>
    </View>
  );
}

function DepthLegend() {
  const palette = useChartPalette();
  const units = useUnitFormatter();
  return (
    <View style={styles.depthLegend}>
      {LEGEND_DEPTHS_M.map((depthM) => {
        const { value, text } = units.formatQuantity("height", depthM, 0);
        return (
          <View key={depthM} style={styles.depthStep}>
            <View
              style={[
                styles.swatch,
                { backgroundColor: palette.getDepthColor(depthM), borderColor: palette.contour },
              ]}
            />
            <Text
              variant="caption"
              color="textMuted"
              numberOfLines={1}
              maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
            >
              {depthM === 0 ? text : value}
            </Text>
          </View>
        );
      })}
    </View>
  );
}

export function LayersPanel({
  messages,
  onClose,
}: {
  messages: LayerMessages;
  onClose: () => void;
}) {
  const { t } = useTranslation(["map", "common"]);
  const palette = useChartPalette();
  const layers = useStoreSnapshot(layersState);
  return (
    <>
      <View style={styles.header}>
        <Text role="heading" variant="section">
          {t("layers.title")}
        </Text>
        <IconButton
          icon="close"
          fill="background"
          label={t("common:actions.close")}
          onPress={onClose}
        />
      </View>
      <View>
        <SwitchRow
          title={t("layers.depth")}
          subtitle={messages.depth}
          value={layers.depth}
          onChange={(isVisible) => setLayerVisibility("depth", isVisible)}
        />
        <DepthLegend />
      </View>
      <Text variant="caption" color="textMuted">
        {t("layers.approximate")}
      </Text>
      <Divider />
      <View>
        <SwitchRow
          title={t("layers.seabed")}
          subtitle={messages.seabed}
          value={layers.seabed}
          onChange={(isVisible) => setLayerVisibility("seabed", isVisible)}
        />
        <View style={styles.items}>
          {SEABED_TYPES.map((seabed) => (
            <LegendItem key={seabed} label={t(`seabedTypes.${seabed}`)}>
              <Svg width={16} height={16} viewBox="-6 -6 12 12">
                <Path
                  d={formatPath([createSeabedSymbol(seabed, { x: 0, y: 0 })])}
                  fill={palette.seabed[seabed]}
                />
              </Svg>
            </LegendItem>
          ))}
        </View>
      </View>
      <Divider />
      <Text role="heading">{t("layers.spots")}</Text>
      <View style={styles.items}>
        {SHELTERS.map((shelter) => (
          <LegendItem key={shelter} label={t(`shelter.${shelter}`)}>
            <SpotSymbol type="shore" shelter={shelter} />
          </LegendItem>
        ))}
      </View>
      <View style={styles.items}>
        {(["wreck", "reef", "mark"] as const).map((type) => (
          <LegendItem key={type} label={t(`spotTypes.${type}`)}>
            <SpotSymbol type={type} shelter="unknown" />
          </LegendItem>
        ))}
      </View>
      <Divider />
      <Text variant="caption" color="textMuted">
        {t("layers.credits")}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: "row", alignItems: "center", justifyContent: "space-between" },
  items: { flexDirection: "row", flexWrap: "wrap", columnGap: SPACING.lg, rowGap: SPACING.sm },
  item: { flexDirection: "row", alignItems: "center", gap: 6 },
  depthLegend: { flexDirection: "row" },
  depthStep: { flex: 1, gap: 2 },
  swatch: { height: 14, borderLeftWidth: 1 },
});

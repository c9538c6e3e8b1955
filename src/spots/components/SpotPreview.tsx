import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import type { Position } from "@/map/camera";
import { Chart } from "@/map/components/Chart";
import { RADIUS } from "@/theme/metrics";

interface Props {
  position: Position;
  label: string;
  symbol: ReactNode;
}

const ZOOM = 11.5;

export function SpotPreview({ position: { lat, lon }, label, symbol }: Props) {
  const position = { lat, lon };
  return (
    <View style={styles.preview}>
      <Chart
        isStatic
        view={{ center: position, zoom: ZOOM }}
        pins={[{ id: "spot", position, label, symbol }]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  preview: { height: 160, borderRadius: RADIUS.card, overflow: "hidden" },
});

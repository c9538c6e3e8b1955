import { millisecondsInHour } from "date-fns/constants";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import type { TideTable } from "@/api/generated";
import { SPACING } from "@/theme/metrics";
import { TideCurve } from "@/tides/components/TideCurve";
import type { TimeRange } from "@/tides/curveGeometry";
import type { HeightMarker } from "@/tides/tables";
import { Card } from "@/ui/Card";

interface Props {
  table: TideTable;
  markers: Pick<HeightMarker, "id" | "name" | "heightM">[];
  currentTime: number;
  children: ReactNode;
}

function getCurveRange(currentTime: number): TimeRange {
  const hour = Math.floor(currentTime / millisecondsInHour);
  return { start: (hour - 4) * millisecondsInHour, end: (hour + 20) * millisecondsInHour };
}

/** The curve from a few hours ago until tomorrow, under `children`. */
export function WaterLevelCard({ table, markers, currentTime, children }: Props) {
  return (
    <Card style={styles.card}>
      <View style={styles.summary}>{children}</View>
      <TideCurve
        table={table}
        range={getCurveRange(currentTime)}
        markers={markers}
        currentTime={currentTime}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, overflow: "hidden" },
  summary: { gap: SPACING.xs, padding: SPACING.lg, paddingBottom: SPACING.sm },
});

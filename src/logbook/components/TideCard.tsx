import { StyleSheet } from "react-native";

import { type TideRecord, useTripTide } from "@/logbook/hooks/useTripTide";
import { TideCurve } from "@/tides/components/TideCurve";
import type { TimeRange } from "@/tides/curveGeometry";
import { Card } from "@/ui/Card";

interface Props {
  record: TideRecord;
  period: TimeRange;
  catchTimes: number[];
}

/** Renders nothing while the phone has no tide table for `period`. */
export function TideCard({ record, period, catchTimes }: Props) {
  const { table, range } = useTripTide(record, period);
  if (!table) return null;
  const highlight = period.end > period.start ? { ...period, tone: "info" as const } : undefined;
  return (
    <Card style={styles.card}>
      <TideCurve table={table} range={range} highlight={highlight} catchTimes={catchTimes} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { overflow: "hidden", padding: 0 },
});

import { StyleSheet } from "react-native";

import { useCatchPins } from "@/catches/hooks/useCatchPins";
import type { Position } from "@/map/camera";
import { Chart } from "@/map/components/Chart";
import type { Row } from "@/sync/syncedTables";
import { useColors } from "@/theme/theme";
import { Card } from "@/ui/Card";

interface Props {
  catches: Row<"catches">[];
  track?: Position[];
  /** Shown when neither a catch nor the track has a position. */
  center?: Position | null;
  isPinPressable?: boolean;
}

const POINT_ZOOM = 12;

export function MapCard({ catches, track = [], center, isPinPressable = true }: Props) {
  const color = useColors().track;
  const pins = useCatchPins(catches);
  const positions = [...track, ...pins.map((pin) => pin.position)];
  const point = positions.at(0) ?? center;
  if (!point) return null;
  return (
    <Card style={styles.card}>
      <Chart
        isStatic
        view={positions.length > 1 ? { fit: positions } : { center: point, zoom: POINT_ZOOM }}
        lines={track.length > 1 ? [{ id: "track", positions: track, color }] : []}
        pins={isPinPressable ? pins : pins.map(({ onPress, ...pin }) => pin)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { height: 220, gap: 0, overflow: "hidden", padding: 0 },
});

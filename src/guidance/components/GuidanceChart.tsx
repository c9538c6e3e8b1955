import { StyleSheet, View } from "react-native";

import { useHomeArea } from "@/account/accountState";
import type { Destination } from "@/guidance/guidanceState";
import { lockState } from "@/guidance/positionLock";
import { type CameraTarget, getMetresPerPoint, type Position } from "@/map/camera";
import { Chart } from "@/map/components/Chart";
import { ChartPinSymbol } from "@/map/components/ChartPinSymbol";
import { useStoreSnapshot } from "@/state/useStoreSnapshot";
import { RADIUS } from "@/theme/metrics";
import { useColors } from "@/theme/theme";

const CIRCLE_RADIUS_POINTS = 80;

/** Four decimals are about 10 m, so that GPS noise does not redraw the chart. */
function roundPosition({ lat, lon }: Position): Position {
  return { lat: Number(lat.toFixed(4)), lon: Number(lon.toFixed(4)) };
}

function createCircleTarget(center: Position, radiusM: number): CameraTarget {
  const zoom = Math.log2((getMetresPerPoint(center.lat, 0) * CIRCLE_RADIUS_POINTS) / radiusM);
  return { center, zoom };
}

interface Props {
  position: Position | null;
  destination: Destination | null;
}

/** The direct line to the destination. While the position is locked, the drift circle. */
export function GuidanceChart({ position, destination }: Props) {
  const colors = useColors();
  const homeArea = useHomeArea();
  const { lock, radiusM } = useStoreSnapshot(lockState);
  const ownPosition = position && roundPosition(position);
  const center = lock?.center ?? (destination ? null : position);
  const ends = [ownPosition, destination].filter((end) => end !== null);
  const symbol = <ChartPinSymbol icon="flag" color={colors.primary} />;
  return (
    <View style={styles.chart}>
      <Chart
        isStatic
        view={
          center
            ? createCircleTarget(roundPosition(center), Math.max(radiusM, lock?.distanceM ?? 0))
            : { fit: ends.length > 0 ? ends : [homeArea] }
        }
        lines={
          position && destination
            ? [
                {
                  id: "line",
                  positions: [position, destination],
                  color: colors.track,
                  isDashed: true,
                },
              ]
            : []
        }
        circles={center ? [{ id: "lock", center, radiusM, color: colors.primary }] : []}
        pins={
          destination
            ? [{ id: "destination", position: destination, label: destination.name, symbol }]
            : []
        }
        ownPosition={position}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { flexGrow: 1, minHeight: 210, overflow: "hidden", borderRadius: RADIUS.card },
});

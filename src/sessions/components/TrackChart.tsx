import { getDistance } from "geolib";
import { type Ref, useEffect, useImperativeHandle, useRef, useState } from "react";
import { StyleSheet, View } from "react-native";

import { useHomeArea } from "@/account/accountState";
import { getPosition } from "@/catches/areas";
import { useCatchPins } from "@/catches/hooks/useCatchPins";
import { useLiveQuery } from "@/database/useLiveQuery";
import { useCurrentFix } from "@/location/useLocationFeed";
import type { Position } from "@/map/camera";
import { Chart, type ChartHandle } from "@/map/components/Chart";
import { ChartPinSymbol } from "@/map/components/ChartPinSymbol";
import type { Recording } from "@/sessions/queries";
import { selectTrack } from "@/sync/tracks";
import { useColors } from "@/theme/theme";

const INITIAL_ZOOM = 14;
/** The chart is centred again after a move of this distance, so that a pan is not undone at once. */
const FOLLOW_DISTANCE_M = 200;

export interface TrackChartHandle {
  recenter(): void;
}

interface Props extends Recording {
  ref: Ref<TrackChartHandle>;
  insets: { top: number; bottom: number };
}

export function TrackChart({ session, catches, insets, ref }: Props) {
  const colors = useColors();
  const homeArea = useHomeArea();
  const fix = useCurrentFix();
  const catchPins = useCatchPins(catches);
  const { data: track = [] } = useLiveQuery(selectTrack, session.id);
  const position: Position = fix ?? track.at(-1) ?? getPosition(session) ?? homeArea;
  const spotPosition = session.spotId ? getPosition(session) : null;
  const symbol = <ChartPinSymbol icon="flag" color={colors.primary} />;
  const spotPins = spotPosition
    ? [{ id: "spot", position: spotPosition, label: session.spotName, symbol }]
    : [];
  const [initialCenter] = useState(position);
  const chartRef = useRef<ChartHandle>(null);
  const centerRef = useRef(position);

  useImperativeHandle(ref, () => ({ recenter: () => chartRef.current?.moveTo(position) }));

  useEffect(() => {
    if (!chartRef.current || getDistance(centerRef.current, position) < FOLLOW_DISTANCE_M) return;
    centerRef.current = position;
    chartRef.current.moveTo(position);
  }, [position]);

  // A card that grows must not cover the position.
  useEffect(() => chartRef.current?.moveTo(centerRef.current), [insets.top, insets.bottom]);

  return (
    <View style={StyleSheet.absoluteFill}>
      <Chart
        ref={chartRef}
        view={{ center: initialCenter, zoom: INITIAL_ZOOM }}
        insets={insets}
        lines={track.length > 1 ? [{ id: "track", positions: track, color: colors.track }] : []}
        pins={[...spotPins, ...catchPins]}
        ownPosition={fix}
      />
    </View>
  );
}

import { millisecondsInHour } from "date-fns/constants";
import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";

import { getServices } from "@/services/services";
import { FLOATING_SHADOW, RADIUS, SPACING } from "@/theme/metrics";
import { createThemedStyles } from "@/theme/theme";
import type { CurveGeometry, TimeRange } from "@/tides/curveGeometry";
import { Text } from "@/ui/Text";

interface Props {
  geometry: CurveGeometry;
  extremeTimes: number[];
  /** The two lines of the read-out. */
  describeTime: (time: number) => [string, string];
  onReadoutVisibilityChange: (isVisible: boolean) => void;
  onRangeSelect?: (range: TimeRange) => void;
}

const STEP_MS = 10 * 60_000;
const READOUT_TIMEOUT_MS = 4000;
const READOUT_WIDTH = 232;
const DOT_SIZE = 16;

/** Covers the curve. It holds the dragged time, so that a drag does not redraw the curve. */
export function TideCurveScrubber(props: Props) {
  const { geometry, extremeTimes, describeTime, onReadoutVisibilityChange, onRangeSelect } = props;
  const { t } = useTranslation("forecast");
  const styles = useStyles();
  const [time, setTime] = useState<number | null>(null);
  const [isDragging, setIsDragging] = useState(false);
  // A screen reader's position does not time out with the visible read-out.
  const [spokenHour, setSpokenHour] = useState(0);
  const { range, getX, getY, getHeight, width } = geometry;
  const isReadoutVisible = time !== null;

  useEffect(() => {
    onReadoutVisibilityChange(isReadoutVisible);
  }, [isReadoutVisible, onReadoutVisibilityChange]);

  useEffect(() => {
    if (time === null || isDragging) return;
    const timer = setTimeout(() => setTime(null), READOUT_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [time, isDragging]);

  const getTimeAt = (x: number) => Math.round(getX.invert(x) / STEP_MS) * STEP_MS;

  function continueDrag(x: number, lastX: number, anchorX: number) {
    const [nextTime, lastTime, anchorTime] = [x, lastX, anchorX].map(getTimeAt);
    setTime(nextTime);
    if (extremeTimes.some((extreme) => extreme > lastTime !== extreme > nextTime)) {
      getServices().haptics.play("selection");
    }
    if (nextTime !== lastTime && nextTime !== anchorTime) {
      onRangeSelect?.({
        start: Math.min(anchorTime, nextTime),
        end: Math.max(anchorTime, nextTime),
      });
    }
  }

  const pan = Gesture.Pan()
    .withTestId("tide-curve-pan")
    .runOnJS(true)
    .activeOffsetX([-6, 6])
    .failOffsetY([-14, 14])
    .onStart(() => setIsDragging(true))
    .onChange(({ x, changeX, translationX }) => continueDrag(x, x - changeX, x - translationX))
    .onFinalize(() => setIsDragging(false));
  const tap = Gesture.Tap()
    .runOnJS(true)
    .onEnd(({ x }) => setTime(getTimeAt(x)));

  const lastHour = Math.floor((range.end - range.start) / millisecondsInHour);

  return (
    <GestureDetector gesture={Gesture.Race(pan, tap)}>
      <View
        accessible
        role="slider"
        aria-label={t("curve.label")}
        aria-valuetext={describeTime(range.start + spokenHour * millisecondsInHour).join(", ")}
        accessibilityActions={[{ name: "increment" }, { name: "decrement" }]}
        onAccessibilityAction={({ nativeEvent }) => {
          const step = nativeEvent.actionName === "increment" ? 1 : -1;
          setSpokenHour(Math.min(Math.max(spokenHour + step, 0), lastHour));
        }}
        style={StyleSheet.absoluteFill}
      >
        {isReadoutVisible && (
          <View testID="tide-curve-readout" style={styles.overlay}>
            <View style={[styles.rule, { left: getX(time) - 1 }]} />
            <View style={[styles.dot, { left: getX(time), top: getY(getHeight(time)) }]} />
            <View
              style={[
                styles.readout,
                { left: (getX(time) / width) * (width - READOUT_WIDTH - 16) + 8 },
              ]}
            >
              {describeTime(time).map((text, index) => (
                <Text
                  key={index}
                  variant={index === 0 ? "secondaryStrong" : "caption"}
                  numberOfLines={1}
                  maxFontSizeMultiplier={1.1}
                >
                  {text}
                </Text>
              ))}
            </View>
          </View>
        )}
      </View>
    </GestureDetector>
  );
}

const useStyles = createThemedStyles((colors) => ({
  overlay: { flex: 1, pointerEvents: "none" },
  rule: { position: "absolute", top: 0, bottom: 0, width: 2, backgroundColor: colors.waveLight },
  dot: {
    position: "absolute",
    width: DOT_SIZE,
    height: DOT_SIZE,
    margin: -DOT_SIZE / 2,
    borderRadius: RADIUS.pill,
    borderWidth: 3,
    borderColor: colors.card,
    backgroundColor: colors.primary,
  },
  readout: {
    position: "absolute",
    top: 0,
    alignItems: "center",
    width: READOUT_WIDTH,
    padding: SPACING.xs,
    borderRadius: RADIUS.inset,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
    boxShadow: FLOATING_SHADOW,
  },
}));

import { range } from "d3-array";
import { type ReactNode, useEffect, useRef } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";
import Svg, { Circle, Line, Path } from "react-native-svg";

import { unwrapAngle } from "@/guidance/course";
import { useColors } from "@/theme/theme";
import { Icon } from "@/ui/Icon";
import { Text } from "@/ui/Text";

const VIEW_BOX = "-100 -100 200 200";
const CARDINAL_POINTS = ["N", "E", "S", "W"] as const;
const TURN_DURATION_MS = 250;

/** Turns `children` to `angleDeg` the short way round. */
function RotatingLayer({ angleDeg, children }: { angleDeg: number; children: ReactNode }) {
  const targetRef = useRef(angleDeg);
  const rotation = useSharedValue(angleDeg);
  const style = useAnimatedStyle(() => ({ transform: [{ rotate: `${rotation.get()}deg` }] }));

  useEffect(() => {
    targetRef.current = unwrapAngle(targetRef.current, angleDeg);
    rotation.set(withTiming(targetRef.current, { duration: TURN_DURATION_MS }));
  }, [angleDeg, rotation]);

  return <Animated.View style={[StyleSheet.absoluteFill, style]}>{children}</Animated.View>;
}

function CompassCard() {
  const { t } = useTranslation();
  const colors = useColors();
  return (
    <>
      <Svg viewBox={VIEW_BOX} width="100%" height="100%">
        <Circle r={100} fill={colors.card} />
        {range(0, 360, 5).map((angleDeg) => (
          <Line
            key={angleDeg}
            y1={-95}
            y2={angleDeg % 30 === 0 ? -84 : -90}
            stroke={angleDeg % 30 === 0 ? colors.text : colors.textMuted}
            strokeWidth={angleDeg % 30 === 0 ? 1.8 : 0.7}
            transform={`rotate(${angleDeg})`}
          />
        ))}
      </Svg>
      {CARDINAL_POINTS.map((point, index) => (
        <View key={point} style={[styles.point, { transform: [{ rotate: `${index * 90}deg` }] }]}>
          <Text
            variant="strong"
            color={index === 0 ? "text" : "textMuted"}
            allowFontScaling={false}
          >
            {t(`compassPoints.${point}`)}
          </Text>
        </View>
      ))}
    </>
  );
}

interface Props {
  size: number;
  /** The direction that is up. */
  headingDeg: number;
  /** Null while the position is unknown. */
  bearingDeg: number | null;
  hasArrived: boolean;
}

export function CompassDial({ size, headingDeg, bearingDeg, hasArrived }: Props) {
  const { t } = useTranslation("guidance");
  const colors = useColors();
  return (
    <View
      accessible
      role="img"
      aria-label={t("compass")}
      style={[styles.dial, { width: size, height: size }]}
    >
      <RotatingLayer angleDeg={-headingDeg}>
        <CompassCard />
      </RotatingLayer>
      {bearingDeg !== null && !hasArrived ? (
        <RotatingLayer angleDeg={bearingDeg - headingDeg}>
          <Svg viewBox={VIEW_BOX} width="100%" height="100%">
            <Path d="M0-54 30 38 0 20-30 38z" fill={colors.primary} />
          </Svg>
        </RotatingLayer>
      ) : (
        <View>
          <Icon
            name={hasArrived ? "map-marker-check" : "crosshairs-question"}
            size={size * 0.32}
            color={hasArrived ? "primary" : "textMuted"}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  dial: { alignItems: "center", justifyContent: "center", overflow: "hidden" },
  point: { position: "absolute", inset: "9%", alignItems: "center" },
});

import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { CompassDial } from "@/guidance/components/CompassDial";
import type { Course } from "@/guidance/course";
import { useHeading } from "@/guidance/hooks/useHeading";
import type { LocationFix } from "@/services/location";
import { Text } from "@/ui/Text";

const MAX_DIAL_SIZE = 340;

/** The largest dial that fits its parent. */
export function CompassView({ fix, course }: { fix: LocationFix | null; course: Course | null }) {
  const { t } = useTranslation("guidance");
  const { headingDeg, limitation } = useHeading(fix);
  const [size, setSize] = useState(0);
  return (
    <>
      <View
        style={styles.area}
        onLayout={({ nativeEvent: { layout } }) =>
          setSize(Math.min(layout.width, layout.height, MAX_DIAL_SIZE))
        }
      >
        {size > 0 && (
          <View style={styles.dial}>
            <CompassDial
              size={size}
              headingDeg={headingDeg}
              bearingDeg={course?.bearingDeg ?? null}
              hasArrived={!!course?.hasArrived}
            />
          </View>
        )}
      </View>
      {limitation && (
        <Text role="status" variant="secondary" color="textMuted" align="center">
          {t(`heading.${limitation}`)}
        </Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  area: { flexGrow: 1, alignItems: "center", justifyContent: "center", minHeight: 210 },
  // Out of the flow, so that the dial does not keep its area from shrinking.
  dial: { position: "absolute" },
});

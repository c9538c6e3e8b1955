import { millisecondsInMinute } from "date-fns/constants";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import type { TravelMode } from "@/api/generated";
import { type Course, formatThreeFigureBearing } from "@/guidance/course";
import { formatDurationReading } from "@/sessions/durationReading";
import { SPACING } from "@/theme/metrics";
import { Card } from "@/ui/Card";
import { Reading } from "@/ui/Reading";
import { Text } from "@/ui/Text";
import { UNKNOWN_VALUE, useUnitFormatter } from "@/units/unitFormatter";

const UNKNOWN_READING = { value: UNKNOWN_VALUE, unit: "" };

export function CourseReadings({ course, mode }: { course: Course | null; mode: TravelMode }) {
  const { t } = useTranslation("guidance");
  const { formatDistance, formatQuantity } = useUnitFormatter({ isNautical: mode === "boat" });
  const remaining = course?.hasArrived ? null : course;
  const distance = course ? formatDistance(course.distanceM / 1000) : UNKNOWN_READING;
  const duration = remaining
    ? formatDurationReading(Math.max(remaining.remainingMs, millisecondsInMinute))
    : UNKNOWN_READING;
  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <Reading
          label={t("readings.steer")}
          value={remaining ? formatThreeFigureBearing(remaining.bearingDeg) : UNKNOWN_VALUE}
        />
        <Reading label={t("readings.distance")} value={distance.value} unit={distance.unit} />
        <Reading label={t("readings.arrival")} {...duration} />
      </View>
      {!!remaining?.assumedSpeedKn && (
        <Text variant="caption" color="textMuted" align="right">
          {t("readings.assumedSpeed", {
            speed: formatQuantity("speed", remaining.assumedSpeedKn).text,
          })}
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingVertical: SPACING.md },
  row: { flexDirection: "row", justifyContent: "space-between", gap: SPACING.md },
});

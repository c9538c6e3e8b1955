import { millisecondsInHour } from "date-fns/constants";
import { Fragment, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import type { ConditionHour } from "@/api/generated";
import { HourDetails } from "@/forecast/components/HourDetails";
import { HourRow, HourRowHeader } from "@/forecast/components/HourRow";
import { Button } from "@/ui/Button";
import { Card } from "@/ui/Card";
import { Divider } from "@/ui/Divider";

interface Props {
  hours: ConditionHour[];
  /** The hour that starts expanded is the first one at or after this instant. */
  bestStart: string | null;
  isStale: boolean;
  currentTime: number;
}

export function HourTable({ hours, bestStart, isStale, currentTime }: Props) {
  const { t } = useTranslation("forecast");
  const [isWholeDayShown, setIsWholeDayShown] = useState(false);
  // The table starts at the first hour that is neither past nor before dawn.
  const firstIndex = hours.findIndex(
    ({ time, isEligible }) => isEligible && Date.parse(time) + millisecondsInHour > currentTime,
  );
  const laterHours = hours.slice(Math.max(firstIndex, 0));
  const [expandedTime, setExpandedTime] = useState(
    laterHours.find(({ time }) => bestStart && time >= bestStart)?.time,
  );
  const visibleHours = isWholeDayShown ? hours : laterHours;
  return (
    <Card testID="hour-table" style={styles.card}>
      <HourRowHeader />
      {visibleHours.length < hours.length && (
        <>
          <Divider />
          <Button
            variant="text"
            size="small"
            label={t("day.earlierHours")}
            onPress={() => setIsWholeDayShown(true)}
          />
        </>
      )}
      {visibleHours.map((hour) => {
        const isExpanded = hour.time === expandedTime;
        return (
          <Fragment key={hour.time}>
            <Divider />
            <HourRow
              hour={hour}
              isStale={isStale}
              isExpanded={isExpanded}
              onPress={() => setExpandedTime(isExpanded ? undefined : hour.time)}
            />
            {isExpanded && <HourDetails hour={hour} />}
          </Fragment>
        );
      })}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingVertical: 0 },
});

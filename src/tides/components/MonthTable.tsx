import { FlashList, type FlashListRef } from "@shopify/flash-list";
import { useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import type { TideTable } from "@/api/generated";
import { useCurrentTime } from "@/state/useCurrentTime";
import { RADIUS, SPACING } from "@/theme/metrics";
import { createThemedStyles } from "@/theme/theme";
import { DayDetails } from "@/tides/components/DayDetails";
import { DayRow } from "@/tides/components/DayRow";
import { MonthOverview } from "@/tides/components/MonthOverview";
import { MonthSwitcher } from "@/tides/components/MonthSwitcher";
import { StationSummary } from "@/tides/components/StationSummary";
import {
  type DaySummary,
  getMonth,
  isTideNegligible,
  listMonths,
  summarizeMonth,
} from "@/tides/months";
import { findDayAt } from "@/tides/tableLookup";
import { Card } from "@/ui/Card";
import { Text } from "@/ui/Text";

interface Props {
  areaId: string;
  table: TideTable;
  /** The local date to open at. Defaults to today. */
  initialDate?: string;
}

export function MonthTable({ areaId, table, initialDate }: Props) {
  const { t } = useTranslation("tides");
  const styles = useStyles();
  const bottomInset = useSafeAreaInsets().bottom;
  const listRef = useRef<FlashListRef<DaySummary>>(null);
  const currentTime = useCurrentTime();
  const today = findDayAt(table, currentTime)?.date ?? table.days[0].date;
  const [chosenDate, setChosenDate] = useState(initialDate ?? today);
  const [isExpanded, setIsExpanded] = useState(false);

  const selectedDate = table.days.some(({ date }) => date === chosenDate) ? chosenDate : today;
  const month = getMonth(selectedDate);
  const summaries = summarizeMonth(table, month);
  const findIndex = (date: string) => summaries.findIndex(({ day }) => day.date === date);
  const note = table.station
    ? (table.station.isApproximate && t("station.approximate")) ||
      (isTideNegligible(table) && t("table.negligible"))
    : t("station.noneMessage");

  function selectDate(date: string, shouldExpand: boolean) {
    setChosenDate(date);
    setIsExpanded(shouldExpand);
  }

  function scrollToDate(date: string, shouldExpand = false) {
    selectDate(date, shouldExpand);
    void listRef.current?.scrollToIndex({ index: findIndex(date), animated: true });
  }

  return (
    <>
      <Card style={styles.overview}>
        <MonthSwitcher
          months={listMonths(table)}
          month={month}
          onChange={(next) => selectDate(next === getMonth(today) ? today : `${next}-01`, false)}
        />
        {table.station && !isTideNegligible(table) && (
          <MonthOverview
            summaries={summaries}
            selectedDate={selectedDate}
            onSelect={scrollToDate}
          />
        )}
        {!!note && (
          <Text variant="caption" color="textMuted">
            {note}
          </Text>
        )}
      </Card>
      <FlashList
        key={month}
        ref={listRef}
        data={summaries}
        initialScrollIndex={findIndex(selectedDate)}
        keyExtractor={({ day }) => day.date}
        contentContainerStyle={{
          paddingHorizontal: SPACING.lg,
          paddingBottom: SPACING.lg + bottomInset,
        }}
        ListFooterComponent={<StationSummary areaId={areaId} />}
        renderItem={({ item: summary }) => {
          const { day } = summary;
          const isDayExpanded = isExpanded && day.date === selectedDate;
          return (
            <View style={[styles.day, day.date === selectedDate && styles.selectedDay]}>
              <DayRow
                table={table}
                summary={summary}
                isToday={day.date === today}
                isExpanded={isDayExpanded}
                onPress={() =>
                  isDayExpanded ? setIsExpanded(false) : scrollToDate(day.date, true)
                }
              />
              {isDayExpanded && (
                <DayDetails areaId={areaId} table={table} day={day} currentTime={currentTime} />
              )}
            </View>
          );
        }}
      />
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  overview: {
    marginHorizontal: SPACING.lg,
    marginBottom: SPACING.md,
    paddingTop: SPACING.xs,
    paddingBottom: SPACING.sm,
  },
  day: {
    marginBottom: SPACING.sm,
    borderRadius: RADIUS.card,
    borderWidth: 2,
    borderColor: colors.card,
    backgroundColor: colors.card,
    overflow: "hidden",
  },
  selectedDay: { borderColor: colors.primary },
}));

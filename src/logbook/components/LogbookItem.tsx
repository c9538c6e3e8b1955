import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { CatchRow } from "@/catches/components/CatchRow";
import { capitalizeText, useTimeFormatter } from "@/i18n/timeFormatter";
import { TripCard } from "@/logbook/components/TripCard";
import type { ListItem } from "@/logbook/listItems";
import { SPACING } from "@/theme/metrics";
import { Card } from "@/ui/Card";
import { Text } from "@/ui/Text";

export function LogbookItem({ item }: { item: ListItem }) {
  const { t } = useTranslation("logbook");
  const { formatDate } = useTimeFormatter();
  if (item.kind === "section" || item.kind === "month") {
    return (
      <Text role="heading" variant="section" style={styles.heading}>
        {item.kind === "section"
          ? t(`sections.${item.name}`)
          : capitalizeText(formatDate(item.firstDate, "monthYear"))}
      </Text>
    );
  }
  return (
    <View style={styles.item}>
      {item.kind === "trip" ? (
        <TripCard trip={item.trip} />
      ) : (
        <Card style={styles.catchCard}>
          <CatchRow entry={item.entry} hasDate />
        </Card>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { paddingTop: SPACING.xs, paddingBottom: SPACING.sm },
  item: { paddingBottom: SPACING.md },
  catchCard: { paddingVertical: SPACING.xs, paddingRight: SPACING.sm },
});

import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { Regulation } from "@/api/generated";
import { listSeasonMonths } from "@/coach/season";
import { capitalizeText, useTimeFormatter } from "@/i18n/timeFormatter";
import type { Species } from "@/species/catalogue";
import { SPACING } from "@/theme/metrics";
import { createThemedStyles } from "@/theme/theme";
import { Card } from "@/ui/Card";
import { Icon } from "@/ui/Icon";
import { Text } from "@/ui/Text";

interface Props {
  species: Species;
  regionCode: string;
  rules: Regulation[];
  localDate: string;
}

export function SeasonChart({ species, regionCode, rules, localDate }: Props) {
  const { t } = useTranslation("coach");
  const styles = useStyles();
  const { formatDate } = useTimeFormatter();
  const months = listSeasonMonths(species, regionCode, rules, localDate);
  const getName = (date: string) => capitalizeText(formatDate(date, "month"));

  return (
    <Card testID="season-chart">
      <Text role="heading" variant="strong">
        {t("season.title")}
      </Text>
      <View style={styles.months}>
        {months.map(({ firstDate, isInSeason, hasClosure, isCurrent }) => (
          <View
            accessible
            key={firstDate}
            role="img"
            aria-label={[
              getName(firstDate),
              isInSeason && t("season.best"),
              hasClosure && t("season.closed"),
            ]
              .filter(Boolean)
              .join(", ")}
            style={styles.month}
          >
            {hasClosure && <Icon name="cancel" size={16} color="warning" />}
            <View style={[styles.bar, isInSeason && styles.seasonBar]} />
            <Text
              variant={isCurrent ? "label" : "caption"}
              color={isCurrent ? "primary" : "textMuted"}
              align="center"
              style={[styles.initial, isCurrent && styles.currentInitial]}
            >
              {getName(firstDate)[0]}
            </Text>
          </View>
        ))}
      </View>
      <View style={styles.legend}>
        <View style={styles.legendItem}>
          <Icon name="square-rounded" size={16} color="primary" />
          <Text variant="caption" color="textMuted">
            {t(months.some((month) => month.isInSeason) ? "season.best" : "guide.outOfRange")}
          </Text>
        </View>
        {months.some((month) => month.hasClosure) && (
          <View style={styles.legendItem}>
            <Icon name="cancel" size={16} color="warning" />
            <Text variant="caption" color="textMuted">
              {t("season.closed")}
            </Text>
          </View>
        )}
      </View>
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  months: { flexDirection: "row", alignItems: "flex-end", gap: SPACING.xs },
  month: { flex: 1, alignItems: "center", gap: SPACING.xs },
  bar: { alignSelf: "stretch", height: 12, borderRadius: 6, backgroundColor: colors.border },
  seasonBar: { height: 44, backgroundColor: colors.primary },
  initial: { alignSelf: "stretch", borderRadius: 6 },
  currentInitial: { backgroundColor: colors.primaryContainer },
  legend: { flexDirection: "row", flexWrap: "wrap", columnGap: SPACING.lg },
  legendItem: { flexDirection: "row", alignItems: "center", gap: SPACING.xs },
}));

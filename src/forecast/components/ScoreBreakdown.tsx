import { View } from "react-native";

import type { ConditionHour } from "@/api/generated";
import { useFormatters } from "@/forecast/hooks/useFormatters";
import { RADIUS, SPACING } from "@/theme/metrics";
import { createThemedStyles } from "@/theme/theme";
import { Text } from "@/ui/Text";

const TERM_LABEL_KEYS = {
  tideStage: "fields.tide",
  coefficient: "fields.coefficient",
  light: "fields.light",
  pressure: "fields.pressure",
  solunar: "fields.solunar",
  wind: "fields.wind",
  swell: "fields.swell",
} as const;
const TERMS = Object.keys(TERM_LABEL_KEYS) as (keyof typeof TERM_LABEL_KEYS)[];
const MIN_FULL_BAR_POINTS = 35;

export function ScoreBreakdown({ hour }: { hour: ConditionHour }) {
  const { t, units } = useFormatters();
  const styles = useStyles();
  const { breakdown, scoreLimit, scoreLimitCause } = hour;
  const fullBarPoints = Math.max(MIN_FULL_BAR_POINTS, ...Object.values(breakdown).map(Math.abs));
  return (
    <View style={styles.breakdown}>
      <Text variant="label" color="textMuted">
        {t("breakdown.title", { score: hour.score })}
      </Text>
      {TERMS.filter((term) => breakdown[term] !== 0).map((term) => {
        const points = breakdown[term];
        const width = `${(100 * Math.abs(points)) / fullBarPoints}%` as const;
        return (
          <View key={term} accessible style={styles.term}>
            <View style={styles.row}>
              <Text variant="secondary">{t(TERM_LABEL_KEYS[term])}</Text>
              <Text variant="secondaryStrong">
                {(points < 0 ? "−" : "+") + units.formatNumber(Math.abs(points), 1)}
              </Text>
            </View>
            <View style={styles.track}>
              <View style={[styles.bar, points < 0 && styles.penaltyBar, { width }]} />
            </View>
          </View>
        );
      })}
      {scoreLimitCause && (
        <Text variant="secondaryStrong" color="warning">
          {t("breakdown.limit", { limit: scoreLimit, cause: t(`limits.${scoreLimitCause}`) })}
        </Text>
      )}
      {!hour.isEligible && (
        <Text variant="caption" color="textMuted">
          {t("breakdown.dark")}
        </Text>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  breakdown: { gap: SPACING.sm },
  term: { gap: 2 },
  row: { flexDirection: "row", justifyContent: "space-between", gap: SPACING.sm },
  track: { borderRadius: RADIUS.pill, backgroundColor: colors.border },
  bar: { height: 6, borderRadius: RADIUS.pill, backgroundColor: colors.primary },
  penaltyBar: { backgroundColor: colors.danger },
}));

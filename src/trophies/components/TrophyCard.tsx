import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { Trophy, TrophyKind, TrophyProgress } from "@/api/generated";
import { getDeviceUtcOffsetMinutes, getLocalDate } from "@/i18n/localTime";
import { useTimeFormatter } from "@/i18n/timeFormatter";
import { useCatalogueNames } from "@/species/hooks/useCatalogueNames";
import { RADIUS, SPACING } from "@/theme/metrics";
import { createThemedStyles } from "@/theme/theme";
import { TrophyBadge } from "@/trophies/components/TrophyBadge";
import { Card } from "@/ui/Card";
import { Text } from "@/ui/Text";
import { useUnitFormatter } from "@/units/unitFormatter";

function ProgressBar({ kind, progress }: { kind: TrophyKind; progress: TrophyProgress }) {
  const { t } = useTranslation("trophies");
  const styles = useStyles();
  const { getSpeciesName } = useCatalogueNames();
  const { formatQuantity } = useUnitFormatter();
  const { current, target, species } = progress;
  const percentage = Math.min(Math.floor((100 * current) / target), 100);

  function describeProgress(): string {
    if (kind !== "bigFish") return t("progress", { current, target });
    if (!species) return t("weighAFish");
    return t("weightProgress", {
      species: getSpeciesName(species),
      current: formatQuantity("weight", current).text,
      target: formatQuantity("weight", target).text,
    });
  }

  return (
    <>
      <View
        role="progressbar"
        aria-label={t(`kinds.${kind}.name`)}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percentage}
        style={styles.track}
      >
        <View style={[styles.fill, { width: `${percentage}%` }]} />
      </View>
      <Text variant="label" color="textMuted">
        {describeProgress()}
      </Text>
    </>
  );
}

export function TrophyCard({ trophy: { kind, earnedAt, progress } }: { trophy: Trophy }) {
  const { t } = useTranslation("trophies");
  const styles = useStyles();
  const { formatDate } = useTimeFormatter();
  const localDate = earnedAt && getLocalDate(earnedAt, getDeviceUtcOffsetMinutes(earnedAt));
  return (
    <Card testID={`trophy-${kind}`} style={styles.card}>
      <TrophyBadge kind={kind} isEarned={!!earnedAt} size={92} />
      <View style={styles.details}>
        <Text role="heading" variant="section">
          {t(`kinds.${kind}.name`)}
        </Text>
        <Text variant="secondary" color="textMuted">
          {t(`kinds.${kind}.goal`)}
        </Text>
        {progress && <ProgressBar kind={kind} progress={progress} />}
        {!!localDate && (
          <Text variant="secondaryStrong" color="primary">
            {t("earnedOn", { date: formatDate(localDate, "withYear") })}
          </Text>
        )}
      </View>
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { flexDirection: "row", alignItems: "center", gap: SPACING.lg },
  details: { flex: 1, gap: SPACING.xs },
  track: {
    height: 8,
    marginTop: SPACING.xs,
    overflow: "hidden",
    borderRadius: RADIUS.pill,
    backgroundColor: colors.border,
  },
  fill: { height: "100%", borderRadius: RADIUS.pill, backgroundColor: colors.primary },
}));

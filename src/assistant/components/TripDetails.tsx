import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { TripCard } from "@/api/generated";
import { useMethodText } from "@/assistant/hooks/useMethodText";
import { joinTexts } from "@/i18n/joinTexts";
import { useRegulationText } from "@/regulations/hooks/useRegulationText";
import { useCatalogueNames } from "@/species/hooks/useCatalogueNames";
import { formatSpotName } from "@/spots/spotName";
import { RADIUS, SPACING } from "@/theme/metrics";
import { createThemedStyles } from "@/theme/theme";
import { Icon, type IconName } from "@/ui/Icon";
import { Notice } from "@/ui/Notice";
import { Text } from "@/ui/Text";
import { useUnitFormatter } from "@/units/unitFormatter";

interface RowProps {
  icon: IconName;
  label: string;
  title: string;
  details: (string | false | null)[];
}

function DetailRow({ icon, label, title, details }: RowProps) {
  const styles = useStyles();
  return (
    <View accessible style={styles.row}>
      <View style={styles.icon}>
        <Icon name={icon} size={20} color="primary" />
      </View>
      <View style={styles.texts}>
        <Text variant="label" color="textMuted">
          {label}
        </Text>
        <Text variant="strong">{title}</Text>
        <Text variant="secondary" color="textMuted">
          {joinTexts(details)}
        </Text>
      </View>
    </View>
  );
}

export function TripDetails({ card, hasTechnique }: { card: TripCard; hasTechnique?: boolean }) {
  const { t } = useTranslation(["assistant", "common", "map"]);
  const units = useUnitFormatter();
  const { getSpeciesName } = useCatalogueNames();
  const { formatSize } = useRegulationText();
  const method = useMethodText(card.technique);
  const { limits, window } = card;
  const isProtected = limits.isClosedSeason || limits.isRetentionProhibited;
  const hasTide = card.reason.params.tideTrend !== "negligible";

  return (
    <>
      <DetailRow
        icon="map-marker"
        label={t("card.spot")}
        title={formatSpotName(card.spot, units)}
        details={[
          t(`map:shelter.${card.shelter ?? "unknown"}`),
          hasTide && window.tideStage && t(`common:tideStages.${window.tideStage}`),
          !card.spot.nameParts && units.formatDistance(card.distanceKm).text,
          card.spot.isUnverified && t("card.unverified"),
        ]}
      />
      <DetailRow
        icon="fish"
        label={t("card.species")}
        title={getSpeciesName(card.species)}
        details={[
          t(card.isInSeason ? "card.inSeason" : "card.outOfSeason"),
          !isProtected &&
            limits.minSizeCm !== null &&
            t("card.minimumSize", { size: formatSize(limits.minSizeCm, "minSizeCm").text }),
        ]}
      />
      {isProtected && (
        <Notice
          tone="warning"
          message={t(limits.isRetentionProhibited ? "card.noRetention" : "card.closedSeason")}
        />
      )}
      {hasTechnique && (
        <DetailRow
          icon="hook"
          label={t("card.technique")}
          title={`${method.bait} · ${method.technique}`}
          details={[`${method.rig}. ${method.hook}. ${method.retrieve}.`]}
        />
      )}
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    flexDirection: "row",
    alignItems: "flex-start",
    gap: SPACING.md,
    paddingTop: SPACING.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  icon: { padding: 10, borderRadius: RADIUS.pill, backgroundColor: colors.primaryContainer },
  texts: { flex: 1 },
}));

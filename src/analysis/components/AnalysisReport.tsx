import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { analyseTrips, type AnalysisFilter } from "@/analysis/analyseTrips";
import { BreakdownCard } from "@/analysis/components/BreakdownCard";
import { FilterModal } from "@/analysis/components/FilterModal";
import { PatternCard } from "@/analysis/components/PatternCard";
import { useAnalysisText } from "@/analysis/hooks/useAnalysisText";
import type { AnalysedTrip } from "@/analysis/queries";
import { joinTexts } from "@/i18n/joinTexts";
import { useCatalogueNames } from "@/species/hooks/useCatalogueNames";
import { SPACING } from "@/theme/metrics";
import { Chip } from "@/ui/Chip";
import { IconButton } from "@/ui/IconButton";
import { Screen } from "@/ui/Screen";
import { Text } from "@/ui/Text";

export function AnalysisReport({ trips }: { trips: AnalysedTrip[] }) {
  const { t } = useTranslation("analysis");
  const { formatHours } = useAnalysisText();
  const { getSpeciesName } = useCatalogueNames();
  const [filter, setFilter] = useState<AnalysisFilter>({});
  const [isFilterOpen, setIsFilterOpen] = useState(false);
  const analysis = analyseTrips(trips, filter);
  const totals = [
    t("tripCount", { count: analysis.tripCount }),
    formatHours(analysis.fishingMs),
    t("fishCount", { count: analysis.fishCount }),
  ];

  const renderFilterChip = (name: keyof AnalysisFilter, label: string) => (
    <Chip
      isSelected
      label={label}
      aria-label={t("filter.remove", { name: label })}
      trailingIcon="close"
      onPress={() => setFilter({ ...filter, [name]: undefined })}
    />
  );

  return (
    <Screen
      title={t("title")}
      subtitle={joinTexts(totals)}
      actions={
        <IconButton
          icon="filter-variant"
          label={t("filter.title")}
          onPress={() => setIsFilterOpen(true)}
        />
      }
    >
      {!!(filter.species ?? filter.spotName) && (
        <View style={styles.chips}>
          {!!filter.species && renderFilterChip("species", getSpeciesName(filter.species))}
          {!!filter.spotName && renderFilterChip("spotName", filter.spotName)}
        </View>
      )}
      <PatternCard pattern={analysis.pattern} />
      {analysis.breakdowns.map((breakdown) => (
        <BreakdownCard
          key={breakdown.dimension}
          breakdown={breakdown}
          hasSampleWeather={analysis.hasSampleWeather}
        />
      ))}
      <Text variant="caption" color="textMuted" style={styles.method}>
        {t("method")}
      </Text>
      {isFilterOpen && (
        <FilterModal
          trips={trips}
          filter={filter}
          onChange={setFilter}
          onClose={() => setIsFilterOpen(false)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.sm },
  method: { paddingHorizontal: SPACING.lg },
});

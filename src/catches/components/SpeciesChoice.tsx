import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import type { SpeciesSuggestions } from "@/catches/hooks/useSpeciesSuggestions";
import { SpeciesPicker } from "@/species/components/SpeciesPicker";
import { useCatalogueNames } from "@/species/hooks/useCatalogueNames";
import { SIZE, SPACING } from "@/theme/metrics";
import { Chip } from "@/ui/Chip";
import { IconButton } from "@/ui/IconButton";
import { ModalScreen } from "@/ui/ModalScreen";
import { Skeleton } from "@/ui/Skeleton";
import { Text } from "@/ui/Text";

interface Props {
  prompt: string;
  selectedId: string | null;
  suggestions: SpeciesSuggestions;
  onSelect: (speciesId: string) => void;
}

export function SpeciesChoice({ prompt, selectedId, suggestions, onSelect }: Props) {
  const { t } = useTranslation(["catches", "identification"]);
  const { getSpeciesName } = useCatalogueNames();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const { shortlist, isIdentifying } = suggestions;
  return (
    <View style={styles.container}>
      <View style={styles.heading}>
        <View style={styles.titles}>
          <Text variant="secondary" color="textMuted">
            {selectedId ? prompt : t("fields.species")}
          </Text>
          <Text role="heading" variant="title">
            {selectedId ? getSpeciesName(selectedId) : t("species.choose")}
          </Text>
        </View>
        <IconButton
          icon="magnify"
          label={t("species.search")}
          onPress={() => setIsPickerOpen(true)}
        />
      </View>
      <Text aria-live="polite" variant="label" color="textMuted">
        {isIdentifying
          ? t("identification:identifying")
          : t(`identification:sources.${shortlist?.source ?? "placeAndSeason"}`)}
      </Text>
      {shortlist ? (
        <View style={styles.chips}>
          {shortlist.speciesIds.map((id) => (
            <Chip
              key={id}
              label={getSpeciesName(id)}
              icon={id === selectedId ? "check" : undefined}
              isSelected={id === selectedId}
              onPress={() => onSelect(id)}
            />
          ))}
        </View>
      ) : (
        // Two rows, so that no chip appears where the angler was about to tap a field.
        <Skeleton heights={[SIZE.touchTarget, SIZE.touchTarget]} />
      )}
      {isPickerOpen && (
        <ModalScreen
          title={t("fields.species")}
          isScrollable={false}
          onClose={() => setIsPickerOpen(false)}
        >
          <SpeciesPicker
            {...suggestions.rankingContext}
            selectedId={selectedId}
            onSelect={(id) => {
              onSelect(id);
              setIsPickerOpen(false);
            }}
          />
        </ModalScreen>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.sm },
  heading: { flexDirection: "row", alignItems: "flex-end", gap: SPACING.sm },
  titles: { flex: 1 },
  chips: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.sm },
});

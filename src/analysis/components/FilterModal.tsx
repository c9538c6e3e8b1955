import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import type { AnalysisFilter } from "@/analysis/analyseTrips";
import type { AnalysedTrip } from "@/analysis/queries";
import { useCatalogueNames } from "@/species/hooks/useCatalogueNames";
import { SPACING } from "@/theme/metrics";
import { Button } from "@/ui/Button";
import { Chip } from "@/ui/Chip";
import { ModalScreen } from "@/ui/ModalScreen";
import { Text } from "@/ui/Text";

interface Props {
  trips: AnalysedTrip[];
  filter: AnalysisFilter;
  onChange: (filter: AnalysisFilter) => void;
  onClose: () => void;
}

export function FilterModal({ trips, filter, onChange, onClose }: Props) {
  const { t, i18n } = useTranslation(["analysis", "common"]);
  const { getSpeciesName } = useCatalogueNames();

  function renderOptions(name: keyof AnalysisFilter, values: (string | null)[]) {
    const options = [...new Set(values)]
      .flatMap((value) => value || [])
      .map((value) => ({ value, label: name === "species" ? getSpeciesName(value) : value }))
      .sort((first, second) => first.label.localeCompare(second.label, i18n.language));
    return (
      <>
        <Text role="heading" variant="section">
          {t(`filter.${name}`)}
        </Text>
        <View style={styles.chips}>
          {[{ value: undefined, label: t(`filter.all.${name}`) }, ...options].map((option) => (
            <Chip
              key={option.value ?? ""}
              label={option.label}
              icon={option.value === filter[name] ? "check" : undefined}
              isSelected={option.value === filter[name]}
              onPress={() => onChange({ ...filter, [name]: option.value })}
            />
          ))}
        </View>
      </>
    );
  }

  const speciesIds = trips.flatMap((trip) => trip.catches.map(({ species }) => species));
  const spotNames = trips.map(({ spotName }) => spotName);
  return (
    <ModalScreen
      title={t("filter.title")}
      footer={<Button label={t("common:actions.done")} onPress={onClose} />}
      onClose={onClose}
    >
      {renderOptions("species", speciesIds)}
      {renderOptions("spotName", spotNames)}
    </ModalScreen>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.sm, marginBottom: SPACING.md },
});

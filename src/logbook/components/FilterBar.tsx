import { useState } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet } from "react-native";

import { useLiveQuery } from "@/database/useLiveQuery";
import {
  FILTER_NAMES,
  type FilterName,
  type LogbookFilter,
  selectFilterValues,
} from "@/logbook/filters";
import type { LogbookView } from "@/logbook/listItems";
import { useCatalogueNames } from "@/species/hooks/useCatalogueNames";
import { SPACING } from "@/theme/metrics";
import { Chip } from "@/ui/Chip";
import { ModalScreen } from "@/ui/ModalScreen";
import { OptionList } from "@/ui/OptionList";

interface Props {
  view: LogbookView;
  filter: LogbookFilter;
  onViewChange: (view: LogbookView) => void;
  onFilterChange: (filter: LogbookFilter) => void;
}

interface OptionsProps {
  name: FilterName;
  value: string | undefined;
  getLabel: (name: FilterName, value: string) => string;
  onChange: (value: string | undefined) => void;
}

function FilterOptions({ name, value = "", getLabel, onChange }: OptionsProps) {
  const { t, i18n } = useTranslation("logbook");
  const { data: values = [] } = useLiveQuery(selectFilterValues, name);
  const direction = name === "year" ? -1 : 1;
  const options = values
    .map((option) => ({ value: option, label: getLabel(name, option) }))
    .sort((first, second) => direction * first.label.localeCompare(second.label, i18n.language));
  return (
    <OptionList
      options={[{ value: "", label: t(`filters.all.${name}`) }, ...options]}
      value={value}
      onChange={(option) => onChange(option || undefined)}
    />
  );
}

export function FilterBar({ view, filter, onViewChange, onFilterChange }: Props) {
  const { t } = useTranslation("logbook");
  const { getSpeciesName } = useCatalogueNames();
  const [openName, setOpenName] = useState<FilterName | null>(null);
  const getLabel = (name: FilterName, value: string) =>
    name === "species" ? getSpeciesName(value) : value;
  return (
    <>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        style={styles.bar}
        contentContainerStyle={styles.chips}
      >
        {(["trips", "catches"] as const).map((name) => (
          <Chip
            key={name}
            label={t(`views.${name}`)}
            isSelected={name === view}
            onPress={() => onViewChange(name)}
          />
        ))}
        {FILTER_NAMES.map((name) => (
          <Chip
            key={name}
            label={filter[name] ? getLabel(name, filter[name]) : t(`filters.${name}`)}
            trailingIcon="chevron-down"
            isSelected={!!filter[name]}
            onPress={() => setOpenName(name)}
          />
        ))}
      </ScrollView>
      {openName && (
        <ModalScreen title={t(`filters.${openName}`)} onClose={() => setOpenName(null)}>
          <FilterOptions
            name={openName}
            value={filter[openName]}
            getLabel={getLabel}
            onChange={(value) => {
              onFilterChange({ ...filter, [openName]: value });
              setOpenName(null);
            }}
          />
        </ModalScreen>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  bar: { marginHorizontal: -SPACING.lg },
  chips: { gap: SPACING.sm, paddingHorizontal: SPACING.lg },
});

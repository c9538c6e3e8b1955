import { useTranslation } from "react-i18next";

import type { Area } from "@/api/generated";
import { ListRow } from "@/ui/ListRow";
import { ListSection } from "@/ui/ListSection";
import { useUnitFormatter } from "@/units/unitFormatter";

interface Props {
  title?: string;
  areas: readonly Area[];
  onSelect: (area: Area) => void;
}

export function AreaList({ title, areas, onSelect }: Props) {
  const { t } = useTranslation("account");
  const { formatDistance } = useUnitFormatter();
  const countryNames: Partial<Record<string, string>> = t("countries", { returnObjects: true });
  const subdivisionNames: Partial<Record<string, string>> = t("subdivisions", {
    returnObjects: true,
  });
  function describeRegion({ name, subdivision, countryCode }: Area) {
    const subdivisionName = subdivisionNames[subdivision] ?? subdivision;
    return [subdivision !== name && subdivisionName, countryNames[countryCode]]
      .filter(Boolean)
      .join(", ");
  }
  return (
    <ListSection title={title}>
      {areas.map((area) => (
        <ListRow
          key={area.id}
          icon="map-marker-outline"
          title={area.name}
          subtitle={describeRegion(area)}
          value={area.distanceKm === null ? undefined : formatDistance(area.distanceKm).text}
          onPress={() => onSelect(area)}
        />
      ))}
    </ListSection>
  );
}

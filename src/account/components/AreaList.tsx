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
  const { formatDistance } = useUnitFormatter();
  return (
    <ListSection title={title}>
      {areas.map((area) => (
        <ListRow
          key={area.id}
          icon="map-marker-outline"
          title={area.name}
          subtitle={[area.subdivision, area.countryCode].filter(Boolean).join(", ")}
          value={area.distanceKm === null ? undefined : formatDistance(area.distanceKm).text}
          onPress={() => onSelect(area)}
        />
      ))}
    </ListSection>
  );
}

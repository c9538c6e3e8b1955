import { StyleSheet, View } from "react-native";

import { ChartPinSymbol } from "@/map/components/ChartPinSymbol";
import { useChartPalette } from "@/map/palette";
import { SHELTER_STYLES } from "@/map/shelterStyles";
import type { MapSpot, Shelter } from "@/map/spotReadings";
import type { IconName } from "@/ui/Icon";

interface Props {
  type: MapSpot["type"];
  shelter: Shelter;
  isSelected?: boolean;
}

const TYPE_ICONS: Record<Exclude<MapSpot["type"], "shore">, IconName> = {
  wreck: "sail-boat-sink",
  reef: "terrain",
  mark: "star",
};

/** A shore spot shows its shelter symbol. Other types show their own, and shelter in a badge. */
export function SpotSymbol({ type, shelter, isSelected = false }: Props) {
  const { icon: shelterIcon, color: colorName } = SHELTER_STYLES[shelter];
  const color = useChartPalette()[colorName];
  const isShore = type === "shore";
  return (
    <ChartPinSymbol
      color={color}
      icon={isShore ? shelterIcon : TYPE_ICONS[type]}
      size={(isShore ? 26 : 30) + (isSelected ? 8 : 0)}
      hasHalo={isSelected}
    >
      {!isShore && (
        <View style={styles.badge}>
          <ChartPinSymbol color={color} icon={shelterIcon} size={17} />
        </View>
      )}
    </ChartPinSymbol>
  );
}

const styles = StyleSheet.create({
  badge: { position: "absolute", top: -8, right: -8 },
});

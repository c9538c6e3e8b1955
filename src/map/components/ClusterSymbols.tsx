import { Text, View } from "react-native";

import { ChartPinSymbol } from "@/map/components/ChartPinSymbol";
import { SpotSymbol } from "@/map/components/SpotSymbol";
import { useChartPalette } from "@/map/palette";
import { SHELTER_STYLES, SHELTERS } from "@/map/shelterStyles";
import type { SpotGroup } from "@/map/spotGroups";
import { RADIUS } from "@/theme/metrics";
import { createThemedStyles } from "@/theme/theme";
import { Icon } from "@/ui/Icon";

const STACK_LIMIT = 9;

const formatCount = (count: number) => (count < 1000 ? count : `${Math.floor(count / 1000)}k`);

/** The ring's four sides show the quartiles of the members' shelter. */
function CountSymbol({ group: { spotCount, readings } }: { group: SpotGroup }) {
  const styles = useStyles();
  const palette = useChartPalette();
  const colors = SHELTERS.flatMap((shelter) =>
    readings
      .filter((reading) => reading.shelter === shelter)
      .map(() => palette[SHELTER_STYLES[shelter].color]),
  );
  const getSideColor = (quartile: number) =>
    readings.length === spotCount
      ? colors[Math.floor(((quartile + 0.5) * spotCount) / 4)]
      : palette.primary;
  const size = spotCount < 10 ? 28 : spotCount < 100 ? 32 : 38;
  return (
    <View
      style={[
        styles.cluster,
        {
          width: size,
          height: size,
          borderTopColor: getSideColor(0),
          borderRightColor: getSideColor(1),
          borderBottomColor: getSideColor(2),
          borderLeftColor: getSideColor(3),
        },
      ]}
    >
      <Text allowFontScaling={false} style={styles.count}>
        {formatCount(spotCount)}
      </Text>
    </View>
  );
}

/** A few spots of one type and one shelter are a stack of their pin; others are a count. */
export function ClusterSymbol({ group }: { group: SpotGroup }) {
  const styles = useStyles();
  const palette = useChartPalette();
  const kinds = new Set(group.readings.map(({ spot, shelter }) => `${spot.type} ${shelter}`));
  const isStack =
    kinds.size === 1 && group.readings.length === group.spotCount && group.spotCount <= STACK_LIMIT;
  if (!isStack) return <CountSymbol group={group} />;
  const [{ spot, shelter }] = group.readings;
  return (
    <>
      <View style={styles.lowerPin}>
        <ChartPinSymbol color={palette[SHELTER_STYLES[shelter].color]} size={24} />
      </View>
      <SpotSymbol type={spot.type} shelter={shelter} />
    </>
  );
}

export function LockedSymbol({ spotCount }: { spotCount: number }) {
  const styles = useStyles();
  return (
    <View style={styles.locked}>
      <Icon name="lock" size={12} color="primary" />
      <Text allowFontScaling={false} style={[styles.count, styles.lockedCount]}>
        {formatCount(spotCount)}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  cluster: {
    alignItems: "center",
    justifyContent: "center",
    borderRadius: "50%",
    borderWidth: 3.5,
    backgroundColor: colors.card,
  },
  lowerPin: { position: "absolute", transform: [{ translateX: 4 }, { translateY: -4 }] },
  count: { fontSize: 12, fontWeight: "700", color: colors.text },
  locked: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 2,
    width: 44,
    height: 24,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: colors.primary,
    backgroundColor: colors.card,
  },
  lockedCount: { color: colors.primary },
}));

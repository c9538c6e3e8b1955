import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";

import type { Angler } from "@/api/generated";
import { useAnglerName } from "@/groups/hooks/useAnglerName";
import { RADIUS } from "@/theme/metrics";
import { useColors } from "@/theme/theme";
import { Text } from "@/ui/Text";

const SCHEMES = [
  { fill: "primaryContainer", color: "primary" },
  { fill: "heroBottom", color: "onHero" },
  { fill: "land", color: "text" },
  { fill: "waveLight", color: "text" },
] as const;

function getInitials(name: string): string {
  const words = name.trim().split(/\s+/).slice(0, 2);
  return words.map((word) => [...word][0]?.toUpperCase()).join("");
}

/** Decorative: the name is next to it. An angler keeps one colour, which the id selects. */
export function Avatar({ angler, style }: { angler: Angler; style?: StyleProp<ViewStyle> }) {
  const { fill, color } = SCHEMES[angler.id.charCodeAt(0) % SCHEMES.length];
  const backgroundColor = useColors()[fill];
  const getAnglerName = useAnglerName();
  return (
    <View aria-hidden style={[styles.circle, { backgroundColor }, style]}>
      <Text variant="secondaryStrong" color={color} allowFontScaling={false}>
        {getInitials(getAnglerName(angler))}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    alignItems: "center",
    justifyContent: "center",
    width: 40,
    height: 40,
    borderRadius: RADIUS.pill,
  },
});

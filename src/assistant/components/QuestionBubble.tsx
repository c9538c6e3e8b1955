import { StyleSheet, View } from "react-native";

import { RADIUS, SPACING } from "@/theme/metrics";
import { useColors, useThemeName } from "@/theme/theme";
import { Text } from "@/ui/Text";

export function QuestionBubble({ text }: { text: string }) {
  const isNight = useThemeName() === "night";
  const backgroundColor = useColors()[isNight ? "primaryContainer" : "primary"];
  return (
    <View style={[styles.bubble, { backgroundColor }]}>
      <Text selectable color={isNight ? "primary" : "onAccent"}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  bubble: {
    alignSelf: "flex-end",
    maxWidth: "85%",
    paddingHorizontal: SPACING.lg,
    paddingVertical: 10,
    borderRadius: RADIUS.card,
    borderBottomRightRadius: 6,
  },
});

import { View, type ViewProps } from "react-native";

import { RADIUS, SPACING } from "@/theme/metrics";
import { createThemedStyles } from "@/theme/theme";
import { Touchable } from "@/ui/Touchable";

interface Props extends Pick<ViewProps, "children" | "style" | "testID" | "aria-label"> {
  onPress?: () => void;
}

export function Card({ style, onPress, ...props }: Props) {
  const cardStyle = [useStyles().card, style];
  return onPress ? (
    <Touchable style={cardStyle} onPress={onPress} {...props} />
  ) : (
    <View style={cardStyle} {...props} />
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    gap: SPACING.md,
    padding: SPACING.lg,
    borderRadius: RADIUS.card,
    backgroundColor: colors.card,
  },
}));

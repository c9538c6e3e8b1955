import { View } from "react-native";

import { FLOATING_SHADOW, MAX_BAR_FONT_SCALE, RADIUS, SPACING } from "@/theme/metrics";
import { createThemedStyles } from "@/theme/theme";
import { Icon, type IconName } from "@/ui/Icon";
import { Text } from "@/ui/Text";

interface Props {
  icon: IconName;
  text: string;
  isWarning?: boolean;
}

export function MapMessage({ icon, text, isWarning = false }: Props) {
  const styles = useStyles();
  const color = isWarning ? "warning" : "textMuted";
  return (
    <View role="status" style={[styles.message, isWarning && styles.warning]}>
      <Icon name={icon} size={15} color={color} />
      <Text variant="label" color={color} maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
        {text}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  message: {
    flexDirection: "row",
    alignItems: "center",
    gap: 6,
    maxWidth: "100%",
    paddingHorizontal: 10,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.inset,
    backgroundColor: colors.card,
    boxShadow: FLOATING_SHADOW,
    pointerEvents: "none",
  },
  warning: { backgroundColor: colors.warningContainer },
}));

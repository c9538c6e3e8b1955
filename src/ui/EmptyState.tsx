import type { ReactNode } from "react";
import { View } from "react-native";

import { RADIUS, SPACING } from "@/theme/metrics";
import { createThemedStyles } from "@/theme/theme";
import { Icon, type IconName } from "@/ui/Icon";
import { Text } from "@/ui/Text";

interface Props {
  title: string;
  message?: string;
  /** An illustration, or the name of an icon. */
  picture: IconName | React.JSX.Element;
  /** Buttons that say what to do next. */
  children?: ReactNode;
}

export function EmptyState({ title, message, picture, children }: Props) {
  const styles = useStyles();
  return (
    <View style={styles.container}>
      {typeof picture === "string" ? (
        <View style={styles.iconCircle}>
          <Icon name={picture} size={44} color="primary" />
        </View>
      ) : (
        picture
      )}
      <Text role="heading" variant="value" align="center" style={styles.title}>
        {title}
      </Text>
      {!!message && (
        <Text color="textMuted" align="center">
          {message}
        </Text>
      )}
      {!!children && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: SPACING.sm,
    padding: SPACING.lg,
  },
  iconCircle: {
    padding: SPACING.xl,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.primaryContainer,
  },
  title: { marginTop: SPACING.md },
  actions: { gap: SPACING.xs, minWidth: 240, marginTop: SPACING.lg },
}));

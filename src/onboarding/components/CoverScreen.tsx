import type { ReactNode } from "react";
import { ScrollView, View } from "react-native";
import { SafeAreaView } from "react-native-safe-area-context";

import { LighthouseIllustration } from "@/onboarding/illustrations/LighthouseIllustration";
import { SPACING } from "@/theme/metrics";
import { createThemedStyles } from "@/theme/theme";
import { Text } from "@/ui/Text";

interface Props {
  title: string;
  message: string;
  footer: ReactNode;
  children?: ReactNode;
}

/** The layout of a first screen, which has no header to go back from. */
export function CoverScreen({ title, message, footer, children }: Props) {
  const styles = useStyles();
  return (
    <SafeAreaView style={styles.screen}>
      <ScrollView contentContainerStyle={styles.content}>
        <LighthouseIllustration />
        <View style={styles.heading}>
          <Text variant="strong" color="primary">
            Leemark
          </Text>
          <Text role="heading" variant="title">
            {title}
          </Text>
          <Text color="textMuted">{message}</Text>
        </View>
        {children}
      </ScrollView>
      <View style={styles.footer}>{footer}</View>
    </SafeAreaView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  content: { flexGrow: 1, justifyContent: "center", gap: SPACING.lg, padding: SPACING.lg },
  heading: { gap: SPACING.xs, paddingHorizontal: SPACING.xs },
  footer: { gap: SPACING.xs, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
}));

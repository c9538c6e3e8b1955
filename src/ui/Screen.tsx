import { type ReactNode, useState } from "react";
import { type ScrollViewProps, View } from "react-native";
import { KeyboardAwareScrollView, KeyboardStickyView } from "react-native-keyboard-controller";
import { SafeAreaView, useSafeAreaInsets } from "react-native-safe-area-context";

import { SPACING } from "@/theme/metrics";
import { createThemedStyles } from "@/theme/theme";
import { ScreenHeader, type ScreenHeaderProps } from "@/ui/ScreenHeader";

interface Props extends ScreenHeaderProps {
  children: ReactNode;
  /** The main action. It stays visible, above the keyboard. */
  footer?: ReactNode;
  /** False when `children` scrolls by itself, as a list does. It then has no margins. */
  isScrollable?: boolean;
  refreshControl?: ScrollViewProps["refreshControl"];
}

export function Screen({
  children,
  footer,
  isScrollable = true,
  refreshControl,
  ...header
}: Props) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  // The tab bar already covers the bottom inset.
  const bottomInset = header.kind === "tab" ? 0 : insets.bottom;
  return (
    <SafeAreaView edges={["top"]} style={styles.screen}>
      <ScreenHeader {...header} />
      {isScrollable ? (
        <KeyboardAwareScrollView
          bottomOffset={footerHeight + SPACING.xl}
          keyboardShouldPersistTaps="handled"
          refreshControl={refreshControl}
          contentContainerStyle={[
            styles.content,
            { paddingBottom: SPACING.lg + (footer ? 0 : bottomInset) },
          ]}
        >
          {children}
        </KeyboardAwareScrollView>
      ) : (
        <View style={styles.screen}>{children}</View>
      )}
      {!!footer && (
        <KeyboardStickyView
          offset={{ opened: bottomInset }}
          style={[styles.footer, { paddingBottom: SPACING.md + bottomInset }]}
          onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
        >
          {footer}
        </KeyboardStickyView>
      )}
    </SafeAreaView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  content: { flexGrow: 1, gap: SPACING.md, paddingHorizontal: SPACING.lg },
  footer: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.md,
    backgroundColor: colors.background,
  },
}));

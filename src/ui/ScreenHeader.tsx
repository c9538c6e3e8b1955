import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { MAX_BAR_FONT_SCALE, SIZE, SPACING } from "@/theme/metrics";
import { IconButton } from "@/ui/IconButton";
import { closeScreen } from "@/ui/navigation";
import { Text } from "@/ui/Text";

export interface ScreenHeaderProps {
  title: string;
  subtitle?: string;
  /** `tab` has a large title, `stack` a back button, and `modal` a close button. */
  kind?: "tab" | "stack" | "modal";
  /** Icon buttons at the trailing edge. */
  actions?: ReactNode;
  onClose?: () => void;
}

export function ScreenHeader(props: ScreenHeaderProps) {
  const { title, subtitle, kind = "stack", actions, onClose = closeScreen } = props;
  const { t } = useTranslation();
  const isTab = kind === "tab";
  const textProps = {
    align: isTab ? "left" : "center",
    numberOfLines: 2,
    maxFontSizeMultiplier: MAX_BAR_FONT_SCALE,
  } as const;
  return (
    <View style={styles.header}>
      {kind === "stack" && (
        <IconButton icon="chevron-left" label={t("actions.back")} onPress={onClose} />
      )}
      {kind === "modal" && <IconButton icon="close" label={t("actions.close")} onPress={onClose} />}
      <View style={styles.titles}>
        <Text role="heading" variant={isTab ? "title" : "strong"} {...textProps}>
          {title}
        </Text>
        {!!subtitle && (
          <Text variant="secondary" color="textMuted" {...textProps}>
            {subtitle}
          </Text>
        )}
      </View>
      <View style={styles.actions}>{actions}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  titles: { flex: 1 },
  actions: {
    flexDirection: "row",
    gap: SPACING.sm,
    minWidth: SIZE.touchTarget,
    minHeight: SIZE.touchTarget,
  },
});

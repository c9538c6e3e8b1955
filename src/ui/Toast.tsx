import { useEffect } from "react";
import { AccessibilityInfo, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { proxy } from "valtio";

import { useStoreSnapshot } from "@/state/useStoreSnapshot";
import { FLOATING_SHADOW, RADIUS, SPACING } from "@/theme/metrics";
import { createThemedStyles } from "@/theme/theme";
import { type Tone, TONES } from "@/theme/tones";
import { Icon } from "@/ui/Icon";
import { Text } from "@/ui/Text";

const DURATION_MS = 3500;

const toastState = proxy<{ toast: { message: string; tone: Tone } | null }>({ toast: null });

/** Confirms an action briefly. A message that the user must act on belongs in a `Notice`. */
export function showToast(message: string, tone: Tone = "success"): void {
  toastState.toast = { message, tone };
  AccessibilityInfo.announceForAccessibility(message);
}

export function Toast() {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { toast } = useStoreSnapshot(toastState);

  useEffect(() => {
    if (!toast) return;
    const timer = setTimeout(() => (toastState.toast = null), DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  if (!toast) return null;
  return (
    <View style={[styles.overlay, { top: insets.top + SPACING.md }]}>
      <View style={styles.toast}>
        <Icon name={TONES[toast.tone].icon} size={22} color={TONES[toast.tone].color} />
        <Text variant="secondaryStrong">{toast.message}</Text>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  overlay: {
    position: "absolute",
    left: SPACING.lg,
    right: SPACING.lg,
    alignItems: "center",
    pointerEvents: "none",
  },
  toast: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.sm,
    maxWidth: "100%",
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADIUS.floating,
    backgroundColor: colors.card,
    boxShadow: FLOATING_SHADOW,
  },
}));

import { usePathname } from "expo-router";
import { Modal, StyleSheet, View, type ViewStyle } from "react-native";
import { useSafeAreaFrame, useSafeAreaInsets } from "react-native-safe-area-context";

import { useStoreSnapshot } from "@/state/useStoreSnapshot";
import { SPACING } from "@/theme/metrics";
import { Spotlight } from "@/tour/components/Spotlight";
import { TourCard } from "@/tour/components/TourCard";
import { computeHighlight, getCardSide } from "@/tour/layout";
import { TOUR_STEPS } from "@/tour/steps";
import { closeTour, tourState } from "@/tour/tourState";
import { useTargetFrame } from "@/tour/useTargetFrame";

function TourStep({ stepIndex }: { stepIndex: number }) {
  const window = useSafeAreaFrame();
  const insets = useSafeAreaInsets();
  const { target, outsets, radius } = TOUR_STEPS[stepIndex];
  const highlight = computeHighlight(useTargetFrame(target), outsets, window);

  let cardBounds: ViewStyle = { justifyContent: "center" };
  if (highlight) {
    cardBounds =
      getCardSide(highlight, window) === "above"
        ? { bottom: window.height - highlight.y, justifyContent: "flex-end" }
        : { top: highlight.y + highlight.height };
  }
  return (
    <View style={styles.overlay} onAccessibilityEscape={closeTour}>
      <Spotlight highlight={highlight} radius={radius} />
      <View style={[styles.cardArea, { top: insets.top, bottom: insets.bottom }, cardBounds]}>
        <TourCard stepIndex={stepIndex} />
      </View>
    </View>
  );
}

/** Its targets are on Home, so it waits while a link or a notification shows another screen. */
export function GuidedTour() {
  const { stepIndex } = useStoreSnapshot(tourState);
  const isOnHome = usePathname() === "/";
  if (stepIndex === null || !isOnHome) return null;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={closeTour}
    >
      <TourStep stepIndex={stepIndex} />
    </Modal>
  );
}

const styles = StyleSheet.create({
  overlay: { flex: 1 },
  cardArea: {
    position: "absolute",
    width: "100%",
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
});

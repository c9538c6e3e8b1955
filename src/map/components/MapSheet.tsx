import BottomSheet, { BottomSheetScrollView } from "@gorhom/bottom-sheet";
import { useFocusEffect } from "expo-router";
import { type ReactNode, type RefObject, useCallback, useState } from "react";
import { BackHandler, View } from "react-native";
import type { SharedValue } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { FLOATING_SHADOW, RADIUS, SPACING } from "@/theme/metrics";
import { createThemedStyles } from "@/theme/theme";

interface Props {
  ref: RefObject<BottomSheet | null>;
  mapHeight: number;
  /** Receives the distance from the top of the map to the sheet, on every frame. */
  animatedTop: SharedValue<number>;
  /** Reports the height of the collapsed sheet, which shows `children`. */
  onHeightChange: (height: number) => void;
  onClose: () => void;
  children: ReactNode;
  /** Follows `children`, and shows when the sheet is expanded. */
  details?: ReactNode;
  onExpandedChange?: (isExpanded: boolean) => void;
}

const MAX_COLLAPSED_FRACTION = 0.66;
const HANDLE_HEIGHT = 24;

export function MapSheet({
  ref,
  mapHeight,
  animatedTop,
  onHeightChange,
  onClose,
  children,
  details,
  onExpandedChange,
}: Props) {
  const styles = useStyles();
  const maxCollapsedHeight = mapHeight * MAX_COLLAPSED_FRACTION;
  const expandedHeight = mapHeight - useSafeAreaInsets().top - SPACING.sm;
  const [collapsedHeight, setCollapsedHeight] = useState(maxCollapsedHeight / 2);

  function updateCollapsedHeight(contentHeight: number): void {
    // A hidden screen can report an empty layout.
    if (contentHeight === 0) return;
    const height = Math.min(contentHeight + HANDLE_HEIGHT, maxCollapsedHeight);
    setCollapsedHeight(height);
    onHeightChange(height);
  }

  useFocusEffect(
    useCallback(() => {
      const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
        ref.current?.close();
        return true;
      });
      return () => subscription.remove();
    }, [ref]),
  );

  return (
    <BottomSheet
      ref={ref}
      accessible={false}
      enablePanDownToClose
      enableDynamicSizing={false}
      snapPoints={details ? [collapsedHeight, expandedHeight] : [collapsedHeight]}
      animatedPosition={animatedTop}
      backgroundStyle={styles.background}
      handleIndicatorStyle={styles.handle}
      onChange={(index) => onExpandedChange?.(index > 0)}
      onClose={onClose}
    >
      <BottomSheetScrollView contentContainerStyle={styles.scrollContent}>
        <View
          style={styles.content}
          onLayout={(event) => updateCollapsedHeight(event.nativeEvent.layout.height)}
        >
          {children}
        </View>
        {details}
      </BottomSheetScrollView>
    </BottomSheet>
  );
}

const useStyles = createThemedStyles((colors) => ({
  background: {
    borderRadius: 0,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    backgroundColor: colors.card,
    boxShadow: FLOATING_SHADOW,
  },
  handle: { width: 36, backgroundColor: colors.border },
  scrollContent: { flexGrow: 1 },
  content: { gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.lg },
}));

import BottomSheet, { BottomSheetScrollView } from "@gorhom/bottom-sheet";
import { useFocusEffect } from "expo-router";
import { type ReactNode, type RefObject, useCallback } from "react";
import { BackHandler } from "react-native";
import type { SharedValue } from "react-native-reanimated";

import { FLOATING_SHADOW, RADIUS, SPACING } from "@/theme/metrics";
import { createThemedStyles } from "@/theme/theme";

interface Props {
  ref: RefObject<BottomSheet | null>;
  mapHeight: number;
  /** Receives the distance from the top of the map to the sheet, on every frame. */
  animatedTop: SharedValue<number>;
  onHeightChange: (height: number) => void;
  onClose: () => void;
  children: ReactNode;
}

const MAX_HEIGHT_FRACTION = 0.62;
const HANDLE_HEIGHT = 24;

export function MapSheet({
  ref,
  mapHeight,
  animatedTop,
  onHeightChange,
  onClose,
  children,
}: Props) {
  const styles = useStyles();
  const maxHeight = mapHeight * MAX_HEIGHT_FRACTION;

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
      maxDynamicContentSize={maxHeight}
      animatedPosition={animatedTop}
      backgroundStyle={styles.background}
      handleIndicatorStyle={styles.handle}
      onClose={onClose}
    >
      <BottomSheetScrollView
        contentContainerStyle={styles.content}
        onContentSizeChange={(_, height) =>
          onHeightChange(Math.min(height + HANDLE_HEIGHT, maxHeight))
        }
      >
        {children}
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
  content: { gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.lg },
}));

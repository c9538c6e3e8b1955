import BottomSheet, {
  BottomSheetFooter,
  type BottomSheetFooterProps,
  BottomSheetScrollView,
} from "@gorhom/bottom-sheet";
import { useFocusEffect } from "expo-router";
import {
  createContext,
  type ReactNode,
  type RefObject,
  use,
  useCallback,
  useEffect,
  useState,
} from "react";
import { BackHandler, type LayoutChangeEvent, View } from "react-native";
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
  /** Stays at the bottom of the screen, however tall `children` are. */
  footer?: ReactNode;
  onExpandedChange?: (isExpanded: boolean) => void;
}

const MAX_COLLAPSED_FRACTION = 0.66;
const HANDLE_HEIGHT = 24;

/** `footerComponent` takes no props, and a new function on each render would remount it. */
const FooterContext = createContext<ReactNode>(null);

function SheetFooter(props: BottomSheetFooterProps) {
  return <BottomSheetFooter {...props}>{use(FooterContext)}</BottomSheetFooter>;
}

function createLayoutHandler(setHeight: (height: number) => void) {
  return ({ nativeEvent: { layout } }: LayoutChangeEvent) => {
    // A hidden screen can report an empty layout.
    if (layout.height > 0) setHeight(layout.height);
  };
}

export function MapSheet({
  ref,
  mapHeight,
  animatedTop,
  onHeightChange,
  onClose,
  children,
  details,
  footer,
  onExpandedChange,
}: Props) {
  const styles = useStyles();
  const maxCollapsedHeight = mapHeight * MAX_COLLAPSED_FRACTION;
  const expandedHeight = mapHeight - useSafeAreaInsets().top - SPACING.sm;
  const [contentHeight, setContentHeight] = useState(maxCollapsedHeight / 2);
  const [footerHeight, setFooterHeight] = useState(0);
  const collapsedHeight = Math.min(
    HANDLE_HEIGHT + contentHeight + footerHeight,
    maxCollapsedHeight,
  );

  useEffect(() => onHeightChange(collapsedHeight), [collapsedHeight, onHeightChange]);

  useFocusEffect(
    useCallback(() => {
      const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
        ref.current?.close();
        return true;
      });
      return () => subscription.remove();
    }, [ref]),
  );

  const footerView = footer ? (
    <View style={styles.footer} onLayout={createLayoutHandler(setFooterHeight)}>
      {footer}
    </View>
  ) : null;

  return (
    <FooterContext value={footerView}>
      <BottomSheet
        ref={ref}
        accessible={false}
        enablePanDownToClose
        enableDynamicSizing={false}
        snapPoints={details ? [collapsedHeight, expandedHeight] : [collapsedHeight]}
        animatedPosition={animatedTop}
        backgroundStyle={styles.background}
        handleIndicatorStyle={styles.handle}
        footerComponent={SheetFooter}
        onChange={(index) => onExpandedChange?.(index > 0)}
        onClose={onClose}
      >
        <BottomSheetScrollView
          contentContainerStyle={[styles.scrollContent, { paddingBottom: footerHeight }]}
        >
          <View
            style={[styles.content, !!footer && styles.contentAboveFooter]}
            onLayout={createLayoutHandler(setContentHeight)}
          >
            {children}
          </View>
          {details}
        </BottomSheetScrollView>
      </BottomSheet>
    </FooterContext>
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
  contentAboveFooter: { paddingBottom: 0 },
  footer: {
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.md,
    backgroundColor: colors.card,
  },
}));

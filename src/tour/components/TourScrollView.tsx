import { useEffect, useRef, useState } from "react";
import { ScrollView, type ScrollViewProps, StyleSheet, View } from "react-native";

import { useStoreSnapshot } from "@/state/useStoreSnapshot";
import { SPACING } from "@/theme/metrics";
import { TOUR_STEPS } from "@/tour/steps";
import { targetViews } from "@/tour/targets";
import { tourState } from "@/tour/tourState";

/** Scrolls the current step's target into view. A tab's step scrolls to the top. */
export function TourScrollView({ children, ...props }: ScrollViewProps) {
  const { stepIndex } = useStoreSnapshot(tourState);
  const scrollRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const [viewportHeight, setViewportHeight] = useState(0);
  const [contentHeight, setContentHeight] = useState(0);

  useEffect(() => {
    if (stepIndex === null || !contentRef.current || viewportHeight === 0) return;
    const { target } = TOUR_STEPS[stepIndex];
    const scrollToOffset = (y: number) => scrollRef.current?.scrollTo({ y, animated: false });
    if (target.startsWith("tab:")) return scrollToOffset(0);
    targetViews.get(target)?.measureLayout(contentRef.current, (_left, top, _width, height) => {
      scrollToOffset(Math.max(0, top + height + SPACING.lg - viewportHeight));
    });
  }, [stepIndex, viewportHeight, contentHeight]);

  return (
    <ScrollView
      {...props}
      ref={scrollRef}
      contentContainerStyle={styles.content}
      onLayout={(event) => setViewportHeight(event.nativeEvent.layout.height)}
      onContentSizeChange={(_width, height) => setContentHeight(height)}
    >
      <View ref={contentRef} collapsable={false} style={styles.content}>
        {children}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1 } });

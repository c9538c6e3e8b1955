import { useState } from "react";
import { type LayoutChangeEvent, View } from "react-native";

import { createCamera, type Size } from "@/map/camera";
import { ChartContent } from "@/map/components/ChartContent";
import { ATTRIBUTION_HEIGHT, ChartFooter } from "@/map/components/ChartFooter";
import { InteractiveChart, type InteractiveChartProps } from "@/map/components/InteractiveChart";
import { createThemedStyles } from "@/theme/theme";

export type { ChartHandle } from "@/map/components/InteractiveChart";

function StaticChart({
  view,
  size,
  insets = {},
  ...props
}: InteractiveChartProps & { size: Size }) {
  const bottom = insets.bottom ?? 0;
  // Fitted positions stay above the attribution.
  const cameraInsets = "fit" in view ? { ...insets, bottom: bottom + ATTRIBUTION_HEIGHT } : insets;
  const viewport = { ...createCamera(view, size, cameraInsets), ...size };
  const { lines, circles, pins, ownPosition, isBaseMapOnly } = props;
  return (
    <>
      <ChartContent {...{ viewport, lines, circles, pins, ownPosition, isBaseMapOnly }} />
      <ChartFooter camera={viewport} bottom={bottom} />
    </>
  );
}

/** The offline chart. It fills its parent. */
export function Chart({ isStatic, ...props }: InteractiveChartProps & { isStatic?: boolean }) {
  const styles = useStyles();
  const [size, setSize] = useState<Size | null>(null);
  const SizedChart = isStatic ? StaticChart : InteractiveChart;

  function handleLayout({ nativeEvent }: LayoutChangeEvent): void {
    const { width, height } = nativeEvent.layout;
    // A hidden screen can report an empty layout.
    if (width > 0 && height > 0) setSize({ width, height });
  }

  return (
    <View testID="chart-container" style={styles.container} onLayout={handleLayout}>
      {size && <SizedChart {...props} size={size} />}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: { flex: 1, overflow: "hidden", backgroundColor: colors.waterShallow },
}));

import type { ComponentProps } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Path } from "react-native-svg";

import { ForecastCurve } from "@/forecast/components/ForecastCurve";
import { SPACING } from "@/theme/metrics";
import { useColors } from "@/theme/theme";
import { TIDE_CURVE_HEIGHT } from "@/tides/components/TideCurve";
import { useTideTable } from "@/tides/hooks/useTideTable";

interface Props extends Omit<ComponentProps<typeof ForecastCurve>, "table" | "isOnHero"> {
  areaId: string;
  hasStation: boolean;
}

/** Level water, which cannot be mistaken for the day's tide. */
function CurvePlaceholder() {
  const { heroControl } = useColors();
  return (
    <View aria-hidden testID="tide-curve-placeholder">
      <Svg width="100%" height={TIDE_CURVE_HEIGHT} viewBox="0 0 400 188" preserveAspectRatio="none">
        <Path d={`M0 70q25-8 50 0${"t50 0".repeat(7)}V188H0Z`} fill={heroControl} />
        <Path d={`M-25 120q25-8 50 0${"t50 0".repeat(8)}V188H-25Z`} fill={heroControl} />
      </Svg>
    </View>
  );
}

/** The tide table loads separately from the verdict, and can be slower or fail. */
export function HomeCurve({ areaId, hasStation, ...curveProps }: Props) {
  const { data: table, errorUpdateCount } = useTideTable(areaId);
  if (!hasStation || (errorUpdateCount > 0 && !table)) return <View style={styles.spacer} />;
  return table ? <ForecastCurve isOnHero table={table} {...curveProps} /> : <CurvePlaceholder />;
}

const styles = StyleSheet.create({ spacer: { height: SPACING.xl } });

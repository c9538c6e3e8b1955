import { StyleSheet, View } from "react-native";

import { getServices } from "@/services/services";
import { SIZE, SPACING } from "@/theme/metrics";
import type { ColorName } from "@/theme/palettes";
import { Chip } from "@/ui/Chip";
import type { IconName } from "@/ui/Icon";

interface Props<Value extends string> {
  /** Read by screen readers. */
  label: string;
  options: readonly { value: Value; label: string; icon?: IconName }[];
  value: Value;
  onChange: (value: Value) => void;
  fill?: ColorName;
}

export function SegmentedControl<Value extends string>(props: Props<Value>) {
  const { label, options, value, onChange, fill } = props;
  return (
    <View role="radiogroup" aria-label={label} style={styles.row}>
      {options.map((option) => (
        <Chip
          key={option.value}
          role="radio"
          aria-checked={option.value === value}
          label={option.label}
          icon={option.icon}
          fill={fill}
          isSelected={option.value === value}
          style={styles.segment}
          onPress={() => {
            getServices().haptics.play("selection");
            onChange(option.value);
          }}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.sm },
  segment: { flexGrow: 1, minWidth: SIZE.touchTarget, paddingHorizontal: SPACING.sm },
});

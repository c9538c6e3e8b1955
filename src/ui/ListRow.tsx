import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { SIZE, SPACING } from "@/theme/metrics";
import { Icon, type IconName } from "@/ui/Icon";
import { Text } from "@/ui/Text";
import { Touchable, type TouchableProps } from "@/ui/Touchable";

export interface ListRowProps extends Omit<TouchableProps, "children" | "style"> {
  title: string;
  subtitle?: string;
  value?: string;
  icon?: IconName;
  leading?: ReactNode;
  /** Replaces the chevron of a pressable row. */
  trailing?: ReactNode;
  isDestructive?: boolean;
}

export function ListRow(props: ListRowProps) {
  const { title, subtitle, value, icon, leading, trailing, isDestructive, ...touchProps } = props;
  const hasChevron = touchProps.onPress && trailing === undefined && !isDestructive;
  const content = (
    <>
      {leading}
      {icon && <Icon name={icon} size={22} color={isDestructive ? "danger" : "primary"} />}
      <View style={styles.titles}>
        <View style={styles.heading}>
          <Text color={isDestructive ? "danger" : "text"}>{title}</Text>
          {!!value && (
            <Text variant="secondary" color="textMuted">
              {value}
            </Text>
          )}
        </View>
        {!!subtitle && (
          <Text variant="secondary" color="textMuted">
            {subtitle}
          </Text>
        )}
      </View>
      {trailing}
      {hasChevron && <Icon name="chevron-right" size={20} color="textMuted" />}
    </>
  );
  return touchProps.onPress ? (
    <Touchable style={styles.row} {...touchProps}>
      {content}
    </Touchable>
  ) : (
    <View style={styles.row} testID={touchProps.testID}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.md,
    minHeight: SIZE.button,
    paddingVertical: SPACING.sm,
  },
  titles: { flex: 1 },
  // The value moves under the title when the two do not fit on one line.
  heading: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: SPACING.md,
  },
});

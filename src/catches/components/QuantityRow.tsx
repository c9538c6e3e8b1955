import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { SIZE } from "@/theme/metrics";
import { IconButton } from "@/ui/IconButton";
import { ListRow } from "@/ui/ListRow";
import { Text } from "@/ui/Text";

const MAX_QUANTITY = 999;

export function QuantityRow({
  value,
  onChange,
}: {
  value: number;
  onChange: (quantity: number) => void;
}) {
  const { t } = useTranslation("catches");
  const buttonColors = { color: "primary", fill: "primaryContainer" } as const;
  return (
    <ListRow
      title={t("fields.quantity")}
      trailing={
        <View style={styles.stepper}>
          <IconButton
            {...buttonColors}
            icon="minus"
            label={t("quantity.decrease")}
            disabled={value <= 1}
            onPress={() => onChange(value - 1)}
          />
          <Text variant="section" align="center" aria-live="polite" style={styles.value}>
            {value}
          </Text>
          <IconButton
            {...buttonColors}
            icon="plus"
            label={t("quantity.increase")}
            disabled={value >= MAX_QUANTITY}
            onPress={() => onChange(value + 1)}
          />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: "row", alignItems: "center" },
  value: { minWidth: SIZE.touchTarget },
});

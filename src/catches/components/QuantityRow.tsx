import { useState } from "react";
import { useTranslation } from "react-i18next";
import { TextInput, View } from "react-native";

import { SIZE, TEXT_VARIANTS } from "@/theme/metrics";
import { createThemedStyles } from "@/theme/theme";
import { IconButton } from "@/ui/IconButton";
import { ListRow } from "@/ui/ListRow";

interface Props {
  value: number;
  onChange: (quantity: number) => void;
}

const MAX_QUANTITY = 999;
const BUTTON_COLORS = { color: "primary", fill: "primaryContainer" } as const;

/** A stepper whose value can also be typed. */
export function QuantityRow({ value, onChange }: Props) {
  const { t } = useTranslation("catches");
  const styles = useStyles();
  const [isCleared, setIsCleared] = useState(false);

  function setQuantity(quantity: number): void {
    const isValid = quantity >= 1;
    setIsCleared(!isValid);
    onChange(isValid ? quantity : 1);
  }

  return (
    <ListRow
      title={t("fields.quantity")}
      trailing={
        <View style={styles.stepper}>
          <IconButton
            {...BUTTON_COLORS}
            icon="minus"
            label={t("quantity.decrease")}
            disabled={value <= 1}
            onPress={() => setQuantity(value - 1)}
          />
          <TextInput
            selectTextOnFocus
            aria-label={t("fields.quantity")}
            inputMode="numeric"
            returnKeyType="done"
            maxLength={String(MAX_QUANTITY).length}
            maxFontSizeMultiplier={1.4}
            style={styles.input}
            value={isCleared ? "" : String(value)}
            onChangeText={(text) => setQuantity(Number.parseInt(text, 10))}
            onBlur={() => setIsCleared(false)}
          />
          <IconButton
            {...BUTTON_COLORS}
            icon="plus"
            label={t("quantity.increase")}
            disabled={value >= MAX_QUANTITY}
            onPress={() => setQuantity(value + 1)}
          />
        </View>
      }
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  stepper: { flexDirection: "row", alignItems: "center" },
  input: {
    width: 56,
    height: SIZE.touchTarget,
    padding: 0,
    color: colors.text,
    fontSize: TEXT_VARIANTS.section.fontSize,
    fontWeight: "700",
    textAlign: "center",
  },
}));

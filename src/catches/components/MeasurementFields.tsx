import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import type { CatchForm } from "@/catches/hooks/useCatchForm";
import { MEASUREMENT_RANGES, type MeasurementTexts } from "@/catches/measurements";
import { SPACING } from "@/theme/metrics";
import { Text } from "@/ui/Text";
import { TextField } from "@/ui/TextField";
import { UNKNOWN_VALUE, useUnitFormatter } from "@/units/unitFormatter";

const MAX_TEXT_LENGTH = 8;
/** At the default text size. With larger text the weight moves under the length. */
const MIN_FIELD_WIDTH = 96;

export function MeasurementFields({ form }: { form: CatchForm }) {
  const { t } = useTranslation("catches");
  const { choices, formatQuantity, getSymbol } = useUnitFormatter();
  const fieldWidth = MIN_FIELD_WIDTH * useWindowDimensions().fontScale;
  const hasOunces = choices.weight === "lb";
  const weightFieldCount = hasOunces ? 2 : 1;
  const hasSizeWarning = form.check?.findings.some(
    ({ kind }) => kind === "undersize" || kind === "oversize",
  );

  function describeError(quantity: "length" | "weight"): string | null {
    const error = form.errors[quantity];
    const { min, max } = MEASUREMENT_RANGES[quantity];
    const range = {
      min: formatQuantity(quantity, min).text,
      max: formatQuantity(quantity, max).text,
    };
    const label = t(quantity === "length" ? "fields.lengthCm" : "fields.weightKg");
    return error && t(`errors.${error}`, { ...range, label });
  }

  const getFieldProps = (name: keyof MeasurementTexts) =>
    ({
      isLarge: true,
      inputMode: "decimal",
      returnKeyType: "done",
      maxLength: MAX_TEXT_LENGTH,
      placeholder: UNKNOWN_VALUE,
      style: styles.field,
      value: form.texts[name],
      onChangeText: (text: string) => form.setText(name, text),
    }) as const;

  return (
    <>
      <View style={styles.row}>
        <TextField
          {...getFieldProps("length")}
          label={t("fields.lengthCm")}
          unit={getSymbol("length")}
          isInvalid={!!form.errors.length}
          hasWarning={hasSizeWarning}
          style={{ flexGrow: 1, flexBasis: fieldWidth }}
        />
        <View
          style={[
            styles.weight,
            { flexGrow: weightFieldCount, flexBasis: weightFieldCount * fieldWidth },
          ]}
        >
          <TextField
            {...getFieldProps("weight")}
            label={t(hasOunces ? "pounds" : "fields.weightKg")}
            unit={getSymbol("weight")}
            isInvalid={!!form.errors.weight}
          />
          {hasOunces && (
            <TextField
              {...getFieldProps("ounces")}
              label={t("ounces")}
              unit="oz"
              isInvalid={!!form.errors.weight}
            />
          )}
        </View>
      </View>
      {(["length", "weight"] as const).map(
        (quantity) =>
          form.errors[quantity] && (
            <Text
              key={quantity}
              role="alert"
              variant="secondary"
              color="danger"
              style={styles.error}
            >
              {describeError(quantity)}
            </Text>
          ),
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.sm },
  weight: { flexDirection: "row", gap: SPACING.sm },
  field: { flex: 1 },
  error: { paddingHorizontal: SPACING.lg },
});

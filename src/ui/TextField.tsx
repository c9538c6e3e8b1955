import { type Ref, useState } from "react";
import { type StyleProp, TextInput, type TextInputProps, View, type ViewStyle } from "react-native";

import { RADIUS, SIZE, SPACING, TEXT_VARIANTS } from "@/theme/metrics";
import { createThemedStyles, useColors } from "@/theme/theme";
import { Icon, type IconName } from "@/ui/Icon";
import { Text } from "@/ui/Text";

interface Props extends Omit<TextInputProps, "style"> {
  label: string;
  /** For a search field: `label` becomes the placeholder. */
  isLabelHidden?: boolean;
  icon?: IconName;
  unit?: string;
  error?: string | null;
  /** Shows the text as a large reading. */
  isLarge?: boolean;
  hasWarning?: boolean;
  /** Marks the field when its error is shown elsewhere. */
  isInvalid?: boolean;
  style?: StyleProp<ViewStyle>;
  ref?: Ref<TextInput>;
}

export function TextField(props: Props) {
  const {
    label,
    isLabelHidden,
    icon,
    unit,
    error,
    isLarge,
    hasWarning,
    isInvalid,
    style,
    ...input
  } = props;
  const colors = useColors();
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={[styles.field, style]}>
      <View
        style={[
          styles.box,
          isFocused && { borderColor: colors.primary },
          hasWarning && { borderColor: colors.warning },
          (!!error || isInvalid) && { borderColor: colors.danger },
        ]}
      >
        {!isLabelHidden && (
          <Text variant="label" color="textMuted" style={styles.label} aria-hidden>
            {label}
          </Text>
        )}
        <View style={styles.row}>
          {icon && <Icon name={icon} size={22} color="textMuted" />}
          <TextInput
            aria-label={label}
            placeholder={isLabelHidden ? label : undefined}
            placeholderTextColor={colors.textMuted}
            selectionColor={colors.primary}
            maxFontSizeMultiplier={1.4}
            {...input}
            style={[
              styles.input,
              isLarge && styles.largeInput,
              input.multiline && styles.multiline,
            ]}
            onFocus={(event) => {
              setIsFocused(true);
              input.onFocus?.(event);
            }}
            onBlur={(event) => {
              setIsFocused(false);
              input.onBlur?.(event);
            }}
          />
          {!!unit && (
            <Text variant="secondary" color="textMuted" style={styles.unit}>
              {unit}
            </Text>
          )}
        </View>
      </View>
      {!!error && (
        <Text role="alert" variant="secondary" color="danger" style={styles.error}>
          {error}
        </Text>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  field: { gap: SPACING.xs },
  box: {
    paddingHorizontal: SPACING.lg - 2,
    paddingVertical: 2,
    borderWidth: 2,
    borderColor: colors.card,
    borderRadius: RADIUS.card,
    backgroundColor: colors.card,
  },
  label: { marginTop: SPACING.sm, marginBottom: -6 },
  row: { flexDirection: "row", alignItems: "center", gap: SPACING.sm },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: SIZE.touchTarget,
    padding: 0,
    outlineWidth: 0,
    outlineStyle: "solid",
    color: colors.text,
    fontSize: TEXT_VARIANTS.body.fontSize,
  },
  largeInput: { fontSize: TEXT_VARIANTS.value.fontSize, fontWeight: "700" },
  multiline: { minHeight: 88, paddingVertical: SPACING.md, textAlignVertical: "top" },
  unit: { flexShrink: 0 },
  error: { paddingHorizontal: SPACING.lg },
}));

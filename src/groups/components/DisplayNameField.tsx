import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { MAX_DISPLAY_NAME_LENGTH } from "@/account/displayName";
import type { DisplayNameInput } from "@/groups/hooks/useDisplayNameInput";
import { SPACING } from "@/theme/metrics";
import { Text } from "@/ui/Text";
import { TextField } from "@/ui/TextField";

export function DisplayNameField({ input }: { input: DisplayNameInput }) {
  const { t } = useTranslation("groups");
  if (!input.isNeeded) return null;
  return (
    <>
      <TextField
        label={t("displayName.label")}
        value={input.value}
        error={input.error}
        autoCapitalize="words"
        autoComplete="nickname"
        maxLength={MAX_DISPLAY_NAME_LENGTH}
        onChangeText={input.setText}
      />
      <Text variant="caption" color="textMuted" style={styles.hint}>
        {t("displayName.hint")}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  hint: { marginTop: -SPACING.xs, paddingHorizontal: SPACING.lg },
});

import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { useIsOnline } from "@/api/queryClient";
import { useFreeUsage } from "@/assistant/hooks/useFreeUsage";
import { MAX_BAR_FONT_SCALE, SIZE, SPACING } from "@/theme/metrics";
import { useThemeName } from "@/theme/theme";
import { IconButton } from "@/ui/IconButton";
import { Text } from "@/ui/Text";
import { TextField } from "@/ui/TextField";

interface Props {
  value: string;
  isBusy: boolean;
  onChange: (value: string) => void;
  onSubmit: () => void;
}

const MAX_QUESTION_LENGTH = 300;

export function Composer({ value, isBusy, onChange, onSubmit }: Props) {
  const { t } = useTranslation("assistant");
  const usage = useFreeUsage();
  const isOnline = useIsOnline();
  const isNight = useThemeName() === "night";
  const canSubmit = !isBusy && value.trim() !== "";
  const status = isOnline
    ? usage && t("usage", { used: usage.count, limit: usage.limit })
    : t("offline");

  return (
    <View style={styles.composer}>
      {!!status && (
        <Text
          role="status"
          variant="caption"
          color="textMuted"
          align="center"
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        >
          {status}
        </Text>
      )}
      <View style={styles.row}>
        <TextField
          isLabelHidden
          label={t("placeholder")}
          value={value}
          maxLength={MAX_QUESTION_LENGTH}
          returnKeyType="send"
          onChangeText={onChange}
          onSubmitEditing={() => canSubmit && onSubmit()}
          style={styles.field}
        />
        <IconButton
          icon="arrow-up"
          label={t("send")}
          size={SIZE.button}
          color={isNight ? "primary" : "onAccent"}
          fill={isNight ? "primaryContainer" : "primary"}
          disabled={!canSubmit}
          onPress={onSubmit}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  composer: { gap: 6, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
  row: { flexDirection: "row", alignItems: "center", gap: SPACING.sm },
  field: { flex: 1 },
});

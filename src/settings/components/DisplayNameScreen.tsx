import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useUser } from "@/account/accountState";
import { MAX_DISPLAY_NAME_LENGTH, validateDisplayName } from "@/account/displayName";
import { updateProfile } from "@/account/profile";
import { Button } from "@/ui/Button";
import { Screen } from "@/ui/Screen";
import { Text } from "@/ui/Text";
import { TextField } from "@/ui/TextField";
import { useDiscardConfirmation } from "@/ui/useDiscardConfirmation";

export function DisplayNameScreen() {
  const { t } = useTranslation(["settings", "common"]);
  const { displayName } = useUser();
  const [nameInput, setNameInput] = useState(displayName);
  const closeForm = useDiscardConfirmation(nameInput.trim() !== displayName);
  const error = validateDisplayName(nameInput);

  function saveName() {
    if (error) return;
    updateProfile({ displayName: nameInput.trim() });
    closeForm();
  }

  return (
    <Screen
      title={t("account.displayName")}
      footer={<Button label={t("common:actions.save")} disabled={!!error} onPress={saveName} />}
    >
      <Text color="textMuted">{t("account.displayNameHint")}</Text>
      <TextField
        label={t("account.displayName")}
        value={nameInput}
        error={error}
        autoFocus
        autoCapitalize="words"
        autoComplete="name"
        enterKeyHint="done"
        maxLength={MAX_DISPLAY_NAME_LENGTH}
        onChangeText={setNameInput}
        onSubmitEditing={saveName}
      />
    </Screen>
  );
}

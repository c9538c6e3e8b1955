import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useUser } from "@/account/accountState";
import { updateProfile } from "@/account/profile";
import { Button } from "@/ui/Button";
import { Screen } from "@/ui/Screen";
import { Text } from "@/ui/Text";
import { TextField } from "@/ui/TextField";
import { useDiscardConfirmation } from "@/ui/useDiscardConfirmation";

const MAX_NAME_LENGTH = 40;

export function DisplayNameScreen() {
  const { t } = useTranslation(["settings", "common"]);
  const { displayName } = useUser();
  const [nameInput, setNameInput] = useState(displayName);
  const closeForm = useDiscardConfirmation(nameInput.trim() !== displayName);

  function saveName() {
    updateProfile({ displayName: nameInput.trim() });
    closeForm();
  }

  return (
    <Screen
      title={t("account.displayName")}
      footer={<Button label={t("common:actions.save")} onPress={saveName} />}
    >
      <Text color="textMuted">{t("account.displayNameHint")}</Text>
      <TextField
        label={t("account.displayName")}
        value={nameInput}
        autoFocus
        autoCapitalize="words"
        autoComplete="name"
        enterKeyHint="done"
        maxLength={MAX_NAME_LENGTH}
        onChangeText={setNameInput}
        onSubmitEditing={saveName}
      />
    </Screen>
  );
}

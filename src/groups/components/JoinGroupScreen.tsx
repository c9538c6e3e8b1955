import { useLocalSearchParams } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { joinGroup } from "@/api/generated";
import { DisplayNameField } from "@/groups/components/DisplayNameField";
import { describeGroupError } from "@/groups/errors";
import { useDisplayNameInput } from "@/groups/hooks/useDisplayNameInput";
import { useGroupEntry } from "@/groups/hooks/useGroupEntry";
import { parseInviteCode } from "@/groups/invites";
import { Button } from "@/ui/Button";
import { Screen } from "@/ui/Screen";
import { Text } from "@/ui/Text";
import { TextField } from "@/ui/TextField";

export function JoinGroupScreen() {
  const { t } = useTranslation("groups");
  const linkCode = useLocalSearchParams<{ code?: string }>().code;
  const [codeInput, setCodeInput] = useState(parseInviteCode(linkCode ?? "") ?? "");
  const [isMalformed, setIsMalformed] = useState(false);
  const displayNameInput = useDisplayNameInput();
  const entry = useGroupEntry((code) => joinGroup({ body: { code } }));

  function changeCode(text: string) {
    setCodeInput(parseInviteCode(text) ?? text);
    setIsMalformed(false);
    entry.reset();
  }

  function submitForm() {
    const code = parseInviteCode(codeInput);
    setIsMalformed(!code);
    if (code && !entry.isPending && displayNameInput.saveName()) entry.mutate(code);
  }

  return (
    <Screen
      title={t("join.title")}
      footer={<Button label={t("join.submit")} isLoading={entry.isPending} onPress={submitForm} />}
    >
      <Text color="textMuted">{t(linkCode ? "join.linkHint" : "join.hint")}</Text>
      <TextField
        isLarge
        label={t("invite.code")}
        value={codeInput}
        error={isMalformed ? t("join.malformed") : entry.error && describeGroupError(entry.error)}
        autoFocus={!linkCode}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="go"
        onChangeText={changeCode}
        onSubmitEditing={submitForm}
      />
      <DisplayNameField input={displayNameInput} />
    </Screen>
  );
}

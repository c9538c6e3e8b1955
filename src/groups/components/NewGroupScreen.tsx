import { useState } from "react";
import { useTranslation } from "react-i18next";

import { createGroup } from "@/api/generated";
import { DisplayNameField } from "@/groups/components/DisplayNameField";
import { GroupNameField } from "@/groups/components/GroupNameField";
import { describeGroupError } from "@/groups/errors";
import { useDisplayNameInput } from "@/groups/hooks/useDisplayNameInput";
import { useGroupEntry } from "@/groups/hooks/useGroupEntry";
import { Button } from "@/ui/Button";
import { Screen } from "@/ui/Screen";
import { Text } from "@/ui/Text";

export function NewGroupScreen() {
  const { t } = useTranslation("groups");
  const [nameInput, setNameInput] = useState("");
  const displayNameInput = useDisplayNameInput();
  const entry = useGroupEntry((name) => createGroup({ body: { name } }));
  const isReady = nameInput.trim() !== "";

  function submitForm() {
    if (isReady && !entry.isPending && displayNameInput.saveName()) entry.mutate(nameInput);
  }

  return (
    <Screen
      title={t("create.title")}
      footer={
        <Button
          label={t("create.submit")}
          disabled={!isReady}
          isLoading={entry.isPending}
          onPress={submitForm}
        />
      }
    >
      <Text color="textMuted">{t("create.hint")}</Text>
      <GroupNameField
        value={nameInput}
        error={entry.error && describeGroupError(entry.error)}
        onChangeText={setNameInput}
        onSubmitEditing={submitForm}
      />
      <DisplayNameField input={displayNameInput} />
    </Screen>
  );
}

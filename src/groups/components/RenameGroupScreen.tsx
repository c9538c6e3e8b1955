import { useLocalSearchParams } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { renameGroup } from "@/api/generated";
import { GroupNameField } from "@/groups/components/GroupNameField";
import { useGroupAction } from "@/groups/hooks/useGroupAction";
import { Button } from "@/ui/Button";
import { Screen } from "@/ui/Screen";
import { useDiscardConfirmation } from "@/ui/useDiscardConfirmation";

export function RenameGroupScreen() {
  const { t } = useTranslation(["groups", "common"]);
  const { groupId, name = "" } = useLocalSearchParams<{ groupId: string; name?: string }>();
  const [nameInput, setNameInput] = useState(name);
  const closeForm = useDiscardConfirmation(nameInput !== name);
  const { runAction, isPending } = useGroupAction();
  const isReady = nameInput.trim() !== "";

  function saveName() {
    const sendRequest = () => renameGroup({ path: { groupId }, body: { name: nameInput } });
    if (isReady && !isPending) runAction({ sendRequest, onDone: closeForm });
  }

  return (
    <Screen
      title={t("settings.rename")}
      footer={
        <Button
          label={t("common:actions.save")}
          disabled={!isReady}
          isLoading={isPending}
          onPress={saveName}
        />
      }
    >
      <GroupNameField value={nameInput} onChangeText={setNameInput} onSubmitEditing={saveName} />
    </Screen>
  );
}

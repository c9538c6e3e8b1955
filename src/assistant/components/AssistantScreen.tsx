import { router } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, StyleSheet } from "react-native";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";

import { Composer } from "@/assistant/components/Composer";
import { Conversation } from "@/assistant/components/Conversation";
import { clearConversation, conversationState, type Exchange } from "@/assistant/conversation";
import { useQuestionMutation } from "@/assistant/hooks/useQuestionMutation";
import { getServices } from "@/services/services";
import { useStoreSnapshot } from "@/state/useStoreSnapshot";
import { IconButton } from "@/ui/IconButton";
import { Screen } from "@/ui/Screen";

export function AssistantScreen() {
  const { t } = useTranslation(["assistant", "common", "coach"]);
  const exchanges = useStoreSnapshot(conversationState).exchanges as Exchange[];
  const mutation = useQuestionMutation();
  const [draft, setDraft] = useState("");

  function askQuestion(question: string) {
    if (mutation.isPending) return;
    Keyboard.dismiss();
    mutation.mutate(question);
  }

  function submitDraft() {
    askQuestion(draft.trim());
    setDraft("");
  }

  async function confirmClearing() {
    const isConfirmed = await getServices().dialogs.requestConfirmation({
      title: t("clear.title"),
      confirmLabel: t("common:actions.delete"),
      cancelLabel: t("common:actions.cancel"),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    clearConversation();
    mutation.reset();
  }

  const actions = (
    <>
      {exchanges.length > 0 && (
        <IconButton icon="trash-can-outline" label={t("clear.action")} onPress={confirmClearing} />
      )}
      <IconButton
        icon="school-outline"
        label={t("coach:title")}
        onPress={() => router.push("/coach")}
      />
    </>
  );

  return (
    <Screen kind="tab" title={t("common:tabs.assistant")} actions={actions} isScrollable={false}>
      <KeyboardAvoidingView automaticOffset behavior="padding" style={styles.content}>
        <Conversation
          exchanges={exchanges}
          openQuestion={mutation.isSuccess ? undefined : mutation.variables}
          error={mutation.error}
          onAsk={askQuestion}
        />
        <Composer
          value={draft}
          isBusy={mutation.isPending}
          onChange={setDraft}
          onSubmit={submitDraft}
        />
      </KeyboardAvoidingView>
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { flex: 1 } });

import { useMutation } from "@tanstack/react-query";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { CodeScreen } from "@/account/components/CodeScreen";
import { describeSignInError } from "@/account/errors";
import { requestSignInCode } from "@/api/generated";
import { languageState } from "@/i18n/language";
import { Button } from "@/ui/Button";
import { Screen } from "@/ui/Screen";
import { Text } from "@/ui/Text";
import { TextField } from "@/ui/TextField";

interface Props {
  title: string;
  initialEmail?: string;
  /** Rejects when the server refuses the code. */
  onSubmitCode: (email: string, code: string) => Promise<void>;
}

function sendCode(email: string) {
  return requestSignInCode({ body: { email, language: languageState.language } });
}

/** Asks for an email address, then for the code that was sent to it. */
export function EmailCodeFlow({ title, initialEmail = "", onSubmitCode }: Props) {
  const { t } = useTranslation("account");
  const [emailInput, setEmailInput] = useState(initialEmail);
  const email = emailInput.trim().toLowerCase();
  const codeRequest = useMutation({ mutationFn: sendCode });

  if (codeRequest.isSuccess) {
    const recipient = codeRequest.variables;
    return (
      <CodeScreen
        title={title}
        email={recipient}
        onSubmit={(code) => onSubmitCode(recipient, code)}
        onResend={() => sendCode(recipient)}
        onChangeEmail={codeRequest.reset}
      />
    );
  }

  const submitEmail = () => codeRequest.isPending || codeRequest.mutate(email);
  return (
    <Screen
      title={title}
      footer={
        <Button label={t("email.send")} isLoading={codeRequest.isPending} onPress={submitEmail} />
      }
    >
      <Text color="textMuted">{t("email.introduction")}</Text>
      <TextField
        label={t("email.label")}
        value={emailInput}
        error={codeRequest.error && describeSignInError(codeRequest.error)}
        autoFocus
        autoCapitalize="none"
        autoComplete="email"
        autoCorrect={false}
        inputMode="email"
        enterKeyHint="send"
        maxLength={254}
        onChangeText={setEmailInput}
        onSubmitEditing={submitEmail}
      />
    </Screen>
  );
}

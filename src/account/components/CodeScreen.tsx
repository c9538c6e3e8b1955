import { useMutation } from "@tanstack/react-query";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { describeSignInError } from "@/account/errors";
import { Button } from "@/ui/Button";
import { Notice } from "@/ui/Notice";
import { Screen } from "@/ui/Screen";
import { Text } from "@/ui/Text";
import { TextField } from "@/ui/TextField";
import { showToast } from "@/ui/Toast";

const CODE_LENGTH = 6;

interface Props {
  title: string;
  email: string;
  onSubmit: (code: string) => Promise<void>;
  onResend: () => Promise<unknown>;
  onChangeEmail: () => void;
}

export function CodeScreen({ title, email, onSubmit, onResend, onChangeEmail }: Props) {
  const { t } = useTranslation("account");
  const [code, setCode] = useState("");
  const submission = useMutation({ mutationFn: onSubmit });
  const resend = useMutation({
    mutationFn: onResend,
    onSuccess() {
      setCode("");
      submission.reset();
      showToast(t("code.resent"));
    },
  });

  function changeCode(text: string) {
    // A pasted code can have spaces or the words around it.
    const digits = text.replace(/\D/g, "").slice(0, CODE_LENGTH);
    if (digits === code || submission.isPending) return;
    setCode(digits);
    if (digits.length === CODE_LENGTH) submission.mutate(digits);
    else submission.reset();
  }

  return (
    <Screen
      title={title}
      footer={
        <Button
          label={t("code.confirm")}
          disabled={code.length < CODE_LENGTH}
          isLoading={submission.isPending}
          onPress={() => submission.mutate(code)}
        />
      }
    >
      <Text color="textMuted">{t("code.sentTo", { email })}</Text>
      <TextField
        label={t("code.label")}
        value={code}
        error={submission.error && describeSignInError(submission.error)}
        isLarge
        autoFocus
        autoComplete="one-time-code"
        inputMode="numeric"
        onChangeText={changeCode}
      />
      {resend.error && <Notice tone="warning" message={describeSignInError(resend.error)} />}
      <View>
        <Button
          variant="text"
          size="small"
          label={t("code.resend")}
          isLoading={resend.isPending}
          onPress={() => resend.mutate()}
        />
        <Button variant="text" size="small" label={t("code.changeEmail")} onPress={onChangeEmail} />
      </View>
    </Screen>
  );
}

import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import { accountState } from "@/account/accountState";
import { EmailCodeFlow } from "@/account/components/EmailCodeFlow";
import { signInWithCode } from "@/onboarding/onboardingState";
import { useStoreSnapshot } from "@/state/useStoreSnapshot";

async function submitCode(email: string, code: string): Promise<void> {
  if (!(await signInWithCode(email, code))) router.replace("/onboarding/level");
}

export function EmailSignInScreen() {
  const { t } = useTranslation("account");
  const { user } = useStoreSnapshot(accountState);
  return (
    <EmailCodeFlow
      title={t("email.signInTitle")}
      initialEmail={user?.email ?? ""}
      onSubmitCode={submitCode}
    />
  );
}

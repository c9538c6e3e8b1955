import { useMutation } from "@tanstack/react-query";
import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import { describeError } from "@/api/errors";
import { StepScreen } from "@/onboarding/components/StepScreen";
import { BottleIllustration } from "@/onboarding/illustrations/BottleIllustration";
import { signInWithoutEmail } from "@/onboarding/onboardingState";
import { Button } from "@/ui/Button";
import { Notice } from "@/ui/Notice";

export function AccountStepScreen() {
  const { t } = useTranslation("onboarding");
  const signIn = useMutation({ mutationFn: signInWithoutEmail });
  return (
    <StepScreen
      step="account"
      illustration={<BottleIllustration />}
      footer={
        <>
          {signIn.error && <Notice tone="warning" message={describeError(signIn.error)} />}
          <Button
            icon="email-outline"
            label={t("account.withEmail")}
            disabled={signIn.isPending}
            onPress={() => router.push("/onboarding/email")}
          />
          <Button
            variant="secondary"
            label={t("account.withoutEmail")}
            isLoading={signIn.isPending}
            onPress={() => signIn.mutate()}
          />
        </>
      }
    />
  );
}

import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import { setOfflineAccess } from "@/account/accountState";
import { CoverScreen } from "@/onboarding/components/CoverScreen";
import { Button } from "@/ui/Button";

export function SignedOutScreen({ hasEmail }: { hasEmail: boolean }) {
  const { t } = useTranslation("account");
  return (
    <CoverScreen
      title={t("expired.title")}
      message={t(hasEmail ? "expired.message" : "expired.deviceMessage")}
      footer={
        <>
          <Button
            label={t(hasEmail ? "email.signInTitle" : "expired.startAgain")}
            onPress={() => router.push(hasEmail ? "/onboarding/email" : "/onboarding/level")}
          />
          <Button
            variant="text"
            size="small"
            label={t("expired.later")}
            onPress={() => setOfflineAccess(true)}
          />
        </>
      }
    />
  );
}

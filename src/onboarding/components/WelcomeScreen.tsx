import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import { LANGUAGE_OPTIONS } from "@/account/languageOptions";
import { languageState, setLanguage } from "@/i18n/language";
import { CoverScreen } from "@/onboarding/components/CoverScreen";
import { useStoreSnapshot } from "@/state/useStoreSnapshot";
import { Button } from "@/ui/Button";
import { SegmentedControl } from "@/ui/SegmentedControl";

export function WelcomeScreen() {
  const { t } = useTranslation("onboarding");
  const { language } = useStoreSnapshot(languageState);
  return (
    <CoverScreen
      title={t("welcome.title")}
      message={t("welcome.message")}
      footer={
        <>
          <Button label={t("welcome.start")} onPress={() => router.push("/onboarding/level")} />
          <Button
            variant="text"
            size="small"
            label={t("welcome.signIn")}
            onPress={() => router.push("/onboarding/email")}
          />
        </>
      }
    >
      <SegmentedControl
        label={t("welcome.language")}
        options={LANGUAGE_OPTIONS}
        value={language}
        onChange={setLanguage}
      />
    </CoverScreen>
  );
}

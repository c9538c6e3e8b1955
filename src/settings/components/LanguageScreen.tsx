import { useTranslation } from "react-i18next";

import { LANGUAGE_OPTIONS } from "@/account/languageOptions";
import { updateProfile } from "@/account/profile";
import { type Language, languageState, setLanguage } from "@/i18n/language";
import { useStoreSnapshot } from "@/state/useStoreSnapshot";
import { OptionList } from "@/ui/OptionList";
import { Screen } from "@/ui/Screen";

function changeLanguage(language: Language): void {
  setLanguage(language);
  updateProfile({ language });
}

export function LanguageScreen() {
  const { t } = useTranslation("settings");
  const { language } = useStoreSnapshot(languageState);
  return (
    <Screen title={t("display.language")}>
      <OptionList options={LANGUAGE_OPTIONS} value={language} onChange={changeLanguage} />
    </Screen>
  );
}

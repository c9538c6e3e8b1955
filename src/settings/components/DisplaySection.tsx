import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import { LANGUAGE_NAMES, languageState } from "@/i18n/language";
import { useStoreSnapshot } from "@/state/useStoreSnapshot";
import { themeState } from "@/theme/theme";
import { ListRow } from "@/ui/ListRow";
import { ListSection } from "@/ui/ListSection";
import { useUnitFormatter } from "@/units/unitFormatter";

export function DisplaySection() {
  const { t } = useTranslation("settings");
  const { language } = useStoreSnapshot(languageState);
  const { choice } = useStoreSnapshot(themeState);
  const { getSymbol } = useUnitFormatter();
  return (
    <ListSection title={t("display.title")}>
      <ListRow
        icon="translate"
        title={t("display.language")}
        value={LANGUAGE_NAMES[language]}
        onPress={() => router.push("/settings/language")}
      />
      <ListRow
        icon="ruler"
        title={t("display.units")}
        value={[getSymbol("height"), getSymbol("speed"), getSymbol("weight")].join(", ")}
        onPress={() => router.push("/settings/units")}
      />
      <ListRow
        icon="theme-light-dark"
        title={t("display.theme")}
        value={t(`themes.${choice}`)}
        onPress={() => router.push("/settings/theme")}
      />
    </ListSection>
  );
}

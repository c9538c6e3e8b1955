import { useTranslation } from "react-i18next";

import { useStoreSnapshot } from "@/state/useStoreSnapshot";
import { setThemeChoice, themeState } from "@/theme/theme";
import { OptionList } from "@/ui/OptionList";
import { Screen } from "@/ui/Screen";

const THEMES = [
  { value: "system", icon: "cellphone" },
  { value: "light", icon: "white-balance-sunny" },
  { value: "dark", icon: "weather-night" },
  { value: "night", icon: "eye-outline" },
] as const;

export function ThemeScreen() {
  const { t } = useTranslation("settings");
  const { choice } = useStoreSnapshot(themeState);
  const options = THEMES.map((theme) => ({
    ...theme,
    label: t(`themes.${theme.value}`),
    description: theme.value === "night" ? t("themes.nightHint") : undefined,
  }));
  return (
    <Screen title={t("display.theme")}>
      <OptionList options={options} value={choice} onChange={setThemeChoice} />
    </Screen>
  );
}

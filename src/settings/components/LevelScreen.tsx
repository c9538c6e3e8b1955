import { useTranslation } from "react-i18next";

import { useUser } from "@/account/accountState";
import { LevelOptions } from "@/account/components/LevelOptions";
import { updateProfile } from "@/account/profile";
import { Screen } from "@/ui/Screen";

export function LevelScreen() {
  const { t } = useTranslation("settings");
  const user = useUser();
  return (
    <Screen title={t("fishing.level")}>
      <LevelOptions value={user.level} onChange={(level) => updateProfile({ level })} />
    </Screen>
  );
}

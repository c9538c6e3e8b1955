import { useTranslation } from "react-i18next";

import { useUser } from "@/account/accountState";
import { FishingStyleOptions } from "@/account/components/FishingStyleOptions";
import { updateProfile } from "@/account/profile";
import { Screen } from "@/ui/Screen";

export function FishingStyleScreen() {
  const { t } = useTranslation("settings");
  const user = useUser();
  return (
    <Screen title={t("fishing.style")}>
      <FishingStyleOptions value={user.style} onChange={(style) => updateProfile({ style })} />
    </Screen>
  );
}

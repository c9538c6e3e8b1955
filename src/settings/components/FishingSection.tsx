import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import { useHomeArea, useUser } from "@/account/accountState";
import { updateProfile } from "@/account/profile";
import { ListRow } from "@/ui/ListRow";
import { ListSection } from "@/ui/ListSection";
import { SwitchRow } from "@/ui/SwitchRow";

export function FishingSection() {
  const { t } = useTranslation(["settings", "account", "regulations"]);
  const user = useUser();
  const homeArea = useHomeArea();
  return (
    <ListSection title={t("fishing.title")}>
      <ListRow
        icon="map-marker-outline"
        title={t("account:area.title")}
        value={homeArea.name}
        onPress={() => router.push("/area")}
      />
      <ListRow
        icon="scale-balance"
        title={t("regulations:title")}
        onPress={() => router.push("/regulations")}
      />
      <ListRow
        icon="fish"
        title={t("fishing.level")}
        value={t(`account:levels.${user.level}.label`)}
        onPress={() => router.push("/settings/level")}
      />
      <ListRow
        icon="sail-boat"
        title={t("fishing.style")}
        value={t(`account:styles.${user.style}.label`)}
        onPress={() => router.push("/settings/style")}
      />
      <SwitchRow
        icon="weather-night"
        title={t("fishing.night")}
        subtitle={t("fishing.nightHint")}
        value={user.fishesAtNight}
        onChange={(fishesAtNight) => updateProfile({ fishesAtNight })}
      />
    </ListSection>
  );
}

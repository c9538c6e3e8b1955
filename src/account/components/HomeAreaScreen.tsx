import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import { useHomeArea } from "@/account/accountState";
import { AreaList } from "@/account/components/AreaList";
import { AreaPicker } from "@/account/components/AreaPicker";
import { profileState, setHomeArea } from "@/account/profile";
import type { Area } from "@/api/generated";
import { useStoreSnapshot } from "@/state/useStoreSnapshot";
import { closeScreen } from "@/ui/navigation";
import { Screen } from "@/ui/Screen";

function selectArea(area: Area): void {
  setHomeArea(area);
  closeScreen();
}

export function HomeAreaScreen() {
  const { t } = useTranslation("account");
  const homeArea = useHomeArea();
  const { recentAreas } = useStoreSnapshot(profileState);
  return (
    <Screen title={t("area.title")} subtitle={homeArea.name}>
      <AreaPicker onSelect={selectArea} onOpenMap={() => router.push("/area/map")}>
        {recentAreas.length > 0 && (
          <AreaList title={t("area.recent")} areas={recentAreas} onSelect={selectArea} />
        )}
      </AreaPicker>
    </Screen>
  );
}

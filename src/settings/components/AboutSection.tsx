import Constants from "expo-constants";
import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import { startTour } from "@/tour/tourState";
import { ListRow } from "@/ui/ListRow";
import { ListSection } from "@/ui/ListSection";

function repeatTour(): void {
  startTour();
  router.dismissTo("/");
}

export function AboutSection() {
  const { t } = useTranslation(["settings", "tour"]);
  return (
    <ListSection title={t("about.title")}>
      <ListRow icon="sign-direction" title={t("tour:repeat")} onPress={repeatTour} />
      <ListRow
        icon="shield-lock-outline"
        title={t("privacy.title")}
        onPress={() => router.push("/settings/privacy")}
      />
      <ListRow
        icon="database-outline"
        title={t("sources.title")}
        onPress={() => router.push("/settings/sources")}
      />
      <ListRow
        icon="information-outline"
        title={t("about.version")}
        value={Constants.expoConfig?.version}
      />
    </ListSection>
  );
}

import { useTranslation } from "react-i18next";

import { AboutSection } from "@/settings/components/AboutSection";
import { AccountRemovalSection } from "@/settings/components/AccountRemovalSection";
import { AccountSection } from "@/settings/components/AccountSection";
import { DisplaySection } from "@/settings/components/DisplaySection";
import { FishingSection } from "@/settings/components/FishingSection";
import { SubscriptionSection } from "@/settings/components/SubscriptionSection";
import { Screen } from "@/ui/Screen";

export function SettingsScreen() {
  const { t } = useTranslation("settings");
  return (
    <Screen title={t("title")}>
      <SubscriptionSection />
      <FishingSection />
      <DisplaySection />
      <AccountSection />
      <AboutSection />
      <AccountRemovalSection />
    </Screen>
  );
}

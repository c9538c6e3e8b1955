import { useTranslation } from "react-i18next";

import { AlertsSection } from "@/alerts/components/AlertsSection";
import { tokenState } from "@/api/tokens";
import { TrainingConsentSection } from "@/identification/components/TrainingConsentSection";
import { ExportSection } from "@/logbook/components/ExportSection";
import { AboutSection } from "@/settings/components/AboutSection";
import { AccountRemovalSection } from "@/settings/components/AccountRemovalSection";
import { AccountSection } from "@/settings/components/AccountSection";
import { DisplaySection } from "@/settings/components/DisplaySection";
import { FishingSection } from "@/settings/components/FishingSection";
import { SubscriptionSection } from "@/settings/components/SubscriptionSection";
import { useStoreSnapshot } from "@/state/useStoreSnapshot";
import { Screen } from "@/ui/Screen";

export function SettingsScreen() {
  const { t } = useTranslation("settings");
  const { hasTokens } = useStoreSnapshot(tokenState);
  return (
    <Screen title={t("title")}>
      <SubscriptionSection />
      <FishingSection />
      <AlertsSection />
      <DisplaySection />
      <AccountSection />
      <ExportSection />
      {hasTokens && <TrainingConsentSection />}
      <AboutSection />
      <AccountRemovalSection />
    </Screen>
  );
}

import { useTranslation } from "react-i18next";

import { ExportSection } from "@/logbook/components/ExportSection";
import { Screen } from "@/ui/Screen";

export function ExportScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t("tabs.logbook")}>
      <ExportSection />
    </Screen>
  );
}

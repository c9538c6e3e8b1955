import { useTranslation } from "react-i18next";

import { useHomeArea } from "@/account/accountState";
import { AlertsRow } from "@/alerts/components/AlertsRow";
import { ListSection } from "@/ui/ListSection";

export function AlertsSection() {
  const { t } = useTranslation("alerts");
  const { name } = useHomeArea();
  return (
    <ListSection footer={t("footer", { area: name })}>
      <AlertsRow />
    </ListSection>
  );
}

import { useTranslation } from "react-i18next";

import { Notice } from "@/ui/Notice";

export function NoRuleNotice() {
  const { t } = useTranslation("regulations");
  return <Notice tone="info" icon="help-circle" title={t("noRule")} message={t("noRuleMessage")} />;
}

import { useTranslation } from "react-i18next";

import { Screen } from "@/ui/Screen";
import { Skeleton } from "@/ui/Skeleton";

export function GroupsScreen() {
  const { t } = useTranslation();
  return (
    <Screen kind="tab" title={t("tabs.groups")}>
      <Skeleton />
    </Screen>
  );
}

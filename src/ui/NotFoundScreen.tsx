import { useTranslation } from "react-i18next";

import { EmptyState } from "@/ui/EmptyState";
import { Screen } from "@/ui/Screen";

export function NotFoundScreen() {
  const { t } = useTranslation();
  return (
    <Screen title="">
      <EmptyState
        picture="map-marker-question-outline"
        title={t("states.notFoundTitle")}
        message={t("states.notFoundMessage")}
      />
    </Screen>
  );
}

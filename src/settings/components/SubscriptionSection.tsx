import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import { useSubscriptionStatus } from "@/subscription/hooks/useSubscriptionStatus";
import { ListRow } from "@/ui/ListRow";
import { ListSection } from "@/ui/ListSection";

export function SubscriptionSection() {
  const { t } = useTranslation("subscription");
  const status = useSubscriptionStatus();
  return (
    <ListSection>
      <ListRow
        icon="star-circle-outline"
        title={t("name")}
        subtitle={status}
        onPress={() => router.push("/paywall")}
      />
    </ListSection>
  );
}

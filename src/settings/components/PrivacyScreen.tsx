import { useTranslation } from "react-i18next";

import { ListRow } from "@/ui/ListRow";
import { ListSection } from "@/ui/ListSection";
import { Screen } from "@/ui/Screen";

const TOPICS = [
  { key: "marks", icon: "map-marker-off-outline" },
  { key: "groups", icon: "account-group-outline" },
  { key: "storage", icon: "database-outline" },
  { key: "location", icon: "crosshairs-gps" },
  { key: "photos", icon: "camera-outline" },
  { key: "alerts", icon: "bell-outline" },
  { key: "tracking", icon: "eye-off-outline" },
] as const;

export function PrivacyScreen() {
  const { t } = useTranslation("settings");
  return (
    <Screen title={t("privacy.title")}>
      <ListSection>
        {TOPICS.map(({ key, icon }) => (
          <ListRow
            key={key}
            icon={icon}
            title={t(`privacy.${key}.title`)}
            subtitle={t(`privacy.${key}.text`)}
          />
        ))}
      </ListSection>
    </Screen>
  );
}

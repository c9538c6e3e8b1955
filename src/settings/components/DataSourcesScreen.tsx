import { useTranslation } from "react-i18next";

import { DATA_SOURCE_GROUPS } from "@/settings/dataSources";
import { ListRow } from "@/ui/ListRow";
import { ListSection } from "@/ui/ListSection";
import { Notice } from "@/ui/Notice";
import { Screen } from "@/ui/Screen";

export function DataSourcesScreen() {
  const { t } = useTranslation("settings");
  return (
    <Screen title={t("sources.title")}>
      <Notice tone="info" message={t("sources.disclaimer")} />
      {DATA_SOURCE_GROUPS.map(({ topic, isImported, sources }) => (
        <ListSection
          key={topic}
          title={t(`sources.topics.${topic}`)}
          footer={isImported ? t("sources.importedFooter") : undefined}
        >
          {sources.map(({ name, licence }) => (
            <ListRow key={name} title={name} subtitle={licence ?? t("sources.publicDomain")} />
          ))}
        </ListSection>
      ))}
      <ListSection>
        <ListRow title={t("sources.topics.species")} subtitle={t("sources.speciesText")} />
      </ListSection>
    </Screen>
  );
}

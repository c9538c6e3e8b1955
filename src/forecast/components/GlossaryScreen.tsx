import { useTranslation } from "react-i18next";

import { ListRow } from "@/ui/ListRow";
import { ListSection } from "@/ui/ListSection";
import { Notice } from "@/ui/Notice";
import { Screen } from "@/ui/Screen";

const SECTIONS = [
  {
    key: "verdict",
    terms: [
      { key: "score", icon: "check-circle-outline" },
      { key: "window", icon: "clock-outline" },
    ],
  },
  {
    key: "tide",
    terms: [
      { key: "stages", icon: "swap-vertical" },
      { key: "springs", icon: "moon-waning-crescent" },
      { key: "coefficient", icon: "arrow-expand-vertical" },
      { key: "height", icon: "ruler" },
      { key: "solunar", icon: "fish" },
    ],
  },
  {
    key: "weather",
    terms: [
      { key: "wind", icon: "weather-windy" },
      { key: "swell", icon: "waves" },
      { key: "shelter", icon: "shield-outline" },
      { key: "pressure", icon: "gauge" },
    ],
  },
] as const;

export function GlossaryScreen() {
  const { t } = useTranslation("forecast");
  return (
    <Screen title={t("glossary.title")}>
      <Notice tone="info" icon="lifebuoy" message={t("glossary.safety")} />
      {SECTIONS.map(({ key, terms }) => (
        <ListSection key={key} title={t(`glossary.sections.${key}`)}>
          {terms.map((term) => (
            <ListRow
              key={term.key}
              icon={term.icon}
              title={t(`glossary.terms.${term.key}.title`)}
              subtitle={t(`glossary.terms.${term.key}.text`)}
            />
          ))}
        </ListSection>
      ))}
    </Screen>
  );
}

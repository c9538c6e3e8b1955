import { useTranslation } from "react-i18next";

import type { AnglingMethod } from "@/api/generated";
import { useCatalogueNames } from "@/species/hooks/useCatalogueNames";

export function useMethodText(method: AnglingMethod) {
  const { t } = useTranslation("assistant");
  const { getTackleName } = useCatalogueNames();
  const hook = getTackleName("hooks", method.hook);
  return {
    technique: getTackleName("techniques", method.technique),
    bait: getTackleName("baits", method.bait),
    rig: getTackleName("rigs", method.rig),
    hook: method.hookSize ? t("card.hookSize", { hook, size: method.hookSize }) : hook,
    retrieve: getTackleName("retrieves", method.retrieve),
  };
}

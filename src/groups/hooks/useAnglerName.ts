import { useTranslation } from "react-i18next";

import type { Angler } from "@/api/generated";

/** Returns a function that names an angler, who may have cleared their display name. */
export function useAnglerName(): (angler: Angler) => string {
  const { t } = useTranslation("groups");
  return ({ displayName }) => displayName || t("unnamedAngler");
}

import { type Href, router } from "expo-router";
import { useTranslation } from "react-i18next";

import { IconButton } from "@/ui/IconButton";

/** The header buttons of a trip or a catch. */
export function DetailActions({ sharePath, editPath }: { sharePath: Href; editPath: Href }) {
  const { t } = useTranslation(["logbook", "common"]);
  return (
    <>
      <IconButton
        icon="share-variant-outline"
        label={t("links.share")}
        onPress={() => router.push(sharePath)}
      />
      <IconButton
        icon="pencil-outline"
        label={t("common:actions.edit")}
        onPress={() => router.push(editPath)}
      />
    </>
  );
}

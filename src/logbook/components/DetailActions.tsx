import { type Href, router } from "expo-router";
import { useTranslation } from "react-i18next";

import { IconButton } from "@/ui/IconButton";

interface Props {
  /** Null when the record cannot be shared. */
  sharePath: Href | null;
  editPath: Href;
}

/** The header buttons of a trip or a catch. */
export function DetailActions({ sharePath, editPath }: Props) {
  const { t } = useTranslation(["logbook", "common"]);
  return (
    <>
      {sharePath && (
        <IconButton
          icon="share-variant-outline"
          label={t("links.share")}
          onPress={() => router.push(sharePath)}
        />
      )}
      <IconButton
        icon="pencil-outline"
        label={t("common:actions.edit")}
        onPress={() => router.push(editPath)}
      />
    </>
  );
}

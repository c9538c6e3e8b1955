import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import { IconButton } from "@/ui/IconButton";

export function GlossaryButton() {
  const { t } = useTranslation("forecast");
  return (
    <IconButton icon="help" label={t("glossary.title")} onPress={() => router.push("/glossary")} />
  );
}

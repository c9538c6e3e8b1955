import type { ComponentProps } from "react";
import { useTranslation } from "react-i18next";

import { TextField } from "@/ui/TextField";

const MAX_NAME_LENGTH = 60;

export function GroupNameField(props: Omit<ComponentProps<typeof TextField>, "label">) {
  const { t } = useTranslation("groups");
  return (
    <TextField
      label={t("create.name")}
      autoFocus
      autoCapitalize="words"
      enterKeyHint="done"
      maxLength={MAX_NAME_LENGTH}
      {...props}
    />
  );
}

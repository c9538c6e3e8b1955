import { useTranslation } from "react-i18next";

import { TextField } from "@/ui/TextField";

const MAX_LENGTH = 2000;

export function NotesField({
  value,
  onChange,
}: {
  value: string;
  onChange: (text: string) => void;
}) {
  const { t } = useTranslation("catches");
  return (
    <TextField
      multiline
      label={t("fields.notes")}
      maxLength={MAX_LENGTH}
      value={value}
      onChangeText={onChange}
    />
  );
}

import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useUser } from "@/account/accountState";
import { validateDisplayName } from "@/account/displayName";
import { updateProfile } from "@/account/profile";

/** Asks for a display name inside another form, when the account has none yet. */
export function useDisplayNameInput() {
  const { t } = useTranslation("groups");
  const { displayName } = useUser();
  const [isNeeded] = useState(!displayName);
  const [value, setValue] = useState("");
  const [error, setError] = useState<string | null>(null);
  return {
    isNeeded,
    value,
    error,
    setText(text: string) {
      setValue(text);
      setError(null);
    },
    /** Returns false, and shows why, when the name is missing or looks like an email address. */
    saveName(): boolean {
      if (!isNeeded) return true;
      const name = value.trim();
      const nameError = name === "" ? t("displayName.required") : validateDisplayName(name);
      setError(nameError);
      if (!nameError) updateProfile({ displayName: name });
      return !nameError;
    },
  };
}

export type DisplayNameInput = ReturnType<typeof useDisplayNameInput>;

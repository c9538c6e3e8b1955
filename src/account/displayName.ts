import i18next from "i18next";

export const MAX_DISPLAY_NAME_LENGTH = 40;

/** Returns the error message for `name`, or null when it is valid. Other users see the name. */
export function validateDisplayName(name: string): string | null {
  return name.includes("@") ? i18next.t("account:displayNameIsEmail") : null;
}

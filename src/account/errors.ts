import i18next from "i18next";

import { en } from "@/account/locales";
import { describeError, getErrorCode } from "@/api/errors";

function isSignInErrorCode(code: string | null): code is keyof typeof en.errors {
  return code !== null && code in en.errors;
}

export function describeSignInError(error: unknown): string {
  const code = getErrorCode(error);
  // The code field accepts only six digits, so `invalid` always refers to the email.
  if (code === "invalid") return i18next.t("account:email.invalid");
  return isSignInErrorCode(code) ? i18next.t(`account:errors.${code}`) : describeError(error);
}

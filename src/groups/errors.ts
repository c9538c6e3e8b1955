import i18next from "i18next";

import { describeError, getErrorCode } from "@/api/errors";

const KNOWN_CODES = ["group_full", "group_limit", "invite_code_not_found"] as const;

export function describeGroupError(error: unknown): string {
  const code = KNOWN_CODES.find((knownCode) => knownCode === getErrorCode(error));
  return code ? i18next.t(`groups:errors.${code}`) : describeError(error);
}

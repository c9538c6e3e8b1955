import { isAxiosError } from "axios";
import i18next from "i18next";

import type { Error as ErrorBody } from "@/api/generated";

/** The server's error code, such as `pro_required`, or null for any other failure. */
export function getErrorCode(error: unknown): string | null {
  return (isAxiosError<ErrorBody>(error) && error.response?.data?.code) || null;
}

export function getErrorStatus(error: unknown): number | null {
  return (isAxiosError(error) && error.response?.status) || null;
}

/** True when no response arrived: no signal, a timeout or an unreachable server. */
export function isNetworkError(error: unknown): boolean {
  return isAxiosError(error) && !error.response;
}

/** The generic message, for an error that the caller has no specific text for. */
export function describeError(error: unknown): string {
  if (isNetworkError(error)) return i18next.t("errors.offline");
  return i18next.t(getErrorStatus(error) === 429 ? "errors.throttled" : "errors.unexpected");
}

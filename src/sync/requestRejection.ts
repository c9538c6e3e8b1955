import { isAxiosError } from "axios";

import type { Error as ErrorBody } from "@/api/generated";

/** Returns the error's body when the server rejected the request's content, so a retry would fail. */
export function getRequestRejection(error: unknown): ErrorBody | undefined {
  if (!isAxiosError<ErrorBody>(error)) return undefined;
  // A proxy can send a 413, with a body that is not the API's.
  if (error.response?.status === 413) return { code: "payload_too_large", detail: error.message };
  const isApiError = error.response?.status === 400 && Boolean(error.response.data?.code);
  return isApiError ? error.response?.data : undefined;
}

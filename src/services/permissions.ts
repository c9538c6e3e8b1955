/** `undetermined` can still be requested; `denied` changes only in the system settings. */
export type PermissionState = "granted" | "undetermined" | "denied";

export function getPermissionState(response: {
  granted: boolean;
  canAskAgain: boolean;
}): PermissionState {
  if (response.granted) return "granted";
  return response.canAskAgain ? "undetermined" : "denied";
}

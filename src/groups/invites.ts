import { createURL } from "expo-linking";
import i18next from "i18next";

import type { GroupDetails } from "@/api/generated";
import { getServices } from "@/services/services";
import { createPersistedState } from "@/state/persistedState";

const CODE_PATTERN = /^[A-Z0-9]{6}$/;

/** The code of an invite link until the signed-in layout opens it. */
export const pendingInviteState = createPersistedState<{ code: string | null }>(
  "invite",
  "device",
  { code: null },
);

export function setPendingInvite(code: string | null): void {
  pendingInviteState.code = code;
}

/** Accepts a code in any letter case, with spaces or hyphens, or a pasted link or invitation. */
export function parseInviteCode(text: string): string | null {
  const code = (/join\/(\w+)/i.exec(text)?.[1] ?? text).replace(/[\s-]/g, "").toUpperCase();
  return CODE_PATTERN.test(code) ? code : null;
}

export function sendInvitation({ name, inviteCode }: GroupDetails): Promise<void> {
  const link = createURL(`join/${inviteCode}`);
  const message = i18next.t("groups:invite.message", { name, code: inviteCode, link });
  return getServices().sharing.shareText(message);
}

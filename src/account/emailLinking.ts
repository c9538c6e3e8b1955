import i18next from "i18next";

import { accountState } from "@/account/accountState";
import { applyServerUser, synchronizeProfile, updateProfile } from "@/account/profile";
import { getErrorCode } from "@/api/errors";
import { addEmail, type Credentials } from "@/api/generated";
import { queryClient } from "@/api/queryClient";
import { saveTokens } from "@/api/tokens";
import { moveAccountStorage } from "@/database/accountStorage";
import { getServices } from "@/services/services";
import { createPersistedState } from "@/state/persistedState";
import { stopAccountSync } from "@/sync/accountSync";

/** The device account whose unsynced data has not been moved to the email account yet. */
const mergeState = createPersistedState<{ sourceId: string | null }>("merge", "account", {
  sourceId: null,
});

/** Also runs at launch, in case the app was killed during a merge. */
export async function finishAccountMerge(): Promise<void> {
  if (!mergeState.sourceId || !accountState.user) return;
  await moveAccountStorage(mergeState.sourceId, accountState.user.id);
  mergeState.sourceId = null;
}

/** The account's stores are kept, since a merge must not stop a recording. */
async function enterMergedAccount(credentials: Credentials): Promise<void> {
  stopAccountSync();
  mergeState.sourceId = accountState.user?.id ?? null;
  await saveTokens(credentials);
  accountState.user = credentials.user;
  await finishAccountMerge();
  void queryClient.invalidateQueries();
  if (credentials.user.homeAreaId) void synchronizeProfile();
  else updateProfile({ homeAreaId: accountState.homeArea?.id });
}

/** Resolves to false when the email has an account and the user declines the merge. */
export async function linkEmail(email: string, code: string): Promise<boolean> {
  try {
    const { data: credentials } = await addEmail({ body: { email, code } });
    await saveTokens(credentials);
    applyServerUser(credentials.user);
    return true;
  } catch (error) {
    if (getErrorCode(error) !== "merge_confirmation_required") throw error;
  }

  const confirmMerge = await getServices().dialogs.requestConfirmation({
    title: i18next.t("account:merge.title"),
    message: i18next.t("account:merge.message", { email }),
    confirmLabel: i18next.t("account:merge.confirm"),
    cancelLabel: i18next.t("actions.cancel"),
  });
  if (!confirmMerge) return false;
  await enterMergedAccount((await addEmail({ body: { email, code, confirmMerge } })).data);
  return true;
}

import i18next from "i18next";

import { checkForUnsyncedData, deleteAccount, signOutOfAccount } from "@/account/accountRemoval";
import { checkForUnsentShares } from "@/groups/shareQueue";
import { getServices } from "@/services/services";
import { showToast } from "@/ui/Toast";

function confirmDataLoss(title: string, message: string, confirmLabel: string): Promise<boolean> {
  return getServices().dialogs.requestConfirmation({
    title,
    message,
    confirmLabel,
    cancelLabel: i18next.t("actions.cancel"),
    isDestructive: true,
  });
}

async function describeSignOut(email: string | null): Promise<string> {
  if (email === null) return i18next.t("settings:signOut.withoutEmail");
  if (await checkForUnsyncedData()) return i18next.t("settings:signOut.unsynced");
  return i18next.t("settings:signOut.message", { email });
}

export async function requestSignOut(email: string | null): Promise<void> {
  const t = i18next.getFixedT(null, "settings");
  const [consequence, hasUnsentShares] = await Promise.all([
    describeSignOut(email),
    checkForUnsentShares(),
  ]);
  const message = consequence + (hasUnsentShares ? `\n\n${t("signOut.unsentShares")}` : "");
  if (await confirmDataLoss(t("signOut.title"), message, t("signOut.action"))) {
    await signOutOfAccount();
  }
}

export async function requestAccountDeletion(isPro: boolean): Promise<void> {
  const t = i18next.getFixedT(null, "settings");
  const message = t("deletion.message") + (isPro ? ` ${t("deletion.subscription")}` : "");
  if (await confirmDataLoss(t("deletion.title"), message, t("deletion.confirm"))) {
    await deleteAccount();
    showToast(t("deletion.done"));
  }
}

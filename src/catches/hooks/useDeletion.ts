import { useTranslation } from "react-i18next";

import type { Confirmation } from "@/services/dialogs";
import { getServices } from "@/services/services";
import { useLocalAction } from "@/ui/useLocalAction";

/** Returns a handler that runs `deleteAction` after the user confirms. */
export function useDeletion(
  question: Pick<Confirmation, "title" | "message">,
  deleteAction: () => Promise<void>,
): () => void {
  const { t } = useTranslation();
  const deletion = useLocalAction(async () => {
    const isConfirmed = await getServices().dialogs.requestConfirmation({
      ...question,
      confirmLabel: t("actions.delete"),
      cancelLabel: t("actions.cancel"),
      isDestructive: true,
    });
    if (isConfirmed) await deleteAction();
  });
  return () => deletion.mutate();
}

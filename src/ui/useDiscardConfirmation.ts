import { useNavigation } from "expo-router";
import { usePreventRemove } from "expo-router/react-navigation";
import { useRef } from "react";
import { useTranslation } from "react-i18next";

import { getServices } from "@/services/services";
import { closeScreen } from "@/ui/navigation";

/**
 * Asks before a form with changes is left by any route, including Android's back button.
 * Returns the function that closes the form without asking, for use after it is saved.
 */
export function useDiscardConfirmation(hasChanges: boolean): () => void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isSavedRef = useRef(false);

  usePreventRemove(hasChanges, async ({ data }) => {
    const mayLeave =
      isSavedRef.current ||
      (await getServices().dialogs.requestConfirmation({
        title: t("discard.title"),
        confirmLabel: t("discard.confirm"),
        cancelLabel: t("discard.cancel"),
        isDestructive: true,
      }));
    if (mayLeave) navigation.dispatch(data.action);
  });

  return () => {
    isSavedRef.current = true;
    closeScreen();
  };
}

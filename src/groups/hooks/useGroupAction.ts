import { useMutation } from "@tanstack/react-query";
import { useNavigation } from "expo-router";
import { useTranslation } from "react-i18next";

import { describeGroupError } from "@/groups/errors";
import { invalidateAllGroups } from "@/groups/queries";
import type { Confirmation } from "@/services/dialogs";
import { getServices } from "@/services/services";
import { showToast } from "@/ui/Toast";

interface GroupAction {
  sendRequest: () => Promise<unknown>;
  confirmation?: Pick<Confirmation, "title" | "message" | "confirmLabel">;
  /** Not called when the user has left the screen during the request. */
  onDone?: () => void;
}

/** Confirms a request, sends it and refetches the groups. A failure is shown in a toast. */
export function useGroupAction() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { mutate, isPending } = useMutation({
    async mutationFn({ sendRequest, confirmation, onDone }: GroupAction) {
      const options = { cancelLabel: t("actions.cancel"), isDestructive: true };
      const { dialogs } = getServices();
      if (confirmation && !(await dialogs.requestConfirmation({ ...confirmation, ...options }))) {
        return;
      }
      await sendRequest();
      if (navigation.isFocused()) onDone?.();
      await invalidateAllGroups();
    },
    onError: (error) => showToast(describeGroupError(error), "danger"),
  });
  return { runAction: mutate, isPending };
}

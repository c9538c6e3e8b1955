import { useMutation } from "@tanstack/react-query";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { writeDatabase } from "@/database/accountStorage";
import { getServices } from "@/services/services";
import { createRecord, deleteRecord, updateRecord } from "@/sync/records";
import { formatMarkerHeight, HEIGHT_LIMITS_M, parseMarkerHeight } from "@/tides/markerInput";
import type { HeightMarker } from "@/tides/tables";
import { useDiscardConfirmation } from "@/ui/useDiscardConfirmation";
import { useUnitFormatter } from "@/units/unitFormatter";

/** A stored marker, or a new one that has no `id` and possibly no height yet. */
export type MarkerDraft = Omit<HeightMarker, "id" | "version" | "heightM"> & {
  id?: string;
  heightM: number | null;
};

export function useMarkerForm(draft: MarkerDraft) {
  const { t } = useTranslation(["tides", "common"]);
  const units = useUnitFormatter();
  const [initialFields] = useState({
    name: draft.name,
    heightText: formatMarkerHeight(draft.heightM, units),
    isAlarmOn: draft.isAlarmOn,
    marginMinutes: draft.marginMinutes,
  });
  const [fields, setFields] = useState(initialFields);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const closeForm = useDiscardConfirmation(
    JSON.stringify(fields) !== JSON.stringify(initialFields),
  );
  const write = useMutation({ mutationFn: writeDatabase<unknown>, onSuccess: closeForm });

  const name = fields.name.trim();
  // Unedited text keeps the stored height, which a conversion to feet and back would round.
  const isHeightEdited = fields.heightText !== initialFields.heightText;
  const heightM = isHeightEdited ? parseMarkerHeight(fields.heightText, units) : draft.heightM;
  const heightError = t("marker.heightError", {
    min: units.formatQuantity("height", HEIGHT_LIMITS_M.min, 0).text,
    max: units.formatQuantity("height", HEIGHT_LIMITS_M.max, 0).text,
  });

  function saveMarker() {
    setIsSubmitted(true);
    if (name === "" || heightM === null) return;
    const values = {
      name,
      heightM,
      isAlarmOn: fields.isAlarmOn,
      marginMinutes: fields.marginMinutes,
    };
    write.mutate((transaction) =>
      draft.id
        ? updateRecord(transaction, "heightMarkers", draft.id, values)
        : createRecord(transaction, "heightMarkers", { ...draft, ...values }),
    );
  }

  async function confirmDeletion(id: string) {
    const isConfirmed = await getServices().dialogs.requestConfirmation({
      title: t("marker.deleteQuestion", { name: draft.name }),
      confirmLabel: t("common:actions.delete"),
      cancelLabel: t("common:actions.cancel"),
      isDestructive: true,
    });
    if (isConfirmed) write.mutate((transaction) => deleteRecord(transaction, "heightMarkers", id));
  }

  return {
    fields,
    changeFields: (changes: Partial<typeof fields>) => setFields({ ...fields, ...changes }),
    heightM,
    nameError: isSubmitted && name === "" ? t("marker.nameError") : null,
    heightError: isSubmitted && heightM === null ? heightError : null,
    isWriting: write.isPending || write.isSuccess,
    hasWriteFailed: write.isError,
    saveMarker,
    confirmDeletion,
  };
}

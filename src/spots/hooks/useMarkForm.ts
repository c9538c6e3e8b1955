import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useHomeArea } from "@/account/accountState";
import { useDeletion } from "@/catches/hooks/useDeletion";
import { writeDatabase } from "@/database/accountStorage";
import type { Position } from "@/map/camera";
import { formatCoordinates, parseCoordinates } from "@/spots/coordinates";
import { MAX_DEPTH_M } from "@/spots/markLimits";
import { createRecord, deleteRecord, updateRecord } from "@/sync/records";
import type { Row } from "@/sync/syncedTables";
import { showToast } from "@/ui/Toast";
import { useDiscardConfirmation } from "@/ui/useDiscardConfirmation";
import { useLocalAction } from "@/ui/useLocalAction";
import { parseDecimal } from "@/units/parseDecimal";
import { useUnitFormatter } from "@/units/unitFormatter";

/** `mark` is null for a new mark, which can have an `initialPosition`. */
export function useMarkForm(mark: Row<"marks"> | null, initialPosition: Position | null) {
  const { t } = useTranslation("spots");
  const units = useUnitFormatter();
  const homeArea = useHomeArea();
  const storedPosition = mark ? { lat: mark.lat, lon: mark.lon } : initialPosition;
  const storedDepthM = mark?.depthM ?? null;
  const [initialFields] = useState({
    name: mark?.name ?? "",
    coordinatesText: storedPosition ? formatCoordinates(storedPosition) : "",
    depthText: storedDepthM === null ? "" : units.formatQuantity("height", storedDepthM).value,
    seabed: mark?.seabed ?? null,
    isPrivate: mark?.isPrivate ?? true,
  });
  const [fields, setFields] = useState(initialFields);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const closeForm = useDiscardConfirmation(
    JSON.stringify(fields) !== JSON.stringify(initialFields),
  );

  // Unedited text keeps the stored value, which formatting and parsing would round.
  const parsedPosition =
    (fields.coordinatesText === initialFields.coordinatesText && storedPosition) ||
    parseCoordinates(fields.coordinatesText, homeArea.lon);
  const typedDepth = parseDecimal(fields.depthText);
  const depthM =
    fields.depthText === initialFields.depthText
      ? storedDepthM
      : typedDepth && units.convertForStorage("height", typedDepth);
  const position = typeof parsedPosition === "string" ? null : parsedPosition;
  const name = fields.name.trim();

  const maxDepth = units.formatQuantity("height", MAX_DEPTH_M, 0).text;
  const isDepthValid = depthM === null || (depthM >= 0 && depthM <= MAX_DEPTH_M);
  const errors = {
    name: name === "" ? t("form.nameError") : null,
    coordinates: typeof parsedPosition === "string" ? t(`form.errors.${parsedPosition}`) : null,
    depth: isDepthValid ? null : t("form.depthError", { max: maxDepth }),
  };

  const save = useLocalAction(async (validPosition: Position) => {
    const { seabed, isPrivate } = fields;
    const values = { ...validPosition, name, depthM, seabed, isPrivate };
    await writeDatabase<unknown>((transaction) =>
      mark
        ? updateRecord(transaction, "marks", mark.id, values)
        : createRecord(transaction, "marks", values),
    );
    showToast(t("form.saved"));
    closeForm();
  });

  function saveMark(): void {
    setIsSubmitted(true);
    if (position && !errors.name && !errors.depth) save.mutate(position);
  }

  const deleteMark = useDeletion(
    { title: t("form.deleteTitle", { name: mark?.name }), message: t("form.deleteMessage") },
    async () => {
      if (mark) await writeDatabase((transaction) => deleteRecord(transaction, "marks", mark.id));
      closeForm();
    },
  );

  return {
    fields,
    changeFields: (changes: Partial<typeof fields>) =>
      setFields((current) => ({ ...current, ...changes })),
    position,
    errors: isSubmitted ? errors : null,
    isSaving: save.isPending || save.isSuccess,
    saveMark,
    deleteMark,
  };
}

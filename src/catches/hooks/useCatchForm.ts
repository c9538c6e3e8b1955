import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useHomeArea } from "@/account/accountState";
import { type CatchEdits, type CatchValues, saveCatch } from "@/catches/catchActions";
import { isDuringSession } from "@/catches/catchTime";
import { useCatchRegion } from "@/catches/hooks/useCatchRegion";
import { useRegulationCheck } from "@/catches/hooks/useRegulationCheck";
import { useSpeciesSuggestions } from "@/catches/hooks/useSpeciesSuggestions";
import {
  formatMeasurements,
  type MeasurementTexts,
  parseMeasurements,
} from "@/catches/measurements";
import { findSession } from "@/catches/queries";
import { useLiveQuery } from "@/database/useLiveQuery";
import { useTimeFormatter } from "@/i18n/timeFormatter";
import { getServices } from "@/services/services";
import { showToast } from "@/ui/Toast";
import { useDiscardConfirmation } from "@/ui/useDiscardConfirmation";
import { useLocalAction } from "@/ui/useLocalAction";
import { useUnitFormatter } from "@/units/unitFormatter";

export type CatchForm = ReturnType<typeof useCatchForm>;

/** Keeps only the edits, so that a position or a synced change that arrives later is not lost. */
export function useCatchForm(record: CatchValues) {
  const { t } = useTranslation("catches");
  const units = useUnitFormatter();
  const { formatTime } = useTimeFormatter();
  const homeArea = useHomeArea();
  const [edits, setEdits] = useState<CatchEdits>({});
  const [textEdits, setTextEdits] = useState<Partial<MeasurementTexts>>({});
  const [isSubmitted, setIsSubmitted] = useState(false);
  const [timeError, setTimeError] = useState<string | null>(null);
  const closeForm = useDiscardConfirmation(Object.keys({ ...edits, ...textEdits }).length > 0);

  const { data: session } = useLiveQuery(findSession, record.sessionId);
  const trip = session && !session.isImplicit ? session : null;
  const edited = { ...record, ...edits };
  const regionCode = useCatchRegion(edited, trip);
  const suggestions = useSpeciesSuggestions(edited, regionCode ?? homeArea.regionCode);
  const texts = { ...formatMeasurements(record, units), ...textEdits };
  const measurements = parseMeasurements(texts, record, units);
  const answers = {
    species: edited.species ?? suggestions.preselectedId,
    confidence: edited.species ? edited.confidence : suggestions.confidence,
    lengthCm: measurements.length.value,
    weightKg: measurements.weight.value,
  };
  const check = useRegulationCheck({ ...edited, ...answers }, trip, regionCode);
  const released = edits.released ?? (record.released || (record.isDraft && !!check?.hasWarning));

  function validateTime(time: string): string | null {
    if (Date.parse(time) > getServices().clock.getTime()) return t("errors.futureTime");
    if (!trip?.start || isDuringSession(time, trip)) return null;
    const [start, end] = [trip.start, trip.end].map(
      (instant) => instant && formatTime(instant, trip.utcOffsetMinutes),
    );
    return end ? t("errors.outsideTrip", { start, end }) : t("errors.beforeTrip", { start });
  }

  function applyEdits(newEdits: CatchEdits): void {
    suggestions.freezeShortlist();
    if (newEdits.time) setTimeError(validateTime(newEdits.time));
    setEdits((previous) => ({ ...previous, ...newEdits }));
  }

  function setText(name: keyof MeasurementTexts, text: string): void {
    suggestions.freezeShortlist();
    setTextEdits((previous) => ({ ...previous, [name]: text }));
  }

  const saving = useLocalAction(async () => {
    suggestions.freezeShortlist();
    setIsSubmitted(true);
    const isValid = !measurements.length.error && !measurements.weight.error && !timeError;
    if (isValid) await saveCatch(record, { ...edits, ...answers, released, isDraft: false });
    getServices().haptics.play(isValid ? "success" : "error");
    showToast(t(isValid ? "saved" : "errors.checkFields"), isValid ? "success" : "danger");
    if (isValid) closeForm();
  });

  return {
    values: { ...edited, ...answers, released },
    texts,
    isSpeciesSuggested: !edited.species,
    errors: {
      length: isSubmitted ? measurements.length.error : null,
      weight: isSubmitted ? measurements.weight.error : null,
      time: timeError,
    },
    suggestions,
    check,
    saving,
    closeForm,
    applyEdits,
    setText,
  };
}

import { differenceInCalendarDays } from "date-fns";
import { useTranslation } from "react-i18next";

import type { Intent } from "@/api/generated";
import { capitalizeText, useTimeFormatter } from "@/i18n/timeFormatter";
import { useCatalogueNames } from "@/species/hooks/useCatalogueNames";
import { useUnitFormatter } from "@/units/unitFormatter";

/** Returns one label per slot that the server filled. */
export function useIntentLabels(intent: Intent): string[] {
  const { t } = useTranslation(["assistant", "common", "forecast"]);
  const { getSpeciesName, getTackleName } = useCatalogueNames();
  const { formatDate } = useTimeFormatter();
  const { formatDistance } = useUnitFormatter();
  const { dates, baitKind, bait, technique, maxDistanceKm } = intent;

  const days = dates.map((date) => formatDate(date, "shortWeekdayDay"));
  const isRange =
    dates.length > 2 &&
    differenceInCalendarDays(dates[dates.length - 1], dates[0]) === dates.length - 1;

  return [
    ...intent.species.map(getSpeciesName),
    ...intent.excludedSpecies.map((id) => t("slots.except", { name: getSpeciesName(id) })),
    isRange ? `${days[0]} – ${days.at(-1)}` : days.join(", "),
    intent.timeOfDay && t(`timesOfDay.${intent.timeOfDay}`),
    intent.tideStage && t(`common:tideStages.${intent.tideStage}`),
    intent.style && t(`forecast:style.${intent.style}`),
    technique && getTackleName("techniques", technique),
    bait ? getTackleName("baits", bait) : baitKind && t(`slots.${baitKind}`),
    intent.place?.name,
    intent.isOwnSpot && t("slots.ownSpots"),
    intent.isWreck && t("slots.wreck"),
    intent.isReef && t("slots.reef"),
    maxDistanceKm !== null && t("slots.within", { distance: formatDistance(maxDistanceKm).text }),
    intent.isSheltered && t("slots.sheltered"),
  ].flatMap((label) => (label ? [capitalizeText(label)] : []));
}

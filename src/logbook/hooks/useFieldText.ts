import { useTranslation } from "react-i18next";

import { getLocalDate } from "@/i18n/localTime";
import { useTimeFormatter } from "@/i18n/timeFormatter";
import { useCatalogueNames } from "@/species/hooks/useCatalogueNames";
import { formatCoordinates } from "@/spots/coordinates";
import type { FieldValues } from "@/sync/tables";
import { UNKNOWN_VALUE, useUnitFormatter } from "@/units/unitFormatter";

/** Describes the synced fields that mean something to an angler. */
export function useFieldText() {
  const { t } = useTranslation(["catches", "logbook"]);
  const { formatQuantity } = useUnitFormatter();
  const { formatDate, formatTime } = useTimeFormatter();
  const { getSpeciesName, getTackleName } = useCatalogueNames();

  type Formatter = (value: unknown, record: FieldValues) => string;
  const formatFlag: Formatter = (value) => t(value ? "logbook:issues.yes" : "logbook:issues.no");
  const formatDateTime: Formatter = (value, record) => {
    const [time, offset] = [String(value), Number(record.utcOffsetMinutes ?? 0)];
    return `${formatDate(getLocalDate(time, offset), "withYear")}, ${formatTime(time, offset)}`;
  };
  const formatters = {
    species: (value) => getSpeciesName(String(value)),
    name: String,
    spotName: String,
    quantity: String,
    lengthCm: (value) => formatQuantity("length", Number(value)).text,
    weightKg: (value) => formatQuantity("weight", Number(value)).text,
    depthM: (value) => formatQuantity("height", Number(value)).text,
    heightM: (value) => formatQuantity("height", Number(value)).text,
    bait: (value) => getTackleName("baits", String(value)),
    technique: (value) => getTackleName("techniques", String(value)),
    released: formatFlag,
    isPrivate: formatFlag,
    hideLocation: formatFlag,
    mode: (value) => t(value === "boat" ? "logbook:modes.boat" : "logbook:modes.foot"),
    time: formatDateTime,
    start: formatDateTime,
    end: formatDateTime,
    plannedStart: formatDateTime,
    plannedEnd: formatDateTime,
    lat: (lat, { lon }) => formatCoordinates({ lat: Number(lat), lon: Number(lon) }),
    photoId: () => t("logbook:issues.otherPhoto"),
    notes: String,
  } satisfies Record<string, Formatter>;
  type FieldName = keyof typeof formatters;

  return {
    listFields: (values: object) =>
      (Object.keys(formatters) as FieldName[]).filter((name) => name in values),
    getLabel: (name: FieldName) => t(`fields.${name}`),
    formatField(name: FieldName, record: FieldValues): string {
      const value = record[name] ?? "";
      return value === "" ? UNKNOWN_VALUE : formatters[name](value, record);
    },
  };
}

import { useTranslation } from "react-i18next";

import type { Formatters } from "@/forecast/verdictText";
import { useTimeFormatter } from "@/i18n/timeFormatter";
import { useUnitFormatter } from "@/units/unitFormatter";

export function useFormatters(): Formatters {
  const { t } = useTranslation(["forecast", "common"]);
  return { t, time: useTimeFormatter(), units: useUnitFormatter() };
}

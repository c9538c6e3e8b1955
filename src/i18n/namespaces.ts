import * as account from "@/account/locales";
import * as alerts from "@/alerts/locales";
import * as analysis from "@/analysis/locales";
import * as assistant from "@/assistant/locales";
import * as catches from "@/catches/locales";
import * as coach from "@/coach/locales";
import * as forecast from "@/forecast/locales";
import * as groups from "@/groups/locales";
import * as guidance from "@/guidance/locales";
import * as common from "@/i18n/locales";
import * as identification from "@/identification/locales";
import * as logbook from "@/logbook/locales";
import * as map from "@/map/locales";
import * as onboarding from "@/onboarding/locales";
import * as regulations from "@/regulations/locales";
import * as sessions from "@/sessions/locales";
import * as settings from "@/settings/locales";
import * as species from "@/species/locales";
import * as spots from "@/spots/locales";
import * as subscription from "@/subscription/locales";
import * as tides from "@/tides/locales";
import * as tour from "@/tour/locales";
import * as trophies from "@/trophies/locales";
import * as widgets from "@/widgets/locales";

/** Each feature keeps its texts, in every language, in its own `locales` directory. */
export const NAMESPACES = {
  account,
  alerts,
  analysis,
  assistant,
  catches,
  coach,
  common,
  forecast,
  groups,
  guidance,
  identification,
  logbook,
  map,
  onboarding,
  regulations,
  sessions,
  settings,
  species,
  spots,
  subscription,
  tides,
  tour,
  trophies,
  widgets,
};

declare module "i18next" {
  interface CustomTypeOptions {
    defaultNS: "common";
    resources: { [Name in keyof typeof NAMESPACES]: (typeof NAMESPACES)[Name]["en"] };
  }
}

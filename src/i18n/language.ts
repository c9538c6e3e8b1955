// Hermes has no Intl.PluralRules, and without it i18next chooses wrong French plurals.
import "intl-pluralrules";

import { getLocales } from "expo-localization";
import i18next from "i18next";
import { initReactI18next } from "react-i18next";
import { subscribeKey } from "valtio/utils";

import { NAMESPACES } from "@/i18n/namespaces";
import { createPersistedState } from "@/state/persistedState";

export const LANGUAGES = ["en", "fr", "es", "it", "pt"] as const;
export type Language = (typeof LANGUAGES)[number];

export const LANGUAGE_NAMES: Record<Language, string> = {
  en: "English",
  fr: "Français",
  es: "Español",
  it: "Italiano",
  pt: "Português",
};

/** The Portuguese texts are European. Plain `pt` has Brazilian plurals, where zero is singular. */
export function getLocaleTag(language: Language): string {
  return language === "pt" ? "pt-PT" : language;
}

function getDeviceLanguage(): Language {
  const matches = getLocales().flatMap(({ languageCode }) =>
    LANGUAGES.filter((language) => language === languageCode),
  );
  return matches[0] ?? "en";
}

function getResources(language: Language) {
  return Object.fromEntries(
    Object.entries(NAMESPACES).map(([name, texts]) => [name, texts[language]]),
  );
}

export const languageState = createPersistedState("language", "device", {
  language: getDeviceLanguage(),
});

export function setLanguage(language: Language): void {
  languageState.language = language;
}

void i18next.use(initReactI18next).init({
  lng: getLocaleTag(languageState.language),
  fallbackLng: "en",
  defaultNS: "common",
  resources: Object.fromEntries(
    LANGUAGES.map((language) => [getLocaleTag(language), getResources(language)]),
  ),
  initAsync: false,
  // Native text views do not interpret markup.
  interpolation: { escapeValue: false },
});

subscribeKey(
  languageState,
  "language",
  (language) => void i18next.changeLanguage(getLocaleTag(language)),
  true,
);

import { UTCDate } from "@date-fns/utc";
import { format, formatDistanceStrict, type Locale } from "date-fns";
import { enGB } from "date-fns/locale/en-GB";
import { es } from "date-fns/locale/es";
import { fr } from "date-fns/locale/fr";
import { it } from "date-fns/locale/it";
import { pt } from "date-fns/locale/pt";
import { getCalendars, getLocales } from "expo-localization";
import i18next from "i18next";

import { getLocaleTag, type Language, languageState } from "@/i18n/language";
import type { en } from "@/i18n/locales";
import { type Instant, shiftToLocalTime } from "@/i18n/localTime";
import { useStoreSnapshot } from "@/state/useStoreSnapshot";

type DateStyle = keyof (typeof en)["datePatterns"];

const DATE_LOCALES: Record<Language, Locale> = { en: enGB, fr, es, it, pt };

const US_DATE_PATTERNS: Partial<Record<DateStyle, string>> = {
  dayMonth: "MMM d",
  full: "EEEE, MMMM d",
  withYear: "MMM d, yyyy",
};

export function capitalizeText(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

export function createTimeFormatter(language: Language) {
  const locale = DATE_LOCALES[language];
  const t = i18next.getFixedT(getLocaleTag(language), "common");
  const timePattern = getCalendars()[0].uses24hourClock === false ? "h:mmaaa" : "HH:mm";

  const isUsEnglish = language === "en" && getLocales()[0].regionCode === "US";
  const getDatePattern = (style: DateStyle) =>
    (isUsEnglish && US_DATE_PATTERNS[style]) || t(`datePatterns.${style}`);
  const formatTime = (instant: Instant, utcOffsetMinutes: number) =>
    format(shiftToLocalTime(instant, utcOffsetMinutes), timePattern);

  return {
    /** "06:40", or "6:40am" on a phone with a 12-hour clock. */
    formatTime,

    formatTimeRange: (start: Instant, end: Instant, utcOffsetMinutes: number) =>
      `${formatTime(start, utcOffsetMinutes)}–${formatTime(end, utcOffsetMinutes)}`,

    /** Formats a `YYYY-MM-DD` date, in lower case where the language writes it so. */
    formatDate: (localDate: string, style: DateStyle) =>
      format(new UTCDate(localDate), getDatePattern(style), { locale }),

    /** "3 hours ago". */
    formatAge: (instant: Instant, currentTime: number) =>
      formatDistanceStrict(
        Math.min(new Date(instant).getTime(), currentTime - 60_000),
        currentTime,
        {
          locale,
          addSuffix: true,
        },
      ),

    /** "3 h 05 min", or "45 min" under an hour. */
    formatDuration(durationMs: number) {
      const totalMinutes = Math.round(durationMs / 60_000);
      if (totalMinutes < 60) return `${totalMinutes} min`;
      const minutes = String(totalMinutes % 60).padStart(2, "0");
      return `${Math.floor(totalMinutes / 60)} h ${minutes} min`;
    },
  };
}

export type TimeFormatter = ReturnType<typeof createTimeFormatter>;

export function useTimeFormatter(): TimeFormatter {
  return createTimeFormatter(useStoreSnapshot(languageState).language);
}

/** For code outside React, such as notifications and widgets. */
export function getTimeFormatter(): TimeFormatter {
  return createTimeFormatter(languageState.language);
}

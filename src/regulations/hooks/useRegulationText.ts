import { useTranslation } from "react-i18next";

import type { ClosedPeriod, Regulation } from "@/api/generated";
import { joinTexts } from "@/i18n/joinTexts";
import { languageState } from "@/i18n/language";
import { useTimeFormatter } from "@/i18n/timeFormatter";
import type { Finding } from "@/regulations/checkCatch";
import { findStrictestLimit, prohibitsRetention } from "@/regulations/limits";
import { useStoreSnapshot } from "@/state/useStoreSnapshot";
import { useUnitFormatter } from "@/units/unitFormatter";

const LEAP_YEAR = 2000;

const preventLineBreaks = (text: string) => text.replaceAll(" ", "\u00A0");

export function useRegulationText() {
  const { t } = useTranslation("regulations");
  const { language } = useStoreSnapshot(languageState);
  const { formatDate } = useTimeFormatter();
  const { convertForDisplay, convertForStorage, formatQuantity } = useUnitFormatter();

  /** Rounds a minimum up and a maximum down, so that a fish of the displayed size passes. */
  function formatSize(sizeCm: number, field: "minSizeCm" | "maxSizeCm") {
    const tenths = Number((convertForDisplay("length", sizeCm) * 10).toFixed(3));
    const roundedTenths = field === "minSizeCm" ? Math.ceil(tenths) : Math.floor(tenths);
    return formatQuantity("length", convertForStorage("length", roundedTenths / 10));
  }

  const formatMonthDay = (monthDay: string) =>
    preventLineBreaks(formatDate(`${LEAP_YEAR}-${monthDay}`, "dayMonth"));
  const formatPeriod = ({ start, end }: ClosedPeriod) =>
    `${formatMonthDay(start)} – ${formatMonthDay(end)}`;

  function formatSourceDate(sourceDate: string | null): string {
    if (sourceDate === null) return t("undated");
    const [year, month, day] = sourceDate.split("-");
    if (day) return formatDate(sourceDate, "withYear");
    return month ? formatDate(`${sourceDate}-01`, "monthYear") : year;
  }

  /** The strictest limits of `rules` on one line. It is empty for a rule with only notes. */
  function describeLimits(rules: Regulation[]): string {
    if (rules.some(prohibitsRetention)) return t("findings.noRetention.title");
    const minimum = findStrictestLimit(rules, "minSizeCm");
    const maximum = findStrictestLimit(rules, "maxSizeCm");
    const bag = findStrictestLimit(rules, "bagLimit");
    const periods = [...new Set(rules.flatMap((rule) => rule.closedPeriods.map(formatPeriod)))];
    const limits = [
      minimum && t("limits.minimum", { size: formatSize(minimum.value, "minSizeCm").text }),
      maximum && t("limits.maximum", { size: formatSize(maximum.value, "maxSizeCm").text }),
      bag && t("limits.bag", { limit: bag.value }),
    ];
    return joinTexts([
      ...limits.map((limit) => limit && preventLineBreaks(limit)),
      // A bag limit alone would read as if any size could be kept.
      bag && !minimum && !maximum && t("limits.noSize"),
      periods.length > 0 && t("limits.closed", { periods: periods.join(", ") }),
    ]);
  }

  function formatFindingLimit(finding: Finding): string {
    switch (finding.kind) {
      case "noRetention":
        return "";
      case "closedSeason":
        return formatPeriod(finding.period);
      case "undersize":
        return formatSize(finding.value, "minSizeCm").text;
      case "oversize":
        return formatSize(finding.value, "maxSizeCm").text;
      case "bagExceeded":
      case "bagFilled":
        return String(finding.value);
    }
  }

  return {
    describeLimits,
    formatSize,
    describeFinding: (finding: Finding) => ({
      title: t(`findings.${finding.kind}.title`),
      message: t(`findings.${finding.kind}.message`, { limit: formatFindingLimit(finding) }),
    }),
    describeSource: (rule: Regulation) =>
      joinTexts([rule.source, preventLineBreaks(formatSourceDate(rule.sourceDate))]),
    getNotes: (rule: Regulation) => rule.noteTranslations[language] ?? rule.notes,
  };
}

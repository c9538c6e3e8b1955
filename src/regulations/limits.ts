import type { ClosedPeriod, Regulation } from "@/api/generated";

/** Null when it is not known, so that shore and boat rules both apply. */
export type AnglingStyle = "shore" | "boat" | null;

type LimitField = "minSizeCm" | "maxSizeCm" | "bagLimit";

export function isOutOfDate(rule: Regulation, localDate: string): boolean {
  const isExpired = rule.validUntil !== null && rule.validUntil < localDate;
  return isExpired || rule.sourceDate === null || rule.sourceType === "secondary";
}

/** Returns the rules for a fish, current ones first and reference sizes last. Expired ones apply. */
export function selectRules(
  regulations: Regulation[],
  speciesId: string,
  localDate: string,
  style: AnglingStyle,
): Regulation[] {
  const getSortKey = (rule: Regulation) =>
    2 * Number(rule.isReferenceSize) + Number(isOutOfDate(rule, localDate));
  return regulations
    .filter((rule) => rule.species === speciesId)
    .filter((rule) => rule.scope === "all" || style === null || rule.scope === style)
    .filter((rule) => rule.validFrom === null || rule.validFrom <= localDate)
    .sort((first, second) => getSortKey(first) - getSortKey(second));
}

/** Returns the strictest value of `field` and the first rule that sets it. */
export function findStrictestLimit(rules: Regulation[], field: LimitField) {
  const limits = rules.flatMap((rule) => {
    const value = rule[field];
    return value === null ? [] : [{ rule, value }];
  });
  const sign = field === "minSizeCm" ? -1 : 1;
  return limits.sort((first, second) => sign * (first.value - second.value)).at(0);
}

function isWithinPeriod({ start, end }: ClosedPeriod, monthDay: string): boolean {
  return start <= end ? start <= monthDay && monthDay <= end : start <= monthDay || monthDay <= end;
}

export function findClosure(rules: Regulation[], localDate: string) {
  return rules
    .flatMap((rule) => rule.closedPeriods.map((period) => ({ rule, period })))
    .find(({ period }) => isWithinPeriod(period, localDate.slice(5)));
}

export function prohibitsRetention(rule: Regulation): boolean {
  return rule.isRetentionProhibited || rule.bagLimit === 0;
}

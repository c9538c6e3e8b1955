import type { ClosedPeriod, Regulation } from "@/api/generated";
import { getLocalDate, type Instant } from "@/i18n/localTime";
import {
  type AnglingStyle,
  findClosure,
  findStrictestLimit,
  prohibitsRetention,
  selectRules,
} from "@/regulations/limits";

interface CountedCatch {
  species: string | null;
  quantity: number;
  released: boolean;
  time: Instant;
  utcOffsetMinutes: number;
}

export interface CandidateCatch extends CountedCatch {
  species: string;
  lengthCm: number | null;
  style: AnglingStyle;
}

export type Finding = { rule: Regulation } & (
  | { kind: "noRetention" }
  | { kind: "closedSeason"; period: ClosedPeriod }
  | { kind: "undersize" | "oversize" | "bagExceeded" | "bagFilled"; value: number }
);

export interface RegulationCheck {
  localDate: string;
  /** Empty when no rule is on file. */
  rules: Regulation[];
  findings: Finding[];
  hasWarning: boolean;
}

// Absorbs the rounding error of a length that was entered in inches.
const LENGTH_TOLERANCE_CM = 0.005;

function checkSeason(rules: Regulation[], localDate: string): Finding[] {
  const closure = findClosure(rules, localDate);
  return closure ? [{ kind: "closedSeason", ...closure }] : [];
}

function checkLength(rules: Regulation[], lengthCm: number | null): Finding[] {
  if (lengthCm === null) return [];
  const minimum = findStrictestLimit(rules, "minSizeCm");
  if (minimum && lengthCm < minimum.value - LENGTH_TOLERANCE_CM) {
    return [{ kind: "undersize", ...minimum }];
  }
  const maximum = findStrictestLimit(rules, "maxSizeCm");
  if (maximum && lengthCm > maximum.value + LENGTH_TOLERANCE_CM) {
    return [{ kind: "oversize", ...maximum }];
  }
  return [];
}

/** Counts the candidate as kept, so that the warning stays after Released is preselected. */
function checkBag(rules: Regulation[], candidate: CandidateCatch, kept: CountedCatch[]): Finding[] {
  const countExcess = (rule: Regulation) => {
    const speciesIds = new Set<string | null>([rule.species, ...rule.sharedBagSpecies]);
    const keptCount = kept
      .filter(({ species }) => speciesIds.has(species))
      .reduce((sum, { quantity }) => sum + quantity, candidate.quantity);
    return keptCount - (rule.bagLimit ?? Infinity);
  };
  const findLimit = (predicate: (rule: Regulation) => boolean) =>
    findStrictestLimit(rules.filter(predicate), "bagLimit");

  const exceededLimit = findLimit((rule) => countExcess(rule) > 0);
  if (exceededLimit) return [{ kind: "bagExceeded", ...exceededLimit }];
  const filledLimit = findLimit((rule) => countExcess(rule) === 0);
  return filledLimit && !candidate.released ? [{ kind: "bagFilled", ...filledLimit }] : [];
}

export function isWarning(finding: Finding): boolean {
  return finding.kind !== "bagFilled";
}

/** `otherCatches` can be of any day and species, and must not include `candidate`. */
export function checkCatch(
  regulations: Regulation[],
  candidate: CandidateCatch,
  otherCatches: CountedCatch[],
): RegulationCheck {
  const localDate = getLocalDate(candidate.time, candidate.utcOffsetMinutes);
  const rules = selectRules(regulations, candidate.species, localDate, candidate.style);
  const kept = otherCatches.filter(
    (other) => !other.released && getLocalDate(other.time, other.utcOffsetMinutes) === localDate,
  );
  const prohibition = rules.find(prohibitsRetention);
  const findings: Finding[] = prohibition
    ? [{ kind: "noRetention", rule: prohibition }]
    : [
        ...checkSeason(rules, localDate),
        ...checkLength(rules, candidate.lengthCm),
        ...checkBag(rules, candidate, kept),
      ];
  const warnings = findings.filter(isWarning);
  const hasWarning = warnings.length > 0;
  return { localDate, rules, findings: hasWarning ? warnings : findings, hasWarning };
}

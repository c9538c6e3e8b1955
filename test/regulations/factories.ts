import type { Regulation } from "@/api/generated";
import type { CandidateCatch } from "@/regulations/checkCatch";

export const BASS = "dicentrarchus-labrax";

let lastId = 0;

export function buildRegulation(values: Partial<Regulation> = {}): Regulation {
  return {
    id: ++lastId,
    regionCode: "UK-ENG",
    species: BASS,
    scope: "all",
    minSizeCm: null,
    maxSizeCm: null,
    isReferenceSize: false,
    bagLimit: null,
    sharedBagSpecies: [],
    isRetentionProhibited: false,
    closedPeriods: [],
    closedFrom: null,
    closedTo: null,
    validFrom: null,
    validUntil: null,
    source: "Test fixture",
    sourceUrl: null,
    sourceDate: "2026-01-26",
    sourceType: "legal_text",
    notes: "",
    noteTranslations: {},
    updatedAt: "2026-01-26T00:00:00Z",
    ...values,
  };
}

export function buildCandidate(values: Partial<CandidateCatch> = {}): CandidateCatch {
  return {
    species: BASS,
    lengthCm: null,
    quantity: 1,
    released: false,
    time: "2026-06-15T12:00:00Z",
    utcOffsetMinutes: 0,
    style: "shore",
    ...values,
  };
}

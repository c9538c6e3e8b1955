import type { Regulation } from "@/api/generated";
import { type CandidateCatch, checkCatch } from "@/regulations/checkCatch";
import { buildCandidate, buildRegulation } from "@/test/regulations/factories";

type CatchValues = Partial<CandidateCatch>;

function runCheck(
  rules: Partial<Regulation>[],
  candidate: CatchValues,
  others: CatchValues[] = [],
) {
  return checkCatch(
    rules.map(buildRegulation),
    buildCandidate(candidate),
    others.map(buildCandidate),
  );
}

function listKinds(...args: Parameters<typeof runCheck>) {
  return runCheck(...args).findings.map(({ kind }) => kind);
}

describe("size", () => {
  test.each([
    [30, ["undersize"]],
    [37.9, ["undersize"]],
    [38, []],
    [60, []],
    [60.1, ["oversize"]],
    [null, []],
  ])("%s cm against a slot of 38 to 60 cm gives %j", (lengthCm, expected) => {
    expect(listKinds([{ minSizeCm: 38, maxSizeCm: 60 }], { lengthCm })).toEqual(expected);
  });

  test("a length converted from inches passes at exactly the minimum", () => {
    expect(listKinds([{ minSizeCm: 71.12 }], { lengthCm: 71.11999999999999 })).toEqual([]);
  });

  test("the largest minimum wins", () => {
    const { findings } = runCheck([{ minSizeCm: 36 }, { minSizeCm: 42 }], { lengthCm: 40 });
    expect(findings).toMatchObject([{ kind: "undersize", value: 42 }]);
  });

  test("a current rule is cited before an unofficial one with the same limit", () => {
    const rules = [{ minSizeCm: 42, sourceType: "secondary" as const }, { minSizeCm: 42 }];
    expect(runCheck(rules, { lengthCm: 40 }).findings[0].rule.sourceType).toBe("legal_text");
  });
});

describe("closed season", () => {
  const rule = { closedPeriods: [{ start: "12-01", end: "02-29" }] };

  test.each([
    ["2026-11-30", false],
    ["2026-12-01", true],
    ["2027-01-01", true],
    ["2028-02-29", true],
    ["2027-03-01", false],
  ])("across New Year, %s gives hasWarning %s", (date, expected) => {
    expect(runCheck([rule], { time: `${date}T12:00:00Z` }).hasWarning).toBe(expected);
  });

  test("uses the local date of the catch", () => {
    expect(listKinds([rule], { time: "2026-12-01T03:00:00Z", utcOffsetMinutes: -480 })).toEqual([]);
  });

  test("checks every period of a rule", () => {
    const closedPeriods = [...rule.closedPeriods, { start: "06-15", end: "06-15" }];
    expect(listKinds([{ closedPeriods }], {})).toEqual(["closedSeason"]);
  });
});

describe("bag limit", () => {
  test("the fish that fills the bag is information", () => {
    expect(runCheck([{ bagLimit: 2 }], {}, [{}])).toMatchObject({
      findings: [{ kind: "bagFilled" }],
      hasWarning: false,
    });
  });

  test("the candidate's quantity counts", () => {
    expect(listKinds([{ bagLimit: 2 }], { quantity: 3 })).toEqual(["bagExceeded"]);
  });

  test("the warning stays after the candidate is marked as released", () => {
    expect(listKinds([{ bagLimit: 1 }], { released: true }, [{}])).toEqual(["bagExceeded"]);
  });

  test("an undersize fish is not said to fill the bag", () => {
    expect(listKinds([{ bagLimit: 1, minSizeCm: 42 }], { lengthCm: 30 })).toEqual(["undersize"]);
  });

  test("a released candidate does not fill the bag", () => {
    expect(listKinds([{ bagLimit: 1 }], { released: true })).toEqual([]);
  });

  test.each<CatchValues>([
    { released: true },
    { species: "gadus-morhua" },
    { time: "2026-06-14T23:59:00Z" },
  ])("another catch with %j does not count", (other) => {
    expect(listKinds([{ bagLimit: 2 }], {}, [other])).toEqual([]);
  });

  test("fish kept at 13:00 and 19:00 in Los Angeles count as one day", () => {
    const earlier = { time: "2026-06-15T20:00:00Z", utcOffsetMinutes: -420 };
    const later = { time: "2026-06-16T02:00:00Z", utcOffsetMinutes: -420 };
    expect(listKinds([{ bagLimit: 1 }], later, [earlier])).toEqual(["bagExceeded"]);
  });

  test("species that share the bag count", () => {
    const rule = { bagLimit: 1, sharedBagSpecies: ["gadus-morhua"] };
    expect(listKinds([rule], {}, [{ species: "gadus-morhua" }])).toEqual(["bagExceeded"]);
  });

  test.each([{ bagLimit: 0 }, { isRetentionProhibited: true }])(
    "%j prohibits retention",
    (rule) => {
      expect(listKinds([rule], {})).toEqual(["noRetention"]);
    },
  );
});

describe("rule selection", () => {
  test.each([
    ["shore", false],
    ["boat", true],
    [null, true],
  ] as const)("a boat rule with style %s gives hasWarning %s", (style, expected) => {
    expect(runCheck([{ scope: "boat", bagLimit: 0 }], { style }).hasWarning).toBe(expected);
  });

  test("an expired rule still warns", () => {
    expect(runCheck([{ validUntil: "2024-12-31", bagLimit: 0 }], {}).hasWarning).toBe(true);
  });

  test.each([{ validFrom: "2026-06-16" }, { species: "gadus-morhua" }])(
    "a rule with %j does not apply",
    (rule) => {
      expect(runCheck([rule], {}).rules).toEqual([]);
    },
  );
});

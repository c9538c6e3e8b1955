import { filterFix } from "@/location/fixFilter";
import { buildFix, START_TIME } from "@/test/location/factories";

function listAcceptedSeconds(fixes) {
  let history = { latestFix: null, candidateFix: null } as Parameters<typeof filterFix>[0];
  return fixes
    .filter((fix) => (history = filterFix(history, fix)).latestFix === fix)
    .map((fix) => (fix.time - START_TIME) / 1000);
}

test("a wrong first fix is never accepted", () => {
  expect(listAcceptedSeconds([buildFix(0, 500_000), buildFix(1), buildFix(2)])).toEqual([2]);
});

test("a boat at 60 knots is followed", () => {
  const fixes = [0, 10, 20].map((seconds) => buildFix(seconds, seconds * 31));

  expect(listAcceptedSeconds(fixes)).toEqual([10, 20]);
});

test("a distant position that persists for 45 s replaces the accepted one", () => {
  const distantFixes = [2, 20, 46, 47, 48].map((seconds) => buildFix(seconds, 50_000));

  expect(listAcceptedSeconds([buildFix(0), buildFix(1), ...distantFixes])).toEqual([1, 47, 48]);
});

test("a repeated or late fix is rejected", () => {
  const fixes = [0, 2, 2, 1, 3].map((seconds) => buildFix(seconds));

  expect(listAcceptedSeconds(fixes)).toEqual([2, 3]);
});

test("fixes resume after the clock is set back an hour", () => {
  const fixes = [3600, 3601, 2, 3].map((seconds) => buildFix(seconds));

  expect(listAcceptedSeconds(fixes)).toEqual([3601, 3]);
});

import { getLocalDate } from "@/i18n/localTime";
import { createTimeFormatter } from "@/i18n/timeFormatter";

const english = createTimeFormatter("en");

test("a time uses the given offset, including half hours", () => {
  expect(english.formatTime("2027-01-10T12:00:00Z", -210)).toBe("08:30");
});

test("the local date can precede the UTC date", () => {
  expect(getLocalDate("2027-01-10T03:00:00Z", -480)).toBe("2027-01-09");
});

test("a date follows the language's pattern", () => {
  expect(createTimeFormatter("es").formatDate("2027-05-17", "full")).toBe("lunes 17 de mayo");
});

test("an English date on a US phone has the month first", () => {
  jest
    .spyOn(jest.requireMock("expo-localization"), "getLocales")
    .mockReturnValueOnce([{ regionCode: "US" }]);

  expect(createTimeFormatter("en").formatDate("2027-05-17", "full")).toBe("Monday, May 17");
});

test("a duration rounds up into the next hour", () => {
  expect(english.formatDuration(119.8 * 60_000)).toBe("2 h 00 min");
});

import i18next from "i18next";

import { LANGUAGES } from "@/i18n/language";
import { NAMESPACES } from "@/i18n/namespaces";

function listPlaceholdersByKey(texts, prefix = "") {
  return Object.entries(texts).flatMap(([key, value]) =>
    typeof value === "string"
      ? [`${prefix}${key} ${[...new Set(value.match(/{{\w+/g))].sort()}`]
      : listPlaceholdersByKey(value, `${prefix}${key}.`),
  );
}

describe.each(LANGUAGES.filter((language) => language !== "en"))("%s", (language) => {
  test.each(Object.keys(NAMESPACES))("%s has the English keys and placeholders", (name) => {
    expect(listPlaceholdersByKey(NAMESPACES[name][language]).sort()).toEqual(
      listPlaceholdersByKey(NAMESPACES[name].en).sort(),
    );
  });

  test("has every permission prompt", () => {
    const { ios } = jest.requireActual(`@/i18n/permissions/${language}.json`);

    expect(Object.keys(ios)).toEqual(
      Object.keys(jest.requireActual("@/i18n/permissions/en.json").ios),
    );
  });
});

test("zero is singular in French", () => {
  expect(i18next.services.pluralResolver.getSuffix("fr", 0)).toBe("_one");
});

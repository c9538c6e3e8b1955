import "@/test/environment";

import i18next from "i18next";

import { setLanguage } from "@/i18n/language";

test("zero is plural in Portuguese", () => {
  setLanguage("pt");

  expect(i18next.t("sessions:fishCount", { count: 0 })).toBe("0 peixes");
});

import type { Language } from "@/i18n/language";
import { SPECIES } from "@/species/catalogue";
import { searchByName } from "@/species/search";

function searchIds(query: string, language: Language = "en") {
  return searchByName(SPECIES, query, language).map(({ id }) => id);
}

test.each([
  ["EGLEFIN", "melanogrammus-aeglefinus"],
  ["  pez limon ", "seriola-dumerili"],
  ["hálibut atl", "hippoglossus-hippoglossus"],
  ["lythe", "pollachius-pollachius"],
  ["gadus mor", "gadus-morhua"],
  ["thick lipped", "chelon-labrosus"],
  ["couch's", "pagrus-pagrus"],
])("%j finds %s", (query, expectedId) => {
  expect(searchIds(query)).toEqual([expectedId]);
});

test("a name in the app's language comes before a name in another", () => {
  expect(searchIds("dourada", "pt")[0]).toBe("sparus-aurata");
  expect(searchIds("corvina", "it")[0]).toBe("sciaena-umbra");
});

test.each(["(.*", "鱸"])("%j matches nothing", (query) => {
  expect(searchIds(query)).toEqual([]);
});

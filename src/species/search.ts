import type { Language } from "@/i18n/language";
import type { NamedItem } from "@/species/catalogue";

interface SearchEntry {
  /** The words of each name, synonym and scientific name. */
  terms: string[][];
  wordsByLanguage: Record<string, string[]>;
}

const entryByItem = new WeakMap<NamedItem, SearchEntry>();

function splitWords(text: string): string[] {
  const unaccented = text.normalize("NFD").replace(/[\u0300-\u036f]/g, "");
  return unaccented
    .toLowerCase()
    .split(/[\s'’.,-]+/)
    .filter(Boolean);
}

function getSearchEntry(item: NamedItem): SearchEntry {
  let entry = entryByItem.get(item);
  if (!entry) {
    const names = Object.entries(item.names);
    const wordsByLanguage = Object.fromEntries(names.map(([key, name]) => [key, splitWords(name)]));
    const otherTerms = [...item.synonyms, item.scientificName ?? ""].map(splitWords);
    entry = { wordsByLanguage, terms: [...Object.values(wordsByLanguage), ...otherTerms] };
    entryByItem.set(item, entry);
  }
  return entry;
}

/**
 * Returns the items with a name that has a word starting with each word of `query`. Matches in
 * `language` come first, and the order of `items` is otherwise kept.
 */
export function searchByName<Item extends NamedItem>(
  items: Item[],
  query: string,
  language: Language,
): Item[] {
  const prefixes = splitWords(query);
  const isMatch = (words: string[]) =>
    prefixes.every((prefix) => words.some((word) => word.startsWith(prefix)));
  const isLanguageMatch = (item: Item) => isMatch(getSearchEntry(item).wordsByLanguage[language]);
  const matches = items.filter((item) => getSearchEntry(item).terms.some(isMatch));
  return [...matches.filter(isLanguageMatch), ...matches.filter((item) => !isLanguageMatch(item))];
}

import tackleFile from "@/data/angling_tackle.json";
import regionsFile from "@/data/regions.json";
import speciesFile from "@/data/species.json";
import type { Language } from "@/i18n/language";

export interface NamedItem {
  id: string;
  names: Record<Language, string>;
  synonyms: string[];
  scientificName?: string;
}

interface Occurrence {
  /** From 1 (scarce) to 3 (common). */
  abundance: number;
  /** The first and the last month, from 1 to 12. A season can span New Year. */
  season: number[];
}

export interface Species extends NamedItem {
  scientificName: string;
  shape: string;
  specimenKg: number;
  ranges: Partial<Record<string, Occurrence>>;
}

export type TackleKind = Exclude<keyof typeof tackleFile, "credit">;

export const SPECIES: Species[] = speciesFile.species;
export const TACKLE: Record<TackleKind, NamedItem[]> = tackleFile;

const REGIONS: Partial<Record<string, { range: string }>> = regionsFile;
const SPECIES_BY_ID = new Map(SPECIES.map((species) => [species.id, species]));

export function findSpecies(speciesId: string): Species | undefined {
  return SPECIES_BY_ID.get(speciesId);
}

export function findTackle(kind: TackleKind, tackleId: string): NamedItem | undefined {
  return TACKLE[kind].find(({ id }) => id === tackleId);
}

/** Returns undefined outside the species' range. */
export function findOccurrence(species: Species, regionCode: string): Occurrence | undefined {
  const region = REGIONS[regionCode];
  return region && species.ranges[region.range];
}

export function isInSeason(
  { season: [firstMonth, lastMonth] }: Occurrence,
  month: number,
): boolean {
  return (month - firstMonth + 12) % 12 <= (lastMonth - firstMonth + 12) % 12;
}

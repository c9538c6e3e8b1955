import type { AnglingMethod, FishingStyle, Level, Seabed, TideStage } from "@/api/generated";
import profileFile from "@/data/angling_profiles.json";
import tackleFile from "@/data/angling_tackle.json";
import { findOccurrence, type Species } from "@/species/catalogue";
import { type RankingContext, rankSpecies } from "@/species/ranking";

export interface ProfileMethod extends AnglingMethod {
  styles: ("shore" | "boat")[];
}

/** The server's tests validate the file against these values. */
export interface AnglingProfile {
  species: string;
  grounds: Seabed[];
  depthM: number[];
  waterTempC: number[];
  tideStages: TideStage[];
  light: ("day" | "twilight" | "night")[];
  seaStates: ("calm" | "moderate" | "rough")[];
  methods: ProfileMethod[];
}

export const LEVELS: Level[] = ["beginner", "intermediate", "expert"];

const PROFILES = new Map(
  (profileFile.profiles as AnglingProfile[]).map((profile) => [profile.species, profile]),
);

export function findProfile(speciesId: string): AnglingProfile | undefined {
  return PROFILES.get(speciesId);
}

export function isLure(baitId: string): boolean {
  return tackleFile.baits.some(({ id, kind }) => id === baitId && kind === "lure");
}

export function getMethodLevel({ technique }: AnglingMethod): Level {
  return tackleFile.techniques.find(({ id }) => id === technique)?.level as Level;
}

/** Returns the species that have a profile and live in the region, the most likely first. */
export function rankTargetSpecies(context: RankingContext): Species[] {
  return rankSpecies(context).filter(
    (species) => PROFILES.has(species.id) && findOccurrence(species, context.regionCode),
  );
}

/** Methods for the angler's style come first, and among those the ones within their level. */
export function sortMethods(methods: ProfileMethod[], level: Level, style: FishingStyle) {
  function getSortKey(method: ProfileMethod): number {
    const isOtherStyle = style !== "both" && !method.styles.includes(style);
    const levelsAbove = LEVELS.indexOf(getMethodLevel(method)) - LEVELS.indexOf(level);
    return Number(isOtherStyle) * LEVELS.length + Math.max(levelsAbove, 0);
  }
  return [...methods].sort((first, second) => getSortKey(first) - getSortKey(second));
}

import type { GroupMember } from "@/api/generated";

export type Ranking = "species" | "length";

export interface Standing {
  member: GroupMember;
  rank: number;
  score: number;
}

function getScore(member: GroupMember, ranking: Ranking): number {
  return ranking === "species" ? member.speciesCount : (member.longestCatch?.lengthCm ?? 0);
}

/** Equal scores have the same rank. A member without a score is left out. */
export function rankMembers(members: GroupMember[], ranking: Ranking): Standing[] {
  const entries = members
    .map((member) => ({ member, score: getScore(member, ranking) }))
    .filter(({ score }) => score > 0)
    .sort((first, second) => second.score - first.score);
  return entries.map((entry) => ({
    ...entry,
    rank: entries.findIndex(({ score }) => score === entry.score) + 1,
  }));
}

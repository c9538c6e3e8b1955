import type { GroupMember } from "@/api/generated";
import { type Ranking, rankMembers } from "@/groups/leaderboard";

function buildMember(id: string, speciesCount: number, lengthCm?: number): GroupMember {
  const longestCatch = lengthCm ? { species: "gadus-morhua", lengthCm } : null;
  return { id, displayName: id, role: "member", speciesCount, longestCatch };
}

const MEMBERS = [
  buildMember("a", 1, 70),
  buildMember("b", 3, 40),
  buildMember("c", 3),
  buildMember("d", 0),
];

const listRanks = (ranking: Ranking) =>
  rankMembers(MEMBERS, ranking).map(({ member, rank }) => `${rank}${member.id}`);

test("equal species counts share a rank", () => {
  expect(listRanks("species")).toEqual(["1b", "1c", "3a"]);
});

test("the length ranking leaves out members without a measured fish", () => {
  expect(listRanks("length")).toEqual(["1a", "2b"]);
});

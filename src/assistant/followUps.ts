import type { Answer } from "@/api/generated";

const MIN_CLOSER_DISTANCE_KM = 2;

type FollowUp = "withBait" | "withLures" | "closer" | "sheltered" | "anyDay" | "tomorrow";

/** Returns the follow-ups that can change `answer`. Each is sent as its translated text. */
export function listFollowUps({ card, understood }: Answer, isLure: boolean): FollowUp[] {
  if (!card) return [];
  const isNo = card.window.result === "no";
  const conditions: [FollowUp, boolean][] = [
    ["anyDay", isNo && !!card.reason.params.betterDate],
    [isLure ? "withBait" : "withLures", !isNo],
    ["closer", !isNo && card.distanceKm >= MIN_CLOSER_DISTANCE_KM && !understood.place?.isMark],
    ["sheltered", !isNo && (card.shelter === "amber" || card.shelter === "red")],
    ["tomorrow", !isNo && understood.dates.length === 0],
  ];
  return conditions.filter(([, applies]) => applies).map(([followUp]) => followUp);
}

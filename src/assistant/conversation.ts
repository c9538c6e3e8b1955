import type { Answer, QuestionRequest } from "@/api/generated";
import { createPersistedState } from "@/state/persistedState";

export interface Exchange {
  id: string;
  question: string;
  areaId: string;
  askedAt: number;
  answer: Answer;
}

export const MAX_EXCHANGE_COUNT = 30;
const FOLLOW_UP_TIMEOUT_MS = 6 * 3_600_000;

export const conversationState = createPersistedState<{ exchanges: Exchange[] }>(
  "conversation",
  "account",
  { exchanges: [] },
);

export function addExchange(exchange: Exchange): void {
  conversationState.exchanges = [...conversationState.exchanges, exchange].slice(
    -MAX_EXCHANGE_COUNT,
  );
}

export function clearConversation(): void {
  conversationState.exchanges = [];
}

/** False when the server took no slot from the question. */
export function isUnderstood({ refusal }: Answer): boolean {
  return refusal !== "not_understood" && refusal !== "unknown_place";
}

/** Returns the latest exchange that a follow-up can build on: understood, recent, in this area. */
function findPreviousExchange(exchanges: Exchange[], areaId: string, currentTime: number) {
  return exchanges
    .filter((exchange) => exchange.areaId === areaId && isUnderstood(exchange.answer))
    .filter((exchange) => currentTime - exchange.askedAt < FOLLOW_UP_TIMEOUT_MS)
    .at(-1);
}

export function createQuestionRequest(
  question: string,
  areaId: string,
  currentTime: number,
): QuestionRequest {
  const previous = findPreviousExchange(conversationState.exchanges, areaId, currentTime)?.answer;
  return {
    question,
    areaId,
    previousIntent: previous?.understood,
    previousDistanceKm: previous?.card?.distanceKm,
  };
}

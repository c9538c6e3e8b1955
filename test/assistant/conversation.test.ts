import type { Answer } from "@/api/generated";
import {
  addExchange,
  clearConversation,
  conversationState,
  createQuestionRequest,
  type Exchange,
  MAX_EXCHANGE_COUNT,
} from "@/assistant/conversation";

const HOUR_MS = 3_600_000;

function createExchange(species: string, refusal: Answer["refusal"] = null): Exchange {
  const answer = { refusal, card: null, understood: { species: [species] } } as Answer;
  return { id: species, question: species, areaId: "area", askedAt: 0, answer };
}

beforeEach(clearConversation);

test("a follow-up skips a question that was not understood", () => {
  addExchange(createExchange("bass"));
  addExchange(createExchange("cod", "not_understood"));

  expect(createQuestionRequest("and Sunday?", "area", HOUR_MS).previousIntent).toEqual({
    species: ["bass"],
  });
});

test.each([
  ["after six hours", "area", 6 * HOUR_MS],
  ["in another area", "other-area", HOUR_MS],
])("a question %s has no previous intent", (_, areaId, currentTime) => {
  addExchange(createExchange("bass"));

  expect(createQuestionRequest("Sunday?", areaId, currentTime).previousIntent).toBeUndefined();
});

test("the oldest exchange is dropped past the limit", () => {
  for (let index = 0; index <= MAX_EXCHANGE_COUNT; index++) addExchange(createExchange(`${index}`));

  expect(conversationState.exchanges).toHaveLength(MAX_EXCHANGE_COUNT);
  expect(conversationState.exchanges[0].id).toBe("1");
});

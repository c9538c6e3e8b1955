import { serializeCache } from "@/api/queryPersistence";

function serializeQueries(queries) {
  const cache = { timestamp: 0, buster: "", clientState: { mutations: [], queries } };
  return JSON.parse(serializeCache(cache)).clientState.queries;
}

test("the oldest queries are dropped past the size limit", () => {
  const data = "x".repeat(700_000);
  const queries = [1, 3, 2].map((time) => ({
    queryKey: [time],
    state: { data, dataUpdatedAt: time },
  }));

  expect(serializeQueries(queries).map((query) => query.queryKey)).toEqual([[3], [2]]);
});

test("an essential query outlasts newer ones", () => {
  const data = "x".repeat(900_000);
  const essential = {
    queryKey: ["old"],
    meta: { isEssential: true },
    state: { data, dataUpdatedAt: 1 },
  };
  const recent = { queryKey: ["new"], state: { data, dataUpdatedAt: 2 } };

  expect(serializeQueries([recent, essential]).map((query) => query.queryKey)).toEqual([["old"]]);
});

test("data stays valid after a failed refresh", () => {
  const state = { data: "cached", dataUpdatedAt: 1, status: "error", error: new Error("timeout") };

  expect(serializeQueries([{ state }])[0].state).toMatchObject({
    data: "cached",
    status: "success",
  });
});

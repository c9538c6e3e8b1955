import { QueryClientProvider } from "@tanstack/react-query";
import { act, renderHook } from "@testing-library/react-native";
import type { ReactNode } from "react";

import { queryClient } from "@/api/queryClient";
import { api } from "@/test/environment";
import { CELEBRATION_DURATION_MS, useNewTrophy } from "@/trophies/hooks/useNewTrophy";

const earnedAt = "2026-05-16T07:10:00Z";

const advanceTime = (durationMs: number) => act(() => jest.advanceTimersByTimeAsync(durationMs));

async function renderNewTrophy(isDeferred = false) {
  const wrapper = ({ children }: { children: ReactNode }) => (
    <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
  );
  const hook = renderHook(useNewTrophy, { wrapper, initialProps: isDeferred });
  await advanceTime(0);
  return hook;
}

beforeEach(() => {
  jest.useFakeTimers();
  api.setResponse("POST /trophies/celebrations", null);
  api.setResponse("GET /trophies", {
    trophies: [
      { kind: "firstCatch", earnedAt, isCelebrated: true },
      { kind: "tenSessions", earnedAt: null, isCelebrated: false },
      { kind: "speciesFive", earnedAt, isCelebrated: false },
      { kind: "bigFish", earnedAt, isCelebrated: false },
    ],
  });
});

afterEach(() => jest.useRealTimers());

test("new trophies are celebrated one after the other, and the server is told", async () => {
  const { result } = await renderNewTrophy();
  const shownKinds = [result.current];

  for (let index = 0; index < 2; index++) {
    await advanceTime(CELEBRATION_DURATION_MS);
    shownKinds.push(result.current);
  }

  expect(shownKinds).toEqual(["speciesFive", "bigFish", undefined]);
  expect(api.listRequests("POST /trophies/celebrations").at(-1)?.body).toEqual({
    kinds: ["speciesFive", "bigFish"],
  });
});

test("a celebration is not repeated while the server's flag is stale", async () => {
  const firstRender = await renderNewTrophy();
  await advanceTime(CELEBRATION_DURATION_MS);
  firstRender.unmount();

  expect((await renderNewTrophy()).result.current).toBe("bigFish");
});

test("a deferred trophy is celebrated when the deferral ends", async () => {
  const { result, rerender } = await renderNewTrophy(true);
  await advanceTime(CELEBRATION_DURATION_MS);
  expect(result.current).toBeUndefined();

  rerender(false);

  expect(result.current).toBe("speciesFive");
});

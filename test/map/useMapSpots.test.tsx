import { QueryClientProvider } from "@tanstack/react-query";
import { act, renderHook, waitFor } from "@testing-library/react-native";
import type { ReactNode } from "react";

import { queryClient } from "@/api/queryClient";
import { useMapSpots } from "@/map/hooks/useMapSpots";
import { prefetchOfflineMap } from "@/map/prefetch";
import { api, services } from "@/test/environment";
import {
  buildMapSpot,
  buildSpotTile,
  buildViewport,
  DAY_START,
  fillDay,
  HOUR_MS,
  SOLENT,
} from "@/test/map/factories";
import { signIn } from "@/test/renderApp";

const NOON = DAY_START + 12 * HOUR_MS;
const viewport = buildViewport(SOLENT, 16);
const spot = buildMapSpot({ shelterByHour: fillDay<"green" | "red">("green").fill("red", 15) });

function Providers({ children }: { children: ReactNode }) {
  return <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>;
}

async function renderSpots(dayTime = NOON) {
  const hook = renderHook(
    ({ time }: { time: number }) =>
      useMapSpots({
        viewport,
        mapTime: { time, dayTime, currentTime: dayTime },
        selection: null,
        isFiltered: false,
      }),
    { initialProps: { time: dayTime }, wrapper: Providers },
  );
  await waitFor(() => expect(hook.result.current.readings).toHaveLength(1));
  await waitFor(() => expect(queryClient.isFetching()).toBe(0));
  return hook;
}

beforeEach(async () => {
  services.clock.setTime(new Date(NOON).toISOString());
  await signIn();
  api.setResponder("GET /spots", ({ query }) => {
    const dayStart = Date.parse(query.hour.slice(0, 10));
    return { data: buildSpotTile({ spots: [spot] }, dayStart) };
  });
});

test("another hour of the day recolours a spot without a request", async () => {
  const { result, rerender } = await renderSpots();

  rerender({ time: NOON + 4 * HOUR_MS });

  expect(result.current.readings[0].shelter).toBe("red");
  expect(api.listRequests("GET /spots")).toHaveLength(1);
});

test("prefetched spots have tomorrow's shelter when the server is unreachable", async () => {
  await prefetchOfflineMap(SOLENT, []);
  api.setError("GET /spots", 503, "unavailable");
  services.clock.offsetMs += 24 * HOUR_MS;

  const { result } = await renderSpots(NOON + 24 * HOUR_MS);

  expect(result.current.readings[0].shelter).toBe("green");
});

test("a prefetch updates the spots that are on screen", async () => {
  const { result } = await renderSpots();
  const redSpot = { ...spot, shelterByHour: fillDay("red" as const) };
  api.setResponder("GET /spots", () => ({ data: buildSpotTile({ spots: [redSpot] }) }));
  services.clock.offsetMs += 7 * HOUR_MS;

  await act(() => prefetchOfflineMap(SOLENT, []));

  await waitFor(() => expect(result.current.readings[0].shelter).toBe("red"));
});

test("a tile with too many spots is requested again in smaller tiles", async () => {
  api.setResponder("GET /spots", ({ query }) => {
    const [west, , east] = query.bbox.split(",").map(Number);
    const clusters = [{ ...SOLENT, spotCount: 700, isLocked: false }];
    return { data: buildSpotTile(east - west > 0.3 ? { clusters } : { spots: [spot] }) };
  });

  const { result } = await renderSpots();

  expect(result.current.clusters).toEqual([]);
});

import { QueryClientProvider } from "@tanstack/react-query";
import { act, renderHook, waitFor } from "@testing-library/react-native";

import { httpClient } from "@/api/httpClient";
import { queryClient } from "@/api/queryClient";
import { storePhoto } from "@/catches/catchActions";
import { useShortlist } from "@/identification/hooks/useShortlist";
import { IDENTIFICATION_TIMEOUT_MS } from "@/identification/identifyPhoto";
import { api, services } from "@/test/environment";
import { signIn } from "@/test/renderApp";

const ROUTE = "POST /identify";
const CONTEXT = { regionCode: "UK-ENG", month: 7, catchCounts: { "labrus-bergylta": 50 } };

const setPhotoResponse = (confidence, basis = "photo") =>
  api.setResponse(ROUTE, { basis, suggestions: [{ species: "conger-conger", confidence }] });

async function renderShortlist() {
  const { photoId } = await storePhoto({ uri: "file:///photo.jpg", time: null });
  return renderHook((context: typeof CONTEXT) => useShortlist(photoId, context), {
    initialProps: CONTEXT,
    wrapper: ({ children }) => (
      <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
    ),
  });
}

async function waitForShortlist() {
  const { result } = await renderShortlist();
  await waitFor(() => expect(result.current).not.toBeNull());
  return result.current;
}

beforeEach(() => signIn());
afterEach(() => jest.useRealTimers());

test.each([
  [0.6, "confidentPhoto"],
  [0.59, "uncertainPhoto"],
])("confidence %d gives %s", async (confidence, source) => {
  setPhotoResponse(confidence);

  expect(await waitForShortlist()).toEqual({ source, confidence, speciesIds: ["conger-conger"] });
});

test("the request has the phone's ranking as its prior", async () => {
  await waitForShortlist();

  expect(api.listRequests(ROUTE)[0].query.prior).toMatch(/^labrus-bergylta:\d+\.\d\d,/);
});

test("a server without a classifier gives the phone's ranking", async () => {
  setPhotoResponse(0.2, "place_and_season");

  expect(await waitForShortlist()).toMatchObject({ source: "placeAndSeason", confidence: null });
});

test("a failure gives the phone's ranking", async () => {
  api.setError(ROUTE, 500, "server_error");

  expect((await waitForShortlist())?.speciesIds[0]).toBe("labrus-bergylta");
});

test("offline, no request is sent", async () => {
  services.connectivity.setOnline(false);

  expect((await waitForShortlist())?.source).toBe("placeAndSeason");
  expect(api.listRequests(ROUTE)).toEqual([]);
});

test("a response after the timeout changes nothing", async () => {
  setPhotoResponse(0.8);
  httpClient.defaults.adapter = async (config) => {
    await new Promise((resolve) => setTimeout(resolve, 2 * IDENTIFICATION_TIMEOUT_MS));
    return api.handleRequest(config);
  };
  jest.useFakeTimers();
  const { result } = await renderShortlist();
  await act(() => jest.advanceTimersByTimeAsync(IDENTIFICATION_TIMEOUT_MS - 1));
  expect(result.current).toBeNull();
  await act(() => jest.advanceTimersByTimeAsync(10));
  const fallback = result.current;

  await act(() => jest.advanceTimersByTimeAsync(2 * IDENTIFICATION_TIMEOUT_MS));

  expect(api.listRequests(ROUTE)).toHaveLength(1);
  expect(fallback?.source).toBe("placeAndSeason");
  expect(result.current).toBe(fallback);
});

test("a later change of the ranking changes nothing", async () => {
  const { result, rerender } = await renderShortlist();
  await waitFor(() => expect(result.current).not.toBeNull());
  const shortlist = result.current;

  rerender({ ...CONTEXT, regionCode: "US-HI" });

  expect(result.current).toBe(shortlist);
});

import { act, renderHook, waitFor } from "@testing-library/react-native";

import { httpClient } from "@/api/httpClient";
import { storePhoto } from "@/catches/catchActions";
import { REPLACEMENT_GUARD_MS, useShortlist } from "@/identification/hooks/useShortlist";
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
  });
}

async function waitForShortlist() {
  const { result } = await renderShortlist();
  await waitFor(() => expect(result.current.isIdentifying).toBe(false));
  return result.current.shortlist;
}

async function renderWithResponseAfter(delayMs: number) {
  setPhotoResponse(0.8);
  httpClient.defaults.adapter = async (config) => {
    await new Promise((resolve) => setTimeout(resolve, delayMs));
    return api.handleRequest(config);
  };
  jest.useFakeTimers();
  return renderShortlist();
}

const advanceTime = (durationMs: number) => act(() => jest.advanceTimersByTimeAsync(durationMs));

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

test("the upload is a copy of 512 px", async () => {
  await waitForShortlist();

  expect(api.listRequests(ROUTE)[0].body).toHaveProperty("byteLength", 512);
});

test("the phone's ranking is available while the request is pending", async () => {
  const { result } = await renderWithResponseAfter(1000);

  await advanceTime(900);

  expect(result.current).toMatchObject({ isIdentifying: true, isJustReplaced: false });
  expect(result.current.shortlist?.speciesIds[0]).toBe("labrus-bergylta");
});

test("a response that changes the first species starts a guard period", async () => {
  const { result } = await renderWithResponseAfter(1000);

  await advanceTime(1000);
  expect(result.current.isJustReplaced).toBe(true);
  await advanceTime(REPLACEMENT_GUARD_MS);

  expect(result.current.isJustReplaced).toBe(false);
  expect(result.current.shortlist?.speciesIds).toEqual(["conger-conger"]);
});

test("a response after freezeShortlist changes nothing", async () => {
  const { result } = await renderWithResponseAfter(1000);

  act(() => result.current.freezeShortlist());
  await advanceTime(2000);

  expect(api.listRequests(ROUTE)).toHaveLength(1);
  expect(result.current.shortlist?.source).toBe("placeAndSeason");
});

test("a response after the timeout changes nothing", async () => {
  const { result } = await renderWithResponseAfter(2 * IDENTIFICATION_TIMEOUT_MS);
  await advanceTime(IDENTIFICATION_TIMEOUT_MS);
  expect(result.current).toMatchObject({ isIdentifying: false, isJustReplaced: false });

  await advanceTime(2 * IDENTIFICATION_TIMEOUT_MS);

  expect(api.listRequests(ROUTE)).toHaveLength(1);
  expect(result.current.shortlist?.source).toBe("placeAndSeason");
});

test("a later change of the ranking changes nothing", async () => {
  const { result, rerender } = await renderShortlist();
  await waitFor(() => expect(result.current.isIdentifying).toBe(false));
  const { shortlist } = result.current;

  rerender({ ...CONTEXT, regionCode: "US-HI" });

  expect(result.current.shortlist).toBe(shortlist);
});

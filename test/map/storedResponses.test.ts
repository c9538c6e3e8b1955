import { ENTRY_LIMIT, readResponse, refreshResponse } from "@/map/storedResponses";
import { resetPersistedStates } from "@/state/persistedState";
import { services } from "@/test/environment";

function buildRequest(key = "spots/1", variant = "monday") {
  const fetchBody = jest.fn(async () => `${key} on ${variant}`);
  return { key, variant, maxAgeMs: 1000, fetchBody, decodeBody: (body: string) => body };
}

async function storeOtherResponses(count: number) {
  for (let index = 0; index < count; index++) {
    services.clock.offsetMs += 1;
    await refreshResponse(buildRequest(`other/${index}`));
  }
}

test("a fresh response is not fetched again", async () => {
  const request = buildRequest();
  await refreshResponse(request);
  await refreshResponse(request);

  expect(request.fetchBody).toHaveBeenCalledTimes(1);
});

test("a stale response is fetched again", async () => {
  await refreshResponse(buildRequest());
  services.clock.offsetMs += 1000;

  expect(await refreshResponse(buildRequest())).toBe("spots/1 on monday");
});

test("a fresh response of a lower version is fetched again", async () => {
  await refreshResponse(buildRequest());

  expect(await refreshResponse({ ...buildRequest(), minVersion: 1 })).toBe("spots/1 on monday");
});

test("a slow response does not replace one of a later version", async () => {
  const slowRequest = buildRequest();
  slowRequest.fetchBody.mockImplementation(async () => {
    await refreshResponse({ ...buildRequest(), minVersion: 1 });
    return "outdated";
  });

  await refreshResponse(slowRequest);

  expect(await readResponse(buildRequest())).toBe("spots/1 on monday");
});

test("a failed refresh keeps the stored response", async () => {
  const request = buildRequest();
  await refreshResponse(request);
  services.clock.offsetMs += 1000;
  request.fetchBody.mockRejectedValue(new Error("Network Error"));

  await expect(refreshResponse(request)).rejects.toThrow("Network Error");
  expect(await readResponse(request)).toBe("spots/1 on monday");
});

test("a missing variant reads the stored one of the same key", async () => {
  await refreshResponse(buildRequest());

  expect(await readResponse(buildRequest("spots/1", "friday"))).toBe("spots/1 on monday");
});

test("a truncated file is fetched again", async () => {
  await refreshResponse(buildRequest());
  await services.files.write([...services.files.contents.keys()][0], '"spots');

  expect(await readResponse(buildRequest())).toBeNull();
  expect(await refreshResponse(buildRequest())).toBe("spots/1 on monday");
});

test("the oldest file is deleted past the limit", async () => {
  await refreshResponse(buildRequest());
  await storeOtherResponses(ENTRY_LIMIT);

  expect(await readResponse(buildRequest())).toBeNull();
  expect(services.files.contents.size).toBe(ENTRY_LIMIT);
});

test("browsing does not evict a pinned response", async () => {
  await refreshResponse(buildRequest(), { isPinned: true });
  await storeOtherResponses(ENTRY_LIMIT + 1);

  expect(await readResponse(buildRequest())).toBe("spots/1 on monday");
});

test("another account reads nothing", async () => {
  await refreshResponse(buildRequest());
  await resetPersistedStates("account");

  expect(await readResponse(buildRequest())).toBeNull();
});

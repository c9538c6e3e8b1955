import { getMe } from "@/api/generated";
import { saveTokens, tokenState } from "@/api/tokens";
import { buildAccessToken, buildUser } from "@/test/account/factories";
import { api } from "@/test/environment";

const renewedToken = buildAccessToken(1000);

function saveAccessToken(lifetimeSeconds) {
  return saveTokens({ access: buildAccessToken(lifetimeSeconds), refresh: "refresh-token" });
}

beforeEach(() => {
  api.setResponse("GET /me", buildUser());
  api.setResponse("POST /auth/refresh", { access: renewedToken });
});

test("an expired access token is renewed before the request", async () => {
  await saveAccessToken(-1);

  await getMe();

  expect(api.listRequests("GET /me")[0].authorization).toBe(`Bearer ${renewedToken}`);
});

test("concurrent requests share one refresh", async () => {
  await saveAccessToken(-1);

  await Promise.all([getMe(), getMe(), getMe()]);

  expect(api.listRequests("POST /auth/refresh")).toHaveLength(1);
});

test("a request that gets 401 is repeated once with a renewed token", async () => {
  await saveAccessToken(900);
  api.setError("GET /me", 401, "token_not_valid");

  await expect(getMe()).rejects.toThrow();

  expect(api.listRequests("GET /me")).toHaveLength(2);
});

test("a 401 from refresh clears the tokens", async () => {
  await saveAccessToken(-1);
  api.setError("POST /auth/refresh", 401, "refresh_token_invalid");

  await expect(getMe()).rejects.toThrow();

  expect(tokenState.hasTokens).toBe(false);
});

test("a server error from refresh keeps the tokens", async () => {
  await saveAccessToken(-1);
  api.setError("POST /auth/refresh", 503, "server_error");

  await expect(getMe()).rejects.toThrow();

  expect(tokenState.hasTokens).toBe(true);
});

import { accountState } from "@/account/accountState";
import type { User } from "@/api/generated";
import { signInWithCode, updateOnboarding } from "@/onboarding/onboardingState";
import { buildAccessToken, buildArea, buildUser } from "@/test/account/factories";
import { api } from "@/test/environment";
import { tourState } from "@/tour/tourState";
import { getDefaultUnits, unitChoicesState } from "@/units/unitChoices";

const EMAIL = "angler@example.com";
const AREA_ROUTE = `GET /areas/${buildArea().id}`;

function acceptCode(fields: Partial<User> = {}) {
  const user = buildUser({ email: EMAIL, ...fields });
  api.setResponse("POST /auth/verify", { access: buildAccessToken(), refresh: "refresh", user });
}

beforeEach(() => updateOnboarding({ area: null, credentials: null }));

test("the answers become the profile of a new account", async () => {
  acceptCode({ homeAreaId: null });
  updateOnboarding({ level: "expert", style: "boat", area: buildArea({ id: "brest" }) });

  await signInWithCode(EMAIL, "123456");

  expect(accountState.user).toMatchObject({ level: "expert", style: "boat", homeAreaId: "brest" });
});

test.each([
  ["starts after the questions", buildArea(), 0],
  ["does not start for a returning user", null, null],
])("the tour %s", async (_, area, expectedStepIndex) => {
  acceptCode();
  api.setResponse(AREA_ROUTE, buildArea());
  updateOnboarding({ area });

  await signInWithCode(EMAIL, "123456");

  expect(tourState.stepIndex).toBe(expectedStepIndex);
});

test("an existing account restores its level, area and units", async () => {
  acceptCode({ level: "expert", units: { ...getDefaultUnits(null), speed: "ms" } });
  api.setResponse(AREA_ROUTE, buildArea());

  await signInWithCode(EMAIL, "123456");

  expect(accountState).toMatchObject({ user: { level: "expert" }, homeArea: buildArea() });
  expect(unitChoicesState.speed).toBe("ms");
});

test("an account without a home area is not entered before the questions", async () => {
  acceptCode({ homeAreaId: null });

  expect(await signInWithCode(EMAIL, "123456")).toBe(false);
  expect(accountState.user).toBeNull();
});

test("a retry after the area request failed does not verify the code again", async () => {
  acceptCode();
  await expect(signInWithCode(EMAIL, "123456")).rejects.toThrow("Network Error");
  api.setResponse(AREA_ROUTE, buildArea());

  expect(await signInWithCode(EMAIL, "123456")).toBe(true);
  expect(api.listRequests("POST /auth/verify")).toHaveLength(1);
});

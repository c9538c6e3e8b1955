import { router } from "expo-router";
import { act, fireEvent, screen } from "expo-router/testing-library";

import { synchronizeProfile } from "@/account/profile";
import { setLanguage } from "@/i18n/language";
import { unavailableBilling } from "@/services/billing";
import { buildArea } from "@/test/account/factories";
import { api, services } from "@/test/environment";
import { renderApp, signIn } from "@/test/renderApp";

async function pressText(text: string) {
  const element = await screen.findByText(text);
  await act(async () => fireEvent.press(element));
}

describe("area picker", () => {
  test("offers the system settings when the location permission is denied", async () => {
    services.location.permission.answer = "denied";
    await renderApp("/onboarding/area");

    await pressText("Use my location");

    expect(await screen.findByText("Enable in system settings")).toBeOnTheScreen();
  });

  test("says that a position is not covered", async () => {
    api.setResponse("GET /areas", { areas: [buildArea({ distanceKm: 15_000 })] });
    api.setError("GET /areas/nearest", 404, "not_covered");
    await renderApp("/onboarding/area");

    await pressText("Use my location");

    expect(await screen.findByText("This place isn’t covered")).toBeOnTheScreen();
  });

  test("shows the distance from an inland position", async () => {
    api.setResponse("GET /areas", { areas: [buildArea({ distanceKm: 113 })] });
    api.setResponse("GET /areas/nearest", buildArea());
    await renderApp("/onboarding/area");

    await pressText("Use my location");

    expect(await screen.findByText(/nearest coastal town is (113.km|70.mi)/)).toBeOnTheScreen();
  });

  test.each([
    ["Scotland", "GB", "Écosse, Royaume-Uni"],
    ["Finistère", "FR", "Finistère, France"],
  ])("localizes the subdivision %s in %s", async (subdivision, countryCode, expectedText) => {
    setLanguage("fr");
    api.setResponse("GET /areas", {
      areas: [buildArea({ subdivision, countryCode, distanceKm: 113 })],
    });
    api.setResponse("GET /areas/nearest", buildArea());
    await renderApp("/onboarding/area");

    await pressText("Utiliser ma position");

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });
});

describe("email sign-in", () => {
  test.each([
    ["code_expired", /has expired/],
    ["code_used", /already been used/],
    ["code_attempts_exceeded", /Too many wrong tries/],
  ])("explains %s", async (errorCode, expectedMessage) => {
    api.setResponse("POST /auth/code", null);
    api.setError("POST /auth/verify", 400, errorCode);
    await renderApp("/onboarding/email");
    fireEvent.changeText(screen.getByLabelText("Email address"), "angler@example.com");
    await pressText("Send my code");

    fireEvent.changeText(await screen.findByLabelText("Six-digit code"), "123 456");

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  });

  test("a refused refresh token returns to sign-in, which can be postponed", async () => {
    await signIn({ email: "angler@example.com" });
    const app = await renderApp("/settings");
    api.setError("GET /me", 401, "token_not_valid");
    api.setError("POST /auth/refresh", 401, "refresh_token_invalid");

    await act(synchronizeProfile);
    expect(await screen.findByText("You’ve been signed out")).toBeOnTheScreen();

    await pressText("Continue offline");
    expect(app.getPathname()).toBe("/");
  });
});

test("Settings refuses an email address as the display name", async () => {
  await signIn();
  await renderApp("/settings/name");

  fireEvent.changeText(screen.getByLabelText("Display name"), "angler@example.com");

  expect(screen.getByText(/without @/)).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Save" })).toBeDisabled();
});

test("Settings omits the training consent without tokens", async () => {
  await signIn({ email: "angler@example.com" });
  await renderApp("/settings");
  expect(screen.getByText("Help recognise fish")).toBeOnTheScreen();
  api.setError("GET /me", 401, "token_not_valid");
  api.setError("POST /auth/refresh", 401, "refresh_token_invalid");
  await act(synchronizeProfile);
  await pressText("Continue offline");

  await act(async () => router.push("/settings"));

  expect(screen.getByText("Sign in")).toBeOnTheScreen();
  expect(screen.queryByText("Help recognise fish")).toBeNull();
});

describe("subscription", () => {
  test("the Paywall says that purchases are unavailable without a store", async () => {
    services.billing.getPlans = unavailableBilling.getPlans;
    await signIn();
    await renderApp("/paywall");

    expect(await screen.findByText(/Purchases are unavailable/)).toBeOnTheScreen();
  });

  test("Pro ends at proUntil while the server is unreachable", async () => {
    await signIn({ tier: "pro", proUntil: "2027-05-31T12:00:00Z" });
    services.clock.setTime("2027-05-31T11:59:45Z");
    await renderApp("/settings");
    expect(screen.getByText(/^Pro until/)).toBeOnTheScreen();

    await act(() => jest.advanceTimersByTimeAsync(30_000));

    expect(screen.getByText(/^Pro ended/)).toBeOnTheScreen();
  });
});

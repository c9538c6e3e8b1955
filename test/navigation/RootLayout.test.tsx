import { screen } from "expo-router/testing-library";

import { renderApp, signIn } from "@/test/renderApp";

test("a signed-out user is sent to onboarding", async () => {
  const app = await renderApp("/");

  expect(app.getPathname()).toMatch(/^\/onboarding/);
});

test("an unknown link explains itself", async () => {
  await signIn();
  await renderApp("/no-such-route");

  expect(screen.getByText("Nothing here")).toBeOnTheScreen();
});

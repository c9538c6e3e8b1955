import type { AppDriver } from "./AppDriver";
import {
  createEmailAddress,
  getCodeField,
  getIncorrectCode,
  readCode,
  requestCode,
} from "./emailCodes";
import { API_URL } from "./environment";
import { expect, test } from "./fixtures";

async function answerQuestions(app: AppDriver) {
  await app.getButton("Get started").click();
  await app.page.getByRole("radio", { name: /Expert/ }).click();
  await app.getButton("Continue").click();
  await app.page.getByRole("radio", { name: /^Shore/ }).click();
  await app.getButton("Continue").click();
  await app.page.getByLabel("Search for a coastal town").fill("brest");
  await app
    .getButton(/^Brest/)
    .first()
    .click();
}

test(
  "a fresh install reaches a verdict and an empty logbook through onboarding",
  { tag: "@check-01" },
  async ({ app }) => {
    await answerQuestions(app);
    await app.getButton("Start without an email").click();
    await app.getButton("Skip tour").click();

    await expect(app.getText("Brest").first()).toBeVisible();
    await expect(app.getText(/^(Go|Marginal|No)$/).first()).toBeVisible();
    await app.openRoute("/logbook");
    await expect(app.getText("No trips yet")).toBeVisible();
  },
);

test("an email account survives an incorrect code and a sign-out", async ({ app }) => {
  const email = createEmailAddress();
  await answerQuestions(app);
  await app.getButton("Continue with email").click();
  const code = await requestCode(app, email);
  await getCodeField(app).fill(getIncorrectCode(code));
  await expect(app.getText("That code isn’t right")).toBeVisible();
  await getCodeField(app).fill(code);
  await app.getButton("Skip tour").click();

  await app.getButton("Settings").click();
  await app.getButton("Sign out").click();
  await app.page.getByRole("alertdialog").getByRole("button", { name: "Sign out" }).click();
  await app.getButton("I already have an account").click();
  await getCodeField(app).fill(await requestCode(app, email));
  await app.getButton("Settings").click();

  await expect(app.getButton(/Level.*Expert/)).toBeVisible();
  await expect(app.getButton(/Home area.*Brest/)).toBeVisible();
});

test("a device account merges into an email account after confirmation", async ({ app }) => {
  const email = createEmailAddress();
  await app.callApi("POST", "/auth/code", { email });
  await app.callApi("POST", "/auth/verify", { email, code: await readCode(app, email) });
  await app.signIn();

  await app.openRoute("/settings");
  await app.getButton(/Add your email/).click();
  await getCodeField(app).fill(await requestCode(app, email));
  await app.getButton("Move logbook").click();

  await expect(app.getText("Email added")).toBeVisible();
  await expect(app.page.getByText(email, { exact: true })).toBeVisible();
});

test("an offline edit reaches the server after a restart", async ({ app }) => {
  await app.signIn();
  await app.setAirplaneMode(true);
  await app.openRoute("/settings/level");
  await app.page.getByRole("radio", { name: /Expert/ }).click();

  await app.restart();
  await app.setAirplaneMode(false);

  await expect.poll(async () => (await app.callApi("GET", "/me")).level).toBe("expert");
});

test("deletion erases the account on the server and on the phone", async ({ app }) => {
  const { refresh, user } = await app.signIn();
  await app.openRoute("/settings");

  await app.getButton("Delete account").click();
  await app.getButton("Delete everything").click();

  await expect(app.getText("Your account has been deleted")).toBeVisible();
  await expect(app.getButton("Get started")).toBeVisible();
  const response = await app.page.request.post(`${API_URL}/auth/refresh`, { data: { refresh } });
  expect(response.status()).toBe(401);
  await expect
    .poll(() => app.page.evaluate(() => JSON.stringify(localStorage)))
    .not.toContain(user.id);
});

test("the home area changes by a pick on the map", async ({ app }) => {
  const { area } = await app.signIn();
  await app.openRoute("/settings");
  await app.getButton(/Home area/).click();
  await app.getButton(/Pick on the map/).click();
  await expect(app.getButton(`Choose ${area.name}`)).toBeEnabled();

  await app.page.mouse.click(40, 500);
  await expect(app.getButton(`Choose ${area.name}`)).toBeHidden();
  await app.getButton(/^Choose /).click();

  await expect(app.getButton(/Home area/)).not.toContainText(area.name);
  await expect.poll(async () => (await app.callApi("GET", "/me")).homeAreaId).not.toBe(area.id);
});

import { askQuestion, LYME_REGIS, signInWithWeather } from "./assistantActions";
import { expect, test } from "./fixtures";
import { addDemoLogbook } from "./logbookActions";

const DAY_MS = 86_400_000;

test(
  "the free analysis is used once, and resets at local midnight",
  { tag: "@check-03" },
  async ({ app }) => {
    await signInWithWeather(app, "free", LYME_REGIS);
    await app.openRoute("/assistant");

    await askQuestion(app, "How do I cook a bass?");
    await expect(app.getText("I can’t answer that")).toBeVisible();
    await expect(app.getText("0/1 free analysis used today")).toBeVisible();

    await askQuestion(app, "Bass tomorrow?");
    await expect(app.getButton("Plan this trip")).toBeVisible();
    await expect(app.getText("1/1 free analysis used today")).toBeVisible();

    await askQuestion(app, "Mackerel tomorrow?");
    await expect(app.getText("Daily limit reached")).toBeVisible();
    await app.getButton("Upgrade to Pro").click();
    await expect(app.getButton("Start my free trial")).toBeVisible();
    await app.getButton("Close").click();

    // 23:50 and 00:00 in British Summer Time.
    await app.setTime("2027-05-17T22:50:00Z");
    await app.restart();
    await app.openRoute("/assistant");
    await expect(app.getText("1/1 free analysis used today")).toBeVisible();
    await app.setTime("2027-05-17T23:00:01Z");
    await expect(app.getText("0/1 free analysis used today")).toBeVisible();
    await askQuestion(app, "Mackerel tomorrow?");
    await expect(app.getText("1/1 free analysis used today")).toBeVisible();
  },
);

test("a follow-up keeps the question, and its trip opens as a plan", async ({ app }) => {
  await signInWithWeather(app, "pro", LYME_REGIS);
  await app.openRoute("/assistant");
  const answer = app.page.getByTestId("answer").last();

  await askQuestion(app, "bass on lures tomorow");
  await expect(answer).toContainText("European bass · Tue 18 · Lures");
  await expect(answer).toContainText("Sample weather");
  await askQuestion(app, "and Thursday?");
  await expect(answer).toContainText("European bass · Thu 20 · Lures");
  await app.getButton("With bait instead").click();
  await expect(answer).toContainText("European bass · Thu 20 · Bait");

  await answer.getByRole("button", { name: "Plan this trip" }).click();
  await expect(app.page).toHaveURL(/sessions\/plan\?spotId=.*start=2027-05-20/);
});

test("the coach follows a preferred species and is readable offline", async ({ app }) => {
  await signInWithWeather(app, "pro", LYME_REGIS);
  await app.openRoute("/coach");
  await app.getButton(/Species guide/).click();
  await app.getButton("Add Pollack to your species").click();
  await app.getButton("Back").last().click();
  await expect(app.page.getByTestId("next-trip")).toContainText("Pollack");

  await app.setAirplaneMode(true);
  await expect
    .poll(() => app.page.evaluate(() => localStorage.REACT_QUERY_OFFLINE_CACHE))
    .toContain('"species":["pollachius-pollachius"]');
  await app.restart();
  await app.openRoute("/coach");
  await expect(app.page.getByTestId("next-trip")).toContainText("Pollack");
  await expect(app.getText("Fish moving water")).toBeVisible();
  await app.openRoute("/coach/species/dicentrarchus-labrax");
  await expect(app.getText("Season on your coast")).toBeVisible();
  await expect(app.getButton(/Details and sources/)).toBeVisible();
});

test(
  "an expired trial locks the coach and keeps the logbook",
  { tag: "@check-10" },
  async ({ app }) => {
    await signInWithWeather(app, "free", LYME_REGIS);
    await addDemoLogbook(app, 2);
    await app.openRoute("/logbook");
    const trips = app.getButton(/\d h \d\d min/);
    await expect(trips).toHaveCount(2);

    await app.openRoute("/assistant");
    await app.getButton("Coach").click();
    await app.getButton("Start my free trial").click();
    await expect(app.getText("Tips for your level")).toBeVisible();
    await app.getButton("Back").click();

    await app.advanceClock(15 * DAY_MS);
    await app.getButton("Coach").click();
    await expect(app.getButton("Subscribe")).toBeVisible();
    await expect(app.getText("Tips for your level")).toBeHidden();

    await app.restart();
    await app.openRoute("/assistant");
    await expect(app.getText("0/1 free analysis used today")).toBeVisible();
    await app.openRoute("/logbook");
    await expect(trips).toHaveCount(2);
  },
);

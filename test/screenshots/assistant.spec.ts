import type { AppDriver } from "../e2e/AppDriver";
import { askQuestion, LYME_REGIS, signInWithWeather } from "../e2e/assistantActions";
import { test } from "../e2e/fixtures";
import { captureScreen } from "./captureScreen";
import { scrollToText } from "./scrollToText";

const WICK = { lat: 58.44, lon: -3.09 };

async function captureAnswer(app: AppDriver, name: string, question: string) {
  const response = app.page.waitForResponse(
    (item) => item.request().method() === "POST" && item.url().endsWith("/assistant"),
  );
  await askQuestion(app, question);
  await response;
  await captureScreen(app, `assistant-${name}`);
}

test("assistant on Pro", async ({ app }) => {
  await signInWithWeather(app, "pro", LYME_REGIS);
  await app.openRoute("/assistant");
  await app.getText(app.translate("assistant:empty.title")).waitFor();
  await captureScreen(app, "assistant-empty");
  await captureAnswer(app, "answer", "Bass on lures later this week?");
  await scrollToText(app, app.translate("assistant:card.plan"));
  await captureScreen(app, "assistant-answer-end");
  await app.getButton(app.translate("assistant:card.why")).click();
  await app.getText(app.translate("assistant:why.hours")).scrollIntoViewIfNeeded();
  await captureScreen(app, "assistant-why");
  await captureAnswer(app, "refusal", "How do I cook a bass?");
  await app.setAirplaneMode(true);
  await askQuestion(app, "And tomorrow?");
  await captureScreen(app, "assistant-offline");
  await app.setAirplaneMode(false);
  await app.page.route("**/assistant", () => {});
  await app.getButton(app.translate("common:actions.retry")).click();
  await captureScreen(app, "assistant-loading");
});

test("assistant on the free tier", async ({ app }) => {
  await signInWithWeather(app, "free", WICK, { windKn: 38 });
  await app.openRoute("/assistant");
  await captureAnswer(app, "needs-pro", "Cod on Saturday?");
  await captureAnswer(app, "no", "Cod this week by moonlight");
  await captureAnswer(app, "limit", "And tomorrow?");
});

test("coach", async ({ app }) => {
  async function captureSection(name: string, textKey: string) {
    await app
      .getText(app.translate(textKey))
      .first()
      .evaluate((element) => element.scrollIntoView());
    await captureScreen(app, `coach-${name}`);
  }

  await signInWithWeather(app, "pro", LYME_REGIS);
  await app.openRoute("/coach/species");
  await app
    .getButton(new RegExp(app.translate("coach:guide.add", { name: ".*" })))
    .first()
    .click();
  await captureScreen(app, "coach-guide");
  await app.openRoute("/coach");
  await app.page.getByTestId("next-trip").waitFor();
  await captureScreen(app, "coach-next");
  await captureSection("rig", "coach:next.rigAndBait");
  await captureSection("preferred-species", "coach:yourSpecies");
  await captureSection("level-tips", "coach:tips.title");
  await app.openRoute("/coach/species/dicentrarchus-labrax");
  await app.getText(app.translate("coach:rules.details")).waitFor();
  await captureScreen(app, "coach-species");
  await captureSection("season", "coach:season.title");
  await captureSection("methods", "coach:guide.methods");
});

test("coach without a next window", async ({ app }) => {
  await signInWithWeather(app, "pro", WICK, { windKn: 38 });
  await app.setAirplaneMode(true);
  await app.openRoute("/coach");
  await app.getText(app.translate("coach:next.offline")).waitFor();
  await captureScreen(app, "coach-offline");
  await app.page.route("**/coach?*", (route) => route.fulfill({ status: 500 }));
  await app.setAirplaneMode(false);
  await app.getText(app.translate("common:errors.unexpected")).waitFor();
  await captureScreen(app, "coach-error");
  await app.page.unroute("**/coach?*");
  await app.getButton(app.translate("common:actions.retry")).click();
  await app.getText(app.translate("coach:next.none")).waitFor();
  await captureScreen(app, "coach-no-window");
});

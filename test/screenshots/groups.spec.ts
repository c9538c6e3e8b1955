import { test } from "../e2e/fixtures";
import { addTripAtMark } from "../e2e/groupActions";
import { captureScreen } from "./captureScreen";

test("groups, sharing and trophies", async ({ app }) => {
  test.setTimeout(300_000);
  const { page } = app;
  const translate = (key: string) => app.translate(`groups:${key}`);
  const goBack = () => page.evaluate("leemark.router.back()");

  async function captureWithText(name: string, text: string | RegExp) {
    await app.getText(text).first().waitFor();
    await captureScreen(app, `groups-${name}`);
  }

  async function scrollBy(distance: number) {
    await page.mouse.move(8, 400);
    await page.mouse.wheel(0, distance);
  }

  await app.signIn();
  await app.openRoute("/groups");
  await captureWithText("welcome", translate("welcome.title"));
  await app.getButton(translate("create.title")).click();
  await captureWithText("new", translate("create.hint"));
  await goBack();
  await app.openRoute("/groups/join?code=ABC234");
  await page.getByLabel(translate("displayName.label")).fill("Skipper");
  await app.getButton(translate("join.submit")).click();
  await captureWithText("join-error", translate("errors.invite_code_not_found"));
  await goBack();

  const group = await page.evaluate<{ id: string }>("leemark.addDemoGroup()");
  await captureWithText("feed", /68\scm/);
  await scrollBy(700);
  await captureScreen(app, "groups-feed-hidden");
  await scrollBy(2000);
  await captureScreen(app, "groups-feed-no-photo");
  await scrollBy(-4000);
  const nearPrefix = app.translate("groups:post.near", { name: "" });
  await page.getByRole("button", { name: nearPrefix }).first().click();
  await captureWithText("area", translate("post.cellHint"));
  await app.getButton(app.translate("common:actions.close")).click();
  await app.getButton(translate("report.title")).first().click();
  await captureWithText("report", translate("report.question"));
  await goBack();
  await app.openRoute(`/groups/${group.id}`);
  await app.getText(translate("leaderboard.length")).click();
  await captureScreen(app, "groups-details");
  await scrollBy(2000);
  await captureScreen(app, "groups-members");
  await goBack();
  await app.openRoute("/groups/manage");
  await captureWithText("manage", translate("manage.groups"));
  await goBack();

  const { catchId, sessionId } = await addTripAtMark(app, { isPrivate: true });
  await captureWithText("celebration", app.translate("trophies:earned"));
  await page.getByTestId("trophy-celebration").waitFor({ state: "hidden" });
  await app.openRoute("/trophies");
  await captureWithText("trophies", app.translate("trophies:kinds.bigFish.goal"));
  await goBack();
  await app.openRoute(`/share?sessionId=${sessionId}`);
  await captureWithText("share", translate("share.location.privateMark"));
  await scrollBy(2000);
  await captureScreen(app, "groups-share-preview");
  await goBack();

  await app.setAirplaneMode(true);
  await app.openRoute(`/share?catchId=${catchId}`);
  await captureWithText("share-offline", translate("share.offline"));
  await app.getButton(translate("share.submit")).click();
  await captureWithText("feed-offline", translate("share.queued"));
  await app.openRoute(`/catches/${catchId}`);
  await app.getText(translate("share.queued")).waitFor({ state: "hidden" });
  await captureWithText("shared-catch", app.translate("groups:share.summary", { names: "" }));
  await goBack();

  await app.setAirplaneMode(false);
  await app.openRoute(`/groups/${crypto.randomUUID()}`);
  await captureWithText("gone", translate("gone.title"));
});

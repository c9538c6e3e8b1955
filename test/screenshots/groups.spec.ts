import type { AppDriver } from "../e2e/AppDriver";
import { expect, test } from "../e2e/fixtures";
import { addTripAtMark } from "../e2e/groupActions";
import { captureScreen } from "./captureScreen";
import { scrollToText } from "./scrollToText";

const goBack = (app: AppDriver) => app.page.evaluate("leemark.router.back()");
const getButton = (app: AppDriver, key: string) => app.getButton(app.translate(key));

/** Captures `groups-<name>` once the text of `textKey` is in the viewport. */
async function captureWithText(app: AppDriver, name: string, textKey: string) {
  await app.getText(app.translate(textKey)).first().scrollIntoViewIfNeeded();
  await captureScreen(app, `groups-${name}`);
}

/** The feed renders only the posts near the viewport. */
async function scrollFeedToText(app: AppDriver, text: string | RegExp) {
  await app.page.mouse.move(8, 400);
  await expect(async () => {
    await app.page.mouse.wheel(0, 400);
    await expect(app.getText(text).first()).toBeVisible({ timeout: 500 });
  }).toPass();
  await scrollToText(app, text);
}

async function waitForCelebrationEnd(app: AppDriver) {
  await app.page.getByTestId("trophy-celebration").waitFor();
  await app.page.getByTestId("trophy-celebration").waitFor({ state: "hidden" });
}

test("creating and joining a group", async ({ app }) => {
  const nameField = app.page.getByLabel(app.translate("groups:displayName.label"));
  await app.signIn();
  await app.openRoute("/groups");
  await captureWithText(app, "welcome", "groups:welcome.title");
  await app.openRoute("/groups/join?code=ABC234");
  await nameField.fill("Skipper");
  await getButton(app, "groups:join.submit").click();
  await captureWithText(app, "join-error", "groups:errors.invite_code_not_found");
  await goBack(app);

  await getButton(app, "groups:create.title").click();
  await captureWithText(app, "new", "groups:create.hint");
  await app.page
    .getByLabel(app.translate("groups:create.name"))
    .fill("Hayling Island Shore and Kayak Anglers");
  await getButton(app, "groups:create.submit").click();
  await app.getText(app.translate("groups:feed.emptyTitle")).waitFor();
  await captureWithText(app, "feed-empty", "groups:invite.code");
  await app.page.getByTestId("group-banner").click();
  await captureWithText(app, "details-empty", "groups:leaderboard.empty");
  await getButton(app, "groups:settings.rename").click();
  await captureWithText(app, "rename", "groups:create.name");
  await app.openRoute(`/groups/${crypto.randomUUID()}`);
  await captureWithText(app, "gone", "groups:gone.title");
});

test("feed and members", async ({ app }) => {
  const { page } = app;
  await app.signIn();
  await app.callApi("PATCH", "/me", { displayName: "Skipper" });
  const group = await page.evaluate<{ id: string }>("leemark.addDemoGroup()");
  await app.openRoute("/groups");
  await app.getText("Bass Demo").first().waitFor();
  await page.getByTestId("post").locator("img").first().waitFor();
  await captureScreen(app, "groups-feed");
  await getButton(app, "catches:photo.enlarge").first().click();
  await page.getByRole("dialog").locator("img").waitFor();
  await captureScreen(app, "groups-photo");
  await getButton(app, "common:actions.close").click();
  await page
    .getByRole("button", { name: app.translate("groups:post.near", { name: "" }) })
    .first()
    .click();
  await captureWithText(app, "area", "groups:post.cellHint");
  await getButton(app, "common:actions.close").click();
  await scrollFeedToText(app, app.translate("groups:post.locationHidden"));
  await captureScreen(app, "groups-feed-hidden");
  await scrollFeedToText(app, /^(41\scm|16[.,\d]*\sin)/);
  await captureScreen(app, "groups-feed-no-photo");

  await app.openRoute(`/groups/${group.id}`);
  await app.getText(app.translate("groups:leaderboard.length")).click();
  await captureScreen(app, "groups-details");
  await captureWithText(app, "members", "groups:settings.delete");
  await goBack(app);

  await getButton(app, "groups:report.title").first().click();
  await captureWithText(app, "report", "groups:report.question");
  await app.getButton(new RegExp(app.translate("groups:block.action", { name: ".+" }))).click();
  await getButton(app, "groups:block.confirm").click();
  const toast = app.getText(new RegExp(app.translate("groups:block.done", { name: ".+" })));
  await toast.waitFor();
  await toast.waitFor({ state: "hidden" });
  await app.openRoute("/groups/manage");
  await captureWithText(app, "manage", "groups:block.undo");
});

test("groups without a response", async ({ app }) => {
  let failRequests = () => {};
  const failure = new Promise<void>((resolve) => (failRequests = resolve));
  await app.page.route(/\/(groups|trophies)$/, (route) =>
    failure.then(() => route.fulfill({ status: 500 })),
  );
  await app.signIn();
  await app.openRoute("/groups");
  await captureScreen(app, "groups-loading");
  failRequests();
  await captureWithText(app, "error", "common:states.errorTitle");
  await app.setAirplaneMode(true);
  await app.openRoute("/trophies");
  await captureWithText(app, "trophies-offline", "common:states.offlineTitle");
});

test("trophies and sharing", async ({ app }) => {
  await app.signIn();
  await app.callApi("POST", "/groups", { name: "Pier crew" });
  await app.openRoute("/groups");
  const { catchId, sessionId } = await addTripAtMark(app, { isPrivate: true });
  await captureWithText(app, "celebration", "trophies:earned");
  await app.page.getByTestId("trophy-celebration").waitFor({ state: "hidden" });
  await app.openRoute("/trophies");
  await app.page.getByTestId("trophy-bigFish").waitFor();
  await captureScreen(app, "groups-trophies");
  await goBack(app);

  await app.openRoute(`/share?sessionId=${sessionId}`);
  await app.getText(app.translate("groups:share.location.privateMark")).waitFor();
  await app.page.getByLabel(app.translate("groups:displayName.label")).fill("Skipper");
  await captureScreen(app, "groups-share");
  await captureWithText(app, "share-preview", "groups:share.exportCard");
  await goBack(app);

  await app.setAirplaneMode(true);
  await app.openRoute(`/share?catchId=${catchId}`);
  await app.page.getByLabel(app.translate("groups:displayName.label")).fill("Skipper");
  await captureWithText(app, "share-offline", "groups:share.offline");
  await getButton(app, "groups:share.submit").click();
  await app.getText(app.translate("groups:share.queued")).waitFor();
  await app.getText(app.translate("groups:share.queued")).waitFor({ state: "hidden" });
  await captureScreen(app, "groups-feed-offline");
  await app.openRoute(`/catches/${catchId}`);
  await app.getText(app.translate("groups:share.summary", { names: "" })).waitFor();
  await captureScreen(app, "groups-shared-catch");
  await app.openRoute("/settings");
  await getButton(app, "settings:signOut.action").click();
  await app.getText(app.translate("settings:signOut.unsentShares")).waitFor();
  await captureScreen(app, "settings-sign-out-unsent-shares");
});

test("sharing a hidden trip and a cancelled trip", async ({ app }) => {
  await app.signIn();
  const hiddenTrip = await addTripAtMark(app, {
    isPrivate: false,
    sessionValues: { hideLocation: true },
  });
  const cancelledTrip = await addTripAtMark(app, {
    isPrivate: false,
    sessionValues: { status: "cancelled" },
  });
  await waitForCelebrationEnd(app);
  await app.openRoute(`/share?sessionId=${hiddenTrip.sessionId}`);
  await app.page.getByRole("switch").click();
  await scrollToText(app, app.translate("groups:share.location.revealing"));
  await captureScreen(app, "groups-share-revealing");
  await goBack(app);
  await app.openRoute(`/share?sessionId=${cancelledTrip.sessionId}`);
  await captureWithText(app, "share-not-ready", "groups:share.notReady");
});

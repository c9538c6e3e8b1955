import { readFileSync } from "node:fs";

import { expect, test } from "./fixtures";
import { addTripAtMark, createSharedGroup, MARK_NAME } from "./groupActions";

test(
  "members see a catch from a private mark without its location",
  { tag: "@check-09" },
  async ({ app, secondApp }) => {
    await Promise.all([app.signIn(), secondApp.signIn()]);
    await app.openRoute("/groups");
    await app.getButton("Start a group").click();
    await app.page.getByLabel("Group name").fill("Pier crew");
    await app.page.getByLabel("Your name").fill("Skipper");
    await app.getButton("Create group").click();
    const code = await app.page.getByTestId("invite-code").innerText();

    await secondApp.openRoute(`/join/${code.toLowerCase()}`);
    await secondApp.page.getByLabel("Your name").fill("Deckhand");
    await secondApp.getButton("Join group").click();
    await expect(secondApp.getText("No catches shared yet")).toBeVisible();

    const { sessionId } = await addTripAtMark(app, { isPrivate: true });
    await expect(app.page.getByTestId("trophy-celebration")).toContainText("Off the mark");
    await app.openRoute(`/share?sessionId=${sessionId}`);
    await expect(app.getText("near one of your private marks")).toBeVisible();
    await expect(app.page.getByRole("switch", { name: "Hide location" })).toBeDisabled();
    const download = app.page.waitForEvent("download");
    await app.getButton("Send as a picture").click();
    expect(readFileSync(await (await download).path()).toString("ascii", 1, 4)).toBe("PNG");
    const feedResponse = secondApp.page.waitForResponse(
      async (response) => /\/feed/.test(response.url()) && /labrax/.test(await response.text()),
    );
    await app.getButton("Share").click();

    const post = secondApp.page.getByTestId("post");
    await expect(post).toContainText(/Skipper.*bass.*58\scm.*Location hidden/i);
    await expect(post).not.toContainText(/Near |\d\d:\d\d/);
    expect(await (await feedResponse).text()).not.toMatch(new RegExp(`"lat"|${MARK_NAME}`));

    await app.getButton("Change sharing").click();
    await app.getButton("Stop sharing").click();
    await expect(post).toBeHidden();
  },
);

test("an offline share survives a restart, and the feed is cached", async ({ app, secondApp }) => {
  await Promise.all([app.signIn(), secondApp.signIn()]);
  await createSharedGroup(app, secondApp);
  const { catchId } = await addTripAtMark(app, { isPrivate: false });
  await app.openRoute(`/share?catchId=${catchId}`);
  await expect(app.page.getByRole("checkbox", { name: "Pier crew" })).toBeChecked();
  await app.setAirplaneMode(true);
  await app.page.getByLabel("Your name").fill("Skipper");
  await app.getButton("Share").click();
  await expect(app.getText("It will be sent when you have signal")).toBeVisible();
  await secondApp.openRoute("/groups");
  await expect(secondApp.getText("No catches shared yet")).toBeVisible();

  await app.restart();
  await app.setAirplaneMode(false);

  await expect(secondApp.page.getByTestId("post")).toContainText(/Skipper.*Near /);
  await secondApp.page.waitForFunction(
    (id) => localStorage.REACT_QUERY_OFFLINE_CACHE.includes(id),
    catchId,
  );
  await secondApp.setAirplaneMode(true);
  await secondApp.restart();
  await secondApp.openRoute("/groups");
  await expect(secondApp.getText("Saved on this phone")).toBeVisible();
  await expect(secondApp.page.getByTestId("post")).toContainText("Skipper");
});

test("an invite link that opens a fresh installation is kept until sign-in", async ({ app }) => {
  await app.page.goto("/join/abc234");
  await app.page.waitForURL("**/onboarding", { timeout: 60_000 });

  await app.page.evaluate("leemark.signInAsNewAccount('free', 50.78, -1.09)");

  await expect(app.page.getByLabel("Invite code")).toHaveValue("ABC234");
});

test("an owner blocks, unblocks, removes a member and leaves", async ({ app }) => {
  const confirmDialog = (name: string) =>
    app.page.getByRole("alertdialog").getByRole("button", { name, exact: true }).click();
  const post = app.page.getByTestId("post").filter({ hasText: "Bass Demo" });
  await app.signIn();
  const group = await app.page.evaluate<{ inviteCode: string }>("leemark.addDemoGroup()");
  await app.openRoute("/groups");

  await post.getByRole("button", { name: "Report or block" }).click();
  await app.getButton("Block Bass Demo").click();
  await confirmDialog("Block");
  await expect(app.getText("Night Demo leads")).toBeVisible();
  await expect(post).toBeHidden();

  await app.getButton("Add or manage groups").click();
  await app.getButton("Unblock").click();
  await app.getText("4 members").click();
  await expect(app.page.getByTestId("standing").first()).toContainText("Bass Demo");

  await app.getButton("Remove Bass Demo").click();
  await confirmDialog("Remove");
  await expect(app.page.getByTestId("standing").first()).toContainText("Night Demo");
  await expect(app.page.getByTestId("invite-code")).not.toHaveText(group.inviteCode);

  await app.getButton("Leave group").click();
  await expect(app.getText("Demo Wrasse Fan becomes the owner")).toBeVisible();
  await confirmDialog("Leave");
  await expect(app.getText("Join with a code")).toBeVisible();
  await app.getButton("Back").click();
  await expect(app.getText("Share the fish, not the mark")).toBeVisible();
});

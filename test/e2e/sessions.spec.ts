import { getPositionEast } from "../location/factories";
import { expect, test } from "./fixtures";

const MINUTE_MS = 60_000;

test("a session is planned on the curve, recorded across a restart, and synced", async ({
  app,
}) => {
  await app.signIn();
  await app.setTime("2027-05-17T04:30:00Z");
  await app.openRoute("/sessions/plan?spotName=Gully");
  const curve = app.page.getByTestId("tide-curve").filter({ visible: true }).last();
  await expect(app.getText("Drag along the curve")).toBeVisible();
  const { x, y, width } = (await curve.boundingBox())!;
  await app.page.mouse.move(x + width / 2, y + 90);
  await app.page.mouse.down();
  await app.page.mouse.move(x + (3 * width) / 4, y + 90, { steps: 30 });
  await app.page.mouse.up();
  await expect(app.getText(/^1[23]:\d0–18:00$/)).toBeVisible();
  await app.getButton("Save plan").click();

  await app.getButton(/Gully/).click();
  await app.getButton("Start now").click();
  await app.getButton("Allow location all the time").click();
  await expect(app.getText("Your track pauses")).toBeHidden();
  await app.getButton("Stop").click();
  await expect(app.getText("Under 5 minutes")).toBeVisible();
  await app.getButton("Keep fishing").click();

  await app.advanceClock(90 * MINUTE_MS);
  await app.restart();
  await app.getButton(/0 fish\s*1:30 h/).click();
  await app.getButton("Allow location").click();
  const { lat, lon } = getPositionEast(60);
  await app.moveTo(lat, lon);
  await expect
    .poll(() => app.page.evaluate("localStorage['state:account:tracker']"))
    .toContain(String(lon));
  await app.getButton("Stop").click();
  await app.getButton("Finish and save").click();

  const pullRecords = async () => {
    const body = { deviceId: crypto.randomUUID(), cursor: 0, changes: [] };
    return (await app.callApi("POST", "/sync", body)).records;
  };
  await expect.poll(pullRecords).toMatchObject({
    sessions: [{ record: { status: "completed", spotName: "Gully" } }],
  });
  const { sessions, trackChunks } = await pullRecords();
  expect(sessions[0].record.conditions.length).toBeGreaterThanOrEqual(3);
  expect(trackChunks.flatMap(({ record }) => record.points).at(-1)).toMatchObject({ lat, lon });
});

test("a mark added during a session has the current position", async ({ app }) => {
  await app.signIn();
  await app.openRoute("/sessions/recording");
  await app.getButton("Start a session").last().click();
  await expect(app.page.getByLabel("My position", { exact: true })).toBeAttached();

  await app.getButton("Add a mark here").click();

  await expect(app.page.getByLabel("Position", { exact: true })).toHaveValue(
    "50°46.710'N 001°05.262'W",
  );
  await app.page.getByLabel("Name", { exact: true }).fill("The Gully");
  await app.getButton("Save").click();
  await expect(app.getButton("Stop")).toBeVisible();
});

import { eq, sql } from "drizzle-orm";
import { fireEvent, screen } from "expo-router/testing-library";

import { findCatch } from "@/catches/queries";
import { readDatabase, writeDatabase } from "@/database/accountStorage";
import { selectTotals } from "@/logbook/queries";
import { conflicts, outbox } from "@/sync/tables";
import { buildArea } from "@/test/account/factories";
import { api, services } from "@/test/environment";
import { storeTrip } from "@/test/logbook/factories";
import { BASS, buildRegulation } from "@/test/regulations/factories";
import { renderApp, signIn } from "@/test/renderApp";

beforeEach(() => signIn());

test("a logbook with trips offers to start a session", async () => {
  await storeTrip({ spotName: "The Pier" });

  await renderApp("/logbook");

  expect(await screen.findByTestId("logbook-totals")).toBeOnTheScreen();
  expect(screen.getByText("Start a session")).toBeOnTheScreen();
});

test("a logbook that cannot be read offers a retry", async () => {
  await storeTrip({ spotName: "The Pier" });
  const renameTable = (oldName: string, newName: string) =>
    readDatabase((reader) => reader.run(sql.raw(`alter table ${oldName} rename to ${newName}`)));
  jest.spyOn(console, "warn").mockImplementation();
  await renameTable("catches", "unreadable");
  await renderApp("/logbook");
  const retryButton = await screen.findByText("Try again");
  await renameTable("unreadable", "catches");

  fireEvent.press(retryButton);

  expect(await screen.findByText("The Pier")).toBeOnTheScreen();
});

test("with the camera denied, the last catch can be repeated in the form", async () => {
  services.clock.setTime("2026-05-16T07:20:00Z");
  services.camera.permission.answer = "denied";
  await storeTrip({}, [{ released: true }]);
  await renderApp("/catches/new");

  fireEvent.press(await screen.findByText("Same again: European bass"));

  expect(await screen.findByText("Save as released")).toBeOnTheScreen();
  expect(screen.getByText(/The camera is off/)).toBeOnTheScreen();
});

test("without a photo no species is preselected, and a quantity can be typed", async () => {
  services.camera.permission.answer = "denied";
  services.clock.setTime("2026-07-16T12:00:00Z");
  await storeTrip({}, Array(10).fill({}));
  await renderApp("/catches/new");
  const speciesChip = await screen.findByText("European bass");
  expect(screen.getByRole("button", { name: "Save catch" })).toBeDisabled();

  fireEvent.press(speciesChip);
  fireEvent.changeText(screen.getByLabelText("How many"), "12");
  fireEvent.press(screen.getByText("Save catch"));

  await screen.findByText("Catch saved");
  expect(await readDatabase((reader) => selectTotals(reader, {}))).toMatchObject({ fishCount: 22 });
});

test("the bag counts a Los Angeles day across sessions and preselects Released", async () => {
  api.setResponse("GET /regulations", {
    regulations: [buildRegulation({ species: BASS, bagLimit: 1 })],
  });
  const shared = { utcOffsetMinutes: -420, areaId: buildArea().id };
  await storeTrip({}, [{ ...shared, time: "2026-05-16T20:00:00.000Z" }]);
  const { catches } = await storeTrip({}, [
    { ...shared, time: "2026-05-17T02:00:00.000Z", isDraft: true },
  ]);

  await renderApp(`/catches/edit?id=${catches[0].id}`);

  expect(await screen.findByText("Bag limit reached")).toBeOnTheScreen();
  expect(screen.getByText("Save as released")).toBeOnTheScreen();
});

test("a conflict shows the losing value, which can be restored", async () => {
  const [{ id }] = (await storeTrip({}, [{ lengthCm: 44 }])).catches;
  await writeDatabase(async (transaction) =>
    transaction
      .insert(conflicts)
      .values({ id: "change", table: "catches", recordId: id, losingValues: { lengthCm: 46 } }),
  );
  await renderApp("/logbook/review");
  expect(await screen.findByText("Not saved: 46 cm")).toBeOnTheScreen();

  fireEvent.press(screen.getByText("Use the other version"));

  expect(await screen.findByText("Nothing to check")).toBeOnTheScreen();
  expect((await readDatabase((reader) => findCatch(reader, id)))?.lengthCm).toBe(46);
});

test("a rejected value can be edited from its card", async () => {
  const [{ id }] = (await storeTrip({}, [{ lengthCm: 44 }])).catches;
  const rejection = { code: "invalid", detail: "", fields: { lengthCm: ["max_value"] } };
  await writeDatabase(async (transaction) =>
    transaction.update(outbox).set({ rejection }).where(eq(outbox.recordId, id)),
  );
  await renderApp("/logbook/review");

  fireEvent.press(await screen.findByText("Edit"));

  expect(await screen.findByText("Edit catch")).toBeOnTheScreen();
});

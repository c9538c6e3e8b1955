import { expect, type Locator } from "@playwright/test";

import type { AppDriver } from "./AppDriver";

/** The chart's gesture handler receives the tap, because its pins take no pointer events. */
export async function tapPin(pin: Locator) {
  await expect(pin).toBeInViewport();
  await pin.click({ force: true });
}

export async function openMapAt(
  app: AppDriver,
  { lat, lon }: { lat: number; lon: number },
  zoom: number,
) {
  await app.openRoute(`/map?lat=${lat}&lon=${lon}&zoom=${zoom}`);
}

export function getPins(app: AppDriver, name: string | RegExp) {
  return app.page.getByTestId("chart").getByRole("button", { name });
}

export async function createMark(app: AppDriver, name: string, coordinates: string) {
  await app.openRoute("/spots/edit");
  await app.page.getByLabel(app.translate("spots:fields.name"), { exact: true }).fill(name);
  await app.page
    .getByLabel(app.translate("spots:fields.position"), { exact: true })
    .fill(coordinates);
  await app.getButton(app.translate("common:actions.save")).click();
}

export async function importGpxText(app: AppDriver, text: string) {
  const fileChooser = app.page.waitForEvent("filechooser");
  await app.getButton(app.translate("spots:import.action")).click();
  const file = { name: "marks.gpx", mimeType: "application/gpx+xml", buffer: Buffer.from(text) };
  await (await fileChooser).setFiles(file);
}

/** A click while the sheet rises would make the browser scroll the map's container. */
export async function waitForSheet(app: AppDriver) {
  await expect(app.getButton(app.translate("spots:sheet.plan"))).toBeInViewport({ ratio: 1 });
}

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

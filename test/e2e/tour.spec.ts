import type { Locator } from "@playwright/test";

import type { AppDriver } from "./AppDriver";
import { expect, test } from "./fixtures";

async function expectHighlight(app: AppDriver, control: Locator) {
  await expect(async () => {
    const highlight = (await app.page.getByTestId("tour-highlight").boundingBox())!;
    const { x, y, width, height } = (await control.boundingBox())!;
    expect(Math.abs(highlight.x + highlight.width / 2 - (x + width / 2))).toBeLessThan(8);
    expect(Math.abs(highlight.y + highlight.height / 2 - (y + height / 2))).toBeLessThan(8);
  }).toPass({ timeout: 20_000 });
}

test("the tour scrolls to day scores that are below a short screen", async ({ app }) => {
  await app.page.setViewportSize({ width: 390, height: 480 });
  await app.signIn();
  await app.getButton("Settings").click();
  await app.getButton(/Repeat the tour/).click();
  await expect(app.page.getByTestId("tide-curve")).toBeVisible();
  await app.getButton("Next").click();

  await expect(app.page.getByTestId("day-chip-1")).toBeInViewport({ ratio: 1 });
  await expectHighlight(app, app.page.getByTestId("day-chip-4"));
});

test("the tour highlights the real controls and can be repeated from Settings", async ({ app }) => {
  await app.signIn();
  await app.getButton("Settings").click();
  await app.getButton(/Repeat the tour/).click();
  await expect(app.getText("Is it worth going?")).toBeVisible();
  await app.getButton("Next").click();

  for (const name of ["Map", "Logbook", "Assistant"]) {
    await app.getButton("Next").click();
    await expectHighlight(app, app.page.getByRole("tab", { name }));
  }
  await app.getButton("Next").click();
  await expectHighlight(app, app.getButton("Settings"));
  await app.getButton("Done").click();

  await expect(app.page.getByRole("dialog")).toBeHidden();
});

import type { Locator } from "@playwright/test";

import type { AppDriver } from "../e2e/AppDriver";
import { captureScreen } from "./captureScreen";

export const getText = (app: AppDriver, key: string) => app.getText(app.translate(key)).first();
export const pressButton = (app: AppDriver, key: string) =>
  app.getButton(app.translate(key)).click();

/** Captures the screen with `element` scrolled as near to the top as its content allows. */
export async function captureFrom(app: AppDriver, element: Locator, name: string) {
  await element.evaluate((node) => {
    node.style.scrollMarginTop = "40px";
    node.scrollIntoView();
  });
  await captureScreen(app, name);
}

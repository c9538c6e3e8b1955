import { test } from "@playwright/test";

import type { AppDriver } from "../e2e/AppDriver";

const ANIMATION_DURATION_MS = 500;

/** Writes `screenshots/<name>.<project>.png`. */
export async function captureScreen(app: AppDriver, name: string): Promise<void> {
  await app.page.waitForTimeout(ANIMATION_DURATION_MS);
  await app.page.screenshot({ path: `screenshots/${name}.${test.info().project.name}.png` });
}

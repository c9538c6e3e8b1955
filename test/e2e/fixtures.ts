import { expect, test as baseTest } from "@playwright/test";

import { AppDriver } from "./AppDriver";
import { emulateTextScale } from "./textScale";

export interface AppOptions {
  language: string;
  theme: string;
  /** The system text size as a multiple of the default. It needs `isMobile`. */
  textScale: number;
}

/** `app` and `secondApp` are separate, freshly installed phones. An uncaught error fails the test. */
export const test = baseTest.extend<AppOptions & { app: AppDriver; secondApp: AppDriver }>({
  language: ["en", { option: true }],
  theme: ["light", { option: true }],
  textScale: [1, { option: true }],

  app: async ({ page, language, theme, textScale }, use) => {
    if (textScale !== 1) await page.addInitScript(emulateTextScale, textScale);
    const app = new AppDriver(page, { language, theme });
    await app.launch();
    await use(app);
    expect(app.pageErrors).toEqual([]);
  },

  secondApp: async ({ browser, language, theme }, use) => {
    const context = await browser.newContext();
    const app = new AppDriver(await context.newPage(), { language, theme });
    await app.launch();
    await use(app);
    await context.close();
    expect(app.pageErrors).toEqual([]);
  },
});

export { expect };

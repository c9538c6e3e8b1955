import { defineConfig } from "@playwright/test";

import baseConfig from "./playwright.config";
import type { AppOptions } from "./test/e2e/fixtures";

const SMALL_PHONE = { width: 360, height: 640 };
const LARGE_PHONE = { width: 430, height: 932 };

// Together these cover both sizes, the three themes, the five languages and imperial units.
export default defineConfig<AppOptions>({
  ...baseConfig,
  testDir: "test/screenshots",
  projects: [
    { name: "large-light-en", use: { viewport: LARGE_PHONE, theme: "light", language: "en" } },
    { name: "small-dark-fr", use: { viewport: SMALL_PHONE, theme: "dark", language: "fr" } },
    { name: "small-night-pt", use: { viewport: SMALL_PHONE, theme: "night", language: "pt" } },
    { name: "small-light-es", use: { viewport: SMALL_PHONE, theme: "light", language: "es" } },
    { name: "large-dark-it", use: { viewport: LARGE_PHONE, theme: "dark", language: "it" } },
    { name: "small-light-us", use: { viewport: SMALL_PHONE, theme: "light", locale: "en-US" } },
  ],
});

import { defineConfig } from "@playwright/test";

import baseConfig from "./playwright.config";
import type { AppOptions } from "./test/e2e/fixtures";

const SMALL = { viewport: { width: 360, height: 640 } };
const LARGE = { viewport: { width: 430, height: 932 } };
const FRENCH = { language: "fr", locale: "fr-FR" };

// Together these cover both sizes, three themes, five languages, imperial units and large text.
export default defineConfig<AppOptions>({
  ...baseConfig,
  testDir: "test/screenshots",
  projects: [
    { name: "large-light-en", use: { ...LARGE } },
    { name: "large-dark-it", use: { ...LARGE, theme: "dark", language: "it", locale: "it-IT" } },
    { name: "small-dark-fr", use: { ...SMALL, ...FRENCH, theme: "dark" } },
    { name: "small-night-pt", use: { ...SMALL, theme: "night", language: "pt", locale: "pt-PT" } },
    { name: "small-light-es", use: { ...SMALL, language: "es", locale: "es-ES" } },
    { name: "small-light-us", use: { ...SMALL, locale: "en-US" } },
    { name: "small-large-text-fr", use: { ...SMALL, ...FRENCH, textScale: 1.6, isMobile: true } },
  ],
});

import { execSync } from "node:child_process";

import { defineConfig } from "@playwright/test";

import {
  getApiCommand,
  PREPARE_COMMAND,
  SERVER_DIRECTORY,
  SERVER_ENVIRONMENT,
} from "./dev/scripts/serverCommands";
import { API_PORT, API_URL, APP_URL, DATABASE_URL, PREVIEW_PORT } from "./test/e2e/environment";

/** The headless shell starts faster than the full browser. */
function findChromium(): string {
  return execSync("command -v chromium-headless-shell || command -v chromium", {
    encoding: "utf8",
  }).trim();
}

const apiServer = {
  command: `${PREPARE_COMMAND} --recreate && ${getApiCommand("127.0.0.1", API_PORT)} --log-level warning`,
  cwd: SERVER_DIRECTORY,
  env: { ...SERVER_ENVIRONMENT, DATABASE_URL, DATASET_DIR: "" },
  url: `${API_URL}/health`,
  reuseExistingServer: !process.env.CI,
  timeout: 300_000,
};

const previewServer = {
  command: `expo export --platform web --no-minify && sirv dist --single --quiet --port ${PREVIEW_PORT}`,
  cwd: "dev",
  url: APP_URL,
  timeout: 1_200_000,
};

export default defineConfig({
  testDir: "test/e2e",
  testMatch: "*.spec.ts",
  fullyParallel: true,
  workers: 2,
  forbidOnly: !!process.env.CI,
  retries: process.env.CI ? 1 : 0,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: "list",
  use: {
    baseURL: APP_URL,
    viewport: { width: 390, height: 844 },
    locale: "en-GB",
    timezoneId: "Europe/London",
    actionTimeout: 20_000,
    screenshot: "only-on-failure",
    launchOptions: { executablePath: process.env.CHROMIUM_PATH ?? findChromium() },
  },
  webServer: process.env.E2E_APP_URL ? [apiServer] : [apiServer, previewServer],
});

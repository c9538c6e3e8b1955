import { spawnSync } from "node:child_process";
import { existsSync } from "node:fs";
import path from "node:path";

import concurrently from "concurrently";

import {
  getApiCommand,
  PREPARE_COMMAND,
  PROJECT_DIRECTORY,
  PYTHON,
  SERVER_DIRECTORY,
  SERVER_ENVIRONMENT,
} from "./serverCommands";

const INSTRUCTIONS = `
Leemark is starting.
  Phone:    scan the QR code below with a development build (docs/development.md),
            on the same network as this computer.
  Preview:  http://localhost:8081, at phone size in Chromium's device toolbar.
  API:      http://localhost:8000. Sign-in codes are printed here.
Ctrl-C stops everything.
`;

if (!existsSync(path.join(SERVER_DIRECTORY, PYTHON))) {
  console.error("server/.venv is missing. Run: poetry -C server install");
  process.exit(1);
}

const server = { cwd: SERVER_DIRECTORY, env: { ...process.env, ...SERVER_ENVIRONMENT } };

const preparation = spawnSync(PREPARE_COMMAND, { ...server, shell: true, stdio: "inherit" });
if (preparation.status !== 0) process.exit(1);

console.log(INSTRUCTIONS);

const celery = `${PYTHON} -m celery --quiet --app config`;
const reloadOptions = "--reload --reload-dir config --reload-dir dev --reload-dir leemark";

concurrently(
  [
    { ...server, command: `${getApiCommand("0.0.0.0", 8000)} --no-access-log ${reloadOptions}` },
    { ...server, command: `${celery} worker --pool threads --concurrency 2` },
    { ...server, command: `${celery} beat --schedule var/beat_schedule` },
    { cwd: path.join(PROJECT_DIRECTORY, "dev"), command: "expo start --port 8081" },
  ],
  // Raw mode gives Expo the terminal, which it needs for its QR code and keys.
  { raw: true, killOthersOn: ["success", "failure"], successCondition: "first" },
).result.catch(() => (process.exitCode = 1));

import path from "node:path";

export const PROJECT_DIRECTORY = path.resolve(__dirname, "../..");
export const SERVER_DIRECTORY = path.join(PROJECT_DIRECTORY, "server");
export const SERVER_ENVIRONMENT = { DJANGO_SETTINGS_MODULE: "dev.settings", PYTHONUNBUFFERED: "1" };

export const PYTHON = ".venv/bin/python";

export const PREPARE_COMMAND = `${PYTHON} -m dev.prepare`;

export function getApiCommand(host: string, port: number): string {
  return `${PYTHON} -m uvicorn config.asgi:application --host ${host} --port ${port} --lifespan off --ws-max-size 4096`;
}

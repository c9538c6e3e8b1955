export const API_PORT = Number(process.env.E2E_API_PORT ?? 8100);
export const API_URL = `http://127.0.0.1:${API_PORT}`;

export const PREVIEW_PORT = 8180;
/** `E2E_APP_URL` points the tests at a running `expo start`, which saves the export. */
export const APP_URL = process.env.E2E_APP_URL ?? `http://localhost:${PREVIEW_PORT}`;

const databaseUrl = new URL(process.env.DATABASE_URL ?? "postgres://localhost:5432/leemark");
databaseUrl.pathname += "_e2e";
/** A database of its own on the development server, recreated for each run. */
export const DATABASE_URL = databaseUrl.href;

import { randomUUID } from "node:crypto";

import type { AppDriver } from "./AppDriver";
import { expect } from "./fixtures";

export function createEmailAddress(): string {
  return `angler-${randomUUID().slice(0, 8)}@example.com`;
}

export async function readCode(app: AppDriver, email: string): Promise<string> {
  return (await app.callApi("GET", `/dev/sign-in-code?email=${email}`)).code;
}

export function getIncorrectCode(code: string): string {
  return code === "000000" ? "000001" : "000000";
}

export function getCodeField(app: AppDriver) {
  return app.page.getByLabel(app.translate("account:code.label"));
}

/** Submits the open email form and returns the code that the server sent. */
export async function requestCode(app: AppDriver, email: string): Promise<string> {
  await app.page.getByLabel(app.translate("account:email.label")).fill(email);
  await app.getButton(app.translate("account:email.send")).click();
  await expect(getCodeField(app)).toBeVisible();
  return readCode(app, email);
}

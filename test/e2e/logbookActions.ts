import type { AppDriver } from "./AppDriver";
import { API_URL } from "./environment";

declare const leemark: any;

export async function addDemoLogbook(app: AppDriver, tripCount: number) {
  await app.page.evaluate((count) => leemark.addDemoLogbook(count), tripCount);
}

export async function takePhoto(app: AppDriver) {
  await app.getButton(app.translate("catches:camera.shutter")).click();
}

/** `query` is any name of the species, such as its scientific name. */
export async function chooseSpecies(app: AppDriver, query: string) {
  await app.getButton(app.translate("catches:species.search")).click();
  const picker = app.page.getByRole("dialog");
  await picker.getByLabel(app.translate("species:search.species")).fill(query);
  await picker.getByRole("radio").first().click();
}

export function getCatchField(app: AppDriver, name: "lengthCm" | "notes") {
  return app.page.getByRole("textbox", { name: app.translate(`catches:fields.${name}`) });
}

/** Its label depends on whether the date is in a closed season. */
export function getSaveButton(app: AppDriver) {
  return app
    .getButton(app.translate("catches:save"))
    .or(app.getButton(app.translate("catches:saveReleased")));
}

/** Sends `changes` as another phone of the account, and returns the account's records. */
export async function syncAsOtherPhone(app: AppDriver, changes: object[] = []) {
  const body = { deviceId: crypto.randomUUID(), cursor: 0, changes };
  return (await app.callApi("POST", "/sync", body)).records;
}

/** A change to a catch that `syncAsOtherPhone` returned. Without `values` it is a deletion. */
export function buildCatchChange({ record, version }: any, values?: object) {
  return {
    id: crypto.randomUUID(),
    table: "catches",
    recordId: record.id,
    operation: values ? "update" : "delete",
    values: values ?? {},
    baseVersion: version,
    clock: 1,
  };
}

/** Prevents the banner that the first catches would show. Call it before `signIn`. */
export async function suppressTrophies(app: AppDriver) {
  await app.page.route(`${API_URL}/trophies`, (route) => route.fulfill({ json: { trophies: [] } }));
}

import { expect, test } from "../e2e/fixtures";
import { getSaveButton, takePhoto } from "../e2e/logbookActions";
import { captureScreen } from "./captureScreen";

const SPECIES_IDS = ["spondyliosoma-cantharus", "sparus-aurata", "labrus-bergylta"];

test("species suggestions", async ({ app }) => {
  await app.signIn();

  /** A null `confidence` leaves the request unanswered. */
  async function logCatch(confidence: number | null) {
    const suggestions = SPECIES_IDS.map((species) => ({ species, confidence }));
    await app.page.route(/\/identify\?/, async (route) => {
      if (confidence !== null) await route.fulfill({ json: { basis: "photo", suggestions } });
    });
    await app.openRoute("/catches/new");
    await takePhoto(app);
  }

  async function captureState(name: string, key: string) {
    await app.getText(app.translate(`identification:${key}`)).waitFor();
    await expect(getSaveButton(app)).toBeEnabled();
    await captureScreen(app, `identification-${name}`);
  }

  const closeForm = () => app.getButton(app.translate("common:actions.close")).click();

  await logCatch(null);
  await captureState("waiting", "identifying");
  await captureState("timeout", "sources.placeAndSeason");
  await closeForm();
  await logCatch(0.3);
  await captureState("uncertain", "sources.uncertainPhoto");
  await closeForm();
  await logCatch(0.8);
  await captureState("confident", "sources.confidentPhoto");
});

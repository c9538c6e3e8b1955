import type { AppDriver } from "../e2e/AppDriver";

/** Waits for `text`, and scrolls it to the centre of its scroll view. */
export async function scrollToText(app: AppDriver, text: string | RegExp): Promise<void> {
  await app
    .getText(text)
    .first()
    .evaluate((element) => element.scrollIntoView({ block: "center" }));
}

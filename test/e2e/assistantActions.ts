import type { AppDriver } from "./AppDriver";

export const LYME_REGIS = { lat: 50.725, lon: -2.937 };

/** Signs in at 07:00 on Monday 17 May 2027, with constant weather that is calm by default. */
export async function signInWithWeather(
  app: AppDriver,
  tier: string,
  position: { lat: number; lon: number },
  weather: object = {},
) {
  await app.setTime("2027-05-17T06:00:00Z");
  await app.callApi("POST", "/dev/weather", { ...position, radiusKm: 30, ...weather });
  await app.signIn({ tier, ...position });
}

export async function askQuestion(app: AppDriver, question: string) {
  await app.page.getByLabel(app.translate("assistant:placeholder")).fill(question);
  await app.getButton(app.translate("assistant:send")).click();
}

import type { AppDriver } from "../e2e/AppDriver";

/** Fixed weather applies to every client of the server, so only the map's captures use this coast. */
export const PLYMOUTH = { lat: 50.35, lon: -4.14 };

export async function signInAtWindyCoast(app: AppDriver, tier: "free" | "pro") {
  const weather = { radiusKm: 25, windKn: 22, windDirDeg: 225, swellM: 1.2 };
  await app.callApi("POST", "/dev/weather", { ...PLYMOUTH, ...weather });
  await app.signIn({ tier, ...PLYMOUTH });
}

/** Returns a shore spot on the east side of Plymouth Sound. The account must have Pro. */
export async function findProSpot(app: AppDriver) {
  const { spots } = await app.callApi("GET", "/spots?bbox=-4.14,50.33,-4.11,50.36");
  return spots.find(
    (spot: { type: string; freeTier: boolean }) => spot.type === "shore" && !spot.freeTier,
  );
}

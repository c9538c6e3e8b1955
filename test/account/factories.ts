import type { Area, User } from "@/api/generated";
import { getDefaultUnits } from "@/units/unitChoices";

export function buildArea(overrides: Partial<Area> = {}): Area {
  return {
    id: "00000000-0000-4000-8000-0000000000a1",
    name: "Southsea",
    subdivision: "England",
    countryCode: "GB",
    lat: 50.7785,
    lon: -1.0877,
    timeZone: "Europe/London",
    regionCode: "UK-ENG",
    seawardBearingDeg: 180,
    exposureArcDeg: 120,
    distanceKm: null,
    ...overrides,
  };
}

export function buildUser(overrides: Partial<User> = {}): User {
  const area = buildArea();
  return {
    id: "00000000-0000-4000-8000-0000000000b1",
    email: null,
    displayName: "",
    level: "beginner",
    style: "shore",
    fishesAtNight: false,
    language: "en",
    units: getDefaultUnits(null),
    alertsOn: false,
    homeLat: area.lat,
    homeLon: area.lon,
    homeAreaId: area.id,
    tier: "free",
    proUntil: null,
    trialUsed: false,
    trialEndsAt: null,
    ...overrides,
  };
}

export const PRO_FIELDS = { tier: "pro", proUntil: "2100-01-01T00:00:00Z" } as const;

export function buildAccessToken(lifetimeSeconds = 900): string {
  const payload = JSON.stringify({ exp: Date.now() / 1000 + lifetimeSeconds });
  return `header.${Buffer.from(payload).toString("base64url")}.signature`;
}

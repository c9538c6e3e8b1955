import { randomUUID } from "node:crypto";

import { CATCH_VALUES, MARK_VALUES, SESSION_VALUES } from "@/test/sync/factories";

import type { AppDriver } from "./AppDriver";

export const MARK_NAME = "Secret Gully";

function buildCreation(table: string, values: object) {
  const ids = { id: randomUUID(), recordId: randomUUID() };
  return { ...ids, table, values, operation: "create", baseVersion: 0, clock: 1 };
}

/** Syncs a trip with a 58 cm bass at a new mark, as another phone of the account would. */
export async function addTripAtMark(
  app: AppDriver,
  { isPrivate, sessionValues }: { isPrivate: boolean; sessionValues?: object },
) {
  const { lat, lon } = MARK_VALUES;
  const mark = buildCreation("marks", { name: MARK_NAME, lat, lon, isPrivate });
  const spot = { spotId: mark.recordId, spotName: MARK_NAME };
  const session = buildCreation("sessions", { ...SESSION_VALUES, ...spot, ...sessionValues });
  const bass = buildCreation("catches", {
    ...CATCH_VALUES,
    sessionId: session.recordId,
    species: "dicentrarchus-labrax",
    lengthCm: 58,
    lat,
    lon,
  });
  const changes = [mark, session, bass];
  await app.callApi("POST", "/sync", { deviceId: randomUUID(), cursor: 0, changes });
  return { sessionId: session.recordId, catchId: bass.recordId };
}

export async function createSharedGroup(owner: AppDriver, member: AppDriver) {
  const group = await owner.callApi("POST", "/groups", { name: "Pier crew" });
  await member.callApi("POST", "/groups/join", { code: group.inviteCode });
  return group;
}

/** These actions use neither React nor the network, so a watch message can call them. */
import { millisecondsInMinute } from "date-fns/constants";
import { randomUUID } from "expo-crypto";

import { findKnownAreaId, getPosition, isInSameArea } from "@/catches/areas";
import { formatInstant, isRecent } from "@/catches/catchTime";
import { findCatch, findSession, findSessionAt } from "@/catches/queries";
import { getAccountStorage, writeDatabase } from "@/database/accountStorage";
import type { Reader, Transaction } from "@/database/Database";
import { findCachedConditionHour } from "@/forecast/cachedConditions";
import { getDeviceUtcOffsetMinutes } from "@/i18n/localTime";
import type { Photo } from "@/services/camera";
import { getServices } from "@/services/services";
import { findTackleAt } from "@/sessions/tackle";
import { createRecord, deleteRecord, updateRecord } from "@/sync/records";
import type { Row } from "@/sync/syncedTables";

/** A catch that may not be stored yet. A null `sessionId` stands for a new implicit session. */
export type CatchValues = Omit<Row<"catches">, "sessionId" | "version"> & {
  sessionId: string | null;
};
export type CatchEdits = Partial<Omit<CatchValues, "id" | "sessionId">>;

const CONDITIONS_TOLERANCE_MS = 90 * millisecondsInMinute;

const getCurrentTime = () => getServices().clock.getTime();

function findCachedConditions(areaId: string | null, time: string) {
  return areaId ? findCachedConditionHour(areaId, Date.parse(time)) : null;
}

/** Completes `input` from the session that it names, or else from the one that covers its time. */
export async function buildCatch(
  reader: Reader,
  input: Partial<CatchValues>,
): Promise<CatchValues> {
  const time = formatInstant(input.time ? Date.parse(input.time) : getCurrentTime());
  const session =
    (await findSession(reader, input.sessionId ?? null)) ?? (await findSessionAt(reader, time));
  const tackle = session && findTackleAt(session, Date.parse(time));
  const sessionPosition = getPosition(session ?? undefined);
  const areaId = session?.areaId ?? findKnownAreaId(getPosition(input) ?? sessionPosition);
  return {
    isDraft: !input.species,
    species: null,
    confidence: null,
    quantity: 1,
    lengthCm: null,
    weightKg: null,
    bait: tackle?.bait ?? null,
    technique: tackle?.technique ?? null,
    released: false,
    utcOffsetMinutes: session?.utcOffsetMinutes ?? getDeviceUtcOffsetMinutes(time),
    lat: null,
    lon: null,
    areaId,
    conditions: findCachedConditions(areaId, time),
    notes: "",
    photoId: null,
    isPhotoUploaded: false,
    ...input,
    // The server needs a position to choose the area.
    ...(!areaId && !getPosition(input) && sessionPosition),
    id: input.id ?? randomUUID(),
    time,
    sessionId: session?.id ?? null,
  };
}

function getImplicitSessionValues(record: Omit<CatchValues, "id" | "sessionId">) {
  const { time, utcOffsetMinutes, areaId, lat, lon } = record;
  return { start: time, end: time, utcOffsetMinutes, areaId, lat, lon };
}

async function insertCatch(transaction: Transaction, input: Partial<CatchValues>) {
  const { id, sessionId, ...values } = await buildCatch(transaction, input);
  const createImplicitSession = () =>
    createRecord(transaction, "sessions", {
      ...getImplicitSessionValues(values),
      status: "completed",
      isImplicit: true,
    });
  const row = { ...values, sessionId: sessionId ?? (await createImplicitSession()).id };
  return createRecord(transaction, "catches", row, id);
}

/** Without `species` the catch is a draft. An `id` that exists returns that catch unchanged. */
export async function createCatch(input: Partial<CatchValues>): Promise<Row<"catches">> {
  const [record, isNew] = await writeDatabase(async (transaction) => {
    const existing = input.id ? await findCatch(transaction, input.id) : null;
    return [existing ?? (await insertCatch(transaction, input)), !existing] as const;
  });
  if (isNew && !getPosition(input) && isRecent(record.time, getCurrentTime())) {
    attachDevicePosition(record).catch(console.warn);
  }
  return record;
}

/** Resolves to null without permission or without a fix. It never shows a permission prompt. */
export async function findDevicePosition() {
  const { location } = getServices();
  if ((await location.getPermission()) !== "granted") return null;
  return location.getCurrentFix().then(getPosition, () => null);
}

async function attachDevicePosition(created: Row<"catches">): Promise<void> {
  const position = await findDevicePosition();
  if (!position || !isRecent(created.time, getCurrentTime())) return;
  await writeDatabase(async (transaction) => {
    const record = await findCatch(transaction, created.id);
    // While the fix was pending, the user may have deleted the catch or changed its time or place.
    if (record?.time !== created.time || record.lat !== created.lat) return;
    const session = await findSession(transaction, record.sessionId);
    const areaId = session?.isImplicit ? undefined : (session?.areaId ?? undefined);
    await applyEdits(transaction, record, { ...position, areaId });
  });
}

/** The area and conditions of `record` after a change of its time or position. */
function deriveContext(record: Row<"catches">, edits: CatchEdits) {
  const [position, time] = [getPosition(edits), edits.time ?? record.time];
  const hasMoved = position && !isInSameArea(position, getPosition(record));
  const areaId = edits.areaId ?? (hasMoved ? findKnownAreaId(position) : record.areaId);
  const { conditions } = record;
  const areConditionsValid =
    conditions &&
    areaId === record.areaId &&
    Math.abs(Date.parse(conditions.time) - Date.parse(time)) <= CONDITIONS_TOLERANCE_MS;
  return {
    areaId,
    conditions: areConditionsValid ? conditions : findCachedConditions(areaId, time),
  };
}

export async function applyEdits(
  transaction: Transaction,
  record: Row<"catches">,
  edits: CatchEdits,
): Promise<void> {
  const values = { ...edits, ...deriveContext(record, edits) };
  await updateRecord(transaction, "catches", record.id, values);
  if ((await findSession(transaction, record.sessionId))?.isImplicit) {
    const sessionValues = getImplicitSessionValues({ ...record, ...values });
    await updateRecord(transaction, "sessions", record.sessionId, sessionValues);
  }
}

/** Stores the edits of a form. The catch is created when it is new, or was deleted meanwhile. */
export async function saveCatch(record: CatchValues, edits: CatchEdits): Promise<void> {
  const isUpdated = await writeDatabase(async (transaction) => {
    const stored = await findCatch(transaction, record.id);
    if (stored) await applyEdits(transaction, stored, edits);
    return !!stored;
  });
  if (isUpdated) return;
  const { id, areaId, conditions, isPhotoUploaded, ...values } = record;
  await createCatch({ ...values, ...edits });
}

export function deleteCatch(id: string): Promise<void> {
  return writeDatabase((transaction) => deleteRecord(transaction, "catches", id));
}

export async function storePhoto({ uri }: Photo) {
  const photoId = await (await getAccountStorage()).photos.addPhoto(uri);
  return { photoId, isPhotoUploaded: false };
}

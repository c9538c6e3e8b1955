import { buildCatch, type CatchValues, createCatch, storePhoto } from "@/catches/catchActions";
import { formatInstant, isDuringSession } from "@/catches/catchTime";
import { findCatch, findSession } from "@/catches/queries";
import { readDatabase } from "@/database/accountStorage";
import type { Reader } from "@/database/Database";
import type { Photo } from "@/services/camera";
import { getServices } from "@/services/services";

interface NewCatchOptions {
  /** The past trip to add the catch to. */
  sessionId?: string;
  /** The catch whose species and tackle are repeated. */
  repeatId?: string;
}

/** Uses the time of the photo, or now, unless that is outside the session with `sessionId`. */
async function chooseTime(reader: Reader, sessionId: string | null, photoTime: number | null) {
  const currentTime = getServices().clock.getTime();
  const time = formatInstant(Math.min(photoTime ?? Infinity, currentTime));
  const session = await findSession(reader, sessionId);
  if (!session?.start || isDuringSession(time, session)) return time;
  const { start, end } = session;
  return formatInstant(end ? (Date.parse(start) + Date.parse(end)) / 2 : currentTime);
}

/** Saves the photo before the form opens, so that it survives the app being killed. */
export async function createDraft(photo: Photo, { sessionId }: NewCatchOptions) {
  const time = await readDatabase((reader) => chooseTime(reader, sessionId ?? null, photo.time));
  return createCatch({ ...(await storePhoto(photo)), sessionId, time });
}

/** The initial values of a catch without a photo, which is stored only when it is saved. */
export async function buildUnsavedCatch(
  reader: Reader,
  { sessionId, repeatId }: NewCatchOptions,
): Promise<CatchValues> {
  const time = await chooseTime(reader, sessionId ?? null, null);
  const repeated = repeatId ? await findCatch(reader, repeatId) : null;
  // The session's position would prevent `createCatch` from attaching the device's.
  const record = { ...(await buildCatch(reader, { sessionId, time })), lat: null, lon: null };
  if (!repeated) return record;
  const { species, bait, technique, released } = repeated;
  return { ...record, species, bait, technique, released };
}

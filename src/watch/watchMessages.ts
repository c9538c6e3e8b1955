/** Applies the messages of the watch, which repeats each one until the phone acknowledges it. */
import { z } from "zod";

import { accountState } from "@/account/accountState";
import { createCatch } from "@/catches/catchActions";
import { formatInstant } from "@/catches/catchTime";
import { findSession } from "@/catches/queries";
import { readDatabase } from "@/database/accountStorage";
import { dismissDriftAlert } from "@/guidance/positionLock";
import { getServices } from "@/services/services";
import { createPersistedState } from "@/state/persistedState";

/** `batchLimit` in targets/watch/PhoneLink.swift. */
const BATCH_LIMIT = 100;
const PAYLOAD_CHARACTER_LIMIT = 65_536;
const HANDLED_ID_LIMIT = 500;
/** An older dismissal could silence a later alert, which the angler has not seen. */
const MAX_DISMISSAL_AGE_MS = 15_000;

const payloadSchema = z.object({ messages: z.string().max(PAYLOAD_CHARACTER_LIMIT) });
const batchSchema = z.array(z.unknown()).max(BATCH_LIMIT);
const commonFields = { id: z.uuid(), accountId: z.string(), time: z.number().positive() };
const messageSchema = z.discriminatedUnion("type", [
  z.object({ ...commonFields, type: z.literal("logCatch"), sessionId: z.string() }),
  z.object({ ...commonFields, type: z.literal("dismissDriftAlert") }),
]);

type WatchMessage = z.infer<typeof messageSchema>;

/** Keeps a repeated message from restoring a catch that was deleted on the phone. */
const handledState = createPersistedState<{ ids: string[] }>("watchMessages", "device", {
  ids: [],
});

/** Linking an email can move a session to another account id. */
async function isForCurrentAccount(message: WatchMessage): Promise<boolean> {
  if (!accountState.user) return false;
  if (message.accountId === accountState.user.id) return true;
  if (message.type !== "logCatch") return false;
  return !!(await readDatabase((reader) => findSession(reader, message.sessionId)));
}

async function applyMessage(message: WatchMessage): Promise<void> {
  const { id, time } = message;
  if (message.type === "logCatch") {
    await createCatch({ id, time: formatInstant(time), sessionId: message.sessionId });
  } else if (getServices().clock.getTime() - time <= MAX_DISMISSAL_AGE_MS) {
    await dismissDriftAlert();
  }
}

/** Resolves to the id to acknowledge, or to null for a message of another account. */
async function handleMessage(input: unknown): Promise<string | null> {
  const message = messageSchema.parse(input);
  if (handledState.ids.includes(message.id)) return message.id;
  if (!(await isForCurrentAccount(message))) return null;
  await applyMessage(message);
  handledState.ids = [...handledState.ids, message.id].slice(-HANDLED_ID_LIMIT);
  return message.id;
}

/** Resolves to the ids to acknowledge. A message that fails stays in the watch's queue. */
export async function handleWatchPayload(payload: unknown): Promise<string[]> {
  const batch = batchSchema.parse(JSON.parse(payloadSchema.parse(payload).messages));
  const acknowledgedIds: string[] = [];
  for (const input of batch) {
    const id = await handleMessage(input).catch(console.warn);
    if (id) acknowledgedIds.push(id);
  }
  return acknowledgedIds;
}

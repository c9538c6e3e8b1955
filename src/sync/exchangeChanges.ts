import { syncRecords } from "@/api/generated";
import type { Client } from "@/api/generated/client";
import type { Database } from "@/database/Database";
import { applyResponse, applyResults } from "@/sync/applyResponse";
import { getReplica, selectPendingChanges } from "@/sync/outbox";
import { getRequestRejection } from "@/sync/requestRejection";

export interface Remote {
  /** The app's shared client by default. */
  client?: Client;
  /** Aborted when the account changes, so that no request is sent with another account's token. */
  signal?: AbortSignal;
}

const MAX_BATCH_SIZE = 200;
const REQUEST_TIMEOUT_MS = 60_000;

/**
 * Uploads the outbox in order and pulls until both are exhausted. It throws on a network or server
 * error and can then be called again. Run one call at a time per database.
 */
export async function exchangeChanges(database: Database, remote: Remote): Promise<void> {
  let batchSize = MAX_BATCH_SIZE;
  let hasMore = true;
  for (;;) {
    const batch = await database.read((reader) => selectPendingChanges(reader, batchSize));
    if (batch.length === 0 && !hasMore) return;
    const { deviceId, cursor } = await database.write(getReplica);
    const changes = batch.map(
      ({ sequence: _sequence, rejection: _rejection, ...change }) => change,
    );
    try {
      const body = { deviceId, cursor, changes };
      const { data } = await syncRecords({ ...remote, body, timeout: REQUEST_TIMEOUT_MS });
      await database.write((transaction) => applyResponse(transaction, batch, data));
      hasMore = data.hasMore;
      batchSize = Math.min(batchSize * 2, MAX_BATCH_SIZE);
    } catch (error) {
      const rejection = getRequestRejection(error);
      if (!rejection || batch.length === 0) throw error;
      // Halving isolates a change that makes the server refuse the whole request.
      batchSize = Math.ceil(batch.length / 2);
      if (batch.length === 1) {
        const results = [{ rejection, losingValues: null }];
        await database.write((transaction) => applyResults(transaction, batch, results));
      }
    }
  }
}

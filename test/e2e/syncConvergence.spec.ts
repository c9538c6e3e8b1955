/**
 * Every edit writes a unique tag. A tag may disappear only when a user replaced or deleted it on a
 * phone that showed it. Any other tag must end in the final state or in a conflict.
 */
import { expect, test } from "@playwright/test";
import fc from "fast-check";

import type { Transaction } from "@/database/Database";
import { createRecord, deleteRecord, updateRecord } from "@/sync/records";
import { countUnsyncedRecords } from "@/sync/syncState";
import { createCatch, MARK_VALUES, SESSION_VALUES } from "@/test/sync/factories";

import { createAccessToken, createNetworkError, type Network, SyncDevice } from "./SyncDevice";

const SEED = Number(process.env.SYNC_SEED ?? 20260516);
const RUN_COUNT = Number(process.env.SYNC_RUN_COUNT ?? 6);
const INVALID_LENGTH_CM = 400;
const DAY_MS = 86_400_000;

interface Target {
  tag: string;
  sessionId?: string;
  catchId?: string;
  markId?: string;
}

const EDITS = {
  createSession: (transaction, { tag, markId }) =>
    createRecord(transaction, "sessions", { ...SESSION_VALUES, notes: tag, spotId: markId }),
  createCatch: (transaction, { tag, sessionId }) =>
    createCatch(transaction, { notes: tag, sessionId }),
  createInvalidCatch: (transaction, { tag, sessionId }) =>
    createCatch(transaction, { notes: tag, sessionId, lengthCm: INVALID_LENGTH_CM }),
  createMark: (transaction, { tag }) =>
    createRecord(transaction, "marks", { ...MARK_VALUES, name: tag }),
  editSessionNotes: (transaction, { tag, sessionId }) =>
    sessionId && updateRecord(transaction, "sessions", sessionId, { notes: tag }),
  editSessionSpot: (transaction, { tag, sessionId, markId }) =>
    sessionId &&
    updateRecord(transaction, "sessions", sessionId, { spotId: markId, spotName: tag }),
  editCatchNotes: (transaction, { tag, catchId }) =>
    catchId && updateRecord(transaction, "catches", catchId, { notes: tag }),
  editCatchBait: (transaction, { tag, catchId }) =>
    catchId && updateRecord(transaction, "catches", catchId, { bait: tag, lengthCm: 40 }),
  editCatchInvalidly: (transaction, { tag, catchId }) =>
    catchId &&
    updateRecord(transaction, "catches", catchId, { notes: tag, lengthCm: INVALID_LENGTH_CM }),
  editMark: (transaction, { tag, markId }) =>
    markId && updateRecord(transaction, "marks", markId, { name: tag }),
  deleteSession: (transaction, { sessionId }) =>
    sessionId && deleteRecord(transaction, "sessions", sessionId),
  deleteCatch: (transaction, { catchId }) =>
    catchId && deleteRecord(transaction, "catches", catchId),
  deleteMark: (transaction, { markId }) => markId && deleteRecord(transaction, "marks", markId),
} satisfies Record<string, (transaction: Transaction, target: Target) => unknown>;

const EDIT_NAMES = Object.keys(EDITS) as (keyof typeof EDITS)[];
const SYNC_NAMES = [
  "reliable",
  "lostRequest",
  "lostResponse",
  "duplicate",
  "lateDuplicate",
  "editInFlight",
  "restartInFlight",
] as const;

const stepArbitrary = fc.record({
  deviceIndex: fc.nat(2),
  editName: fc.oneof(
    fc.constantFrom(...EDIT_NAMES),
    fc.constantFrom(...EDIT_NAMES.filter((name) => name.startsWith("edit"))),
  ),
  recordIndex: fc.nat(1),
  syncName: fc.option(fc.constantFrom(...SYNC_NAMES), { freq: 2 }),
  clockOffsetMs: fc.constantFrom(0, 0, -DAY_MS, 60_000, 365 * DAY_MS),
});
type Step = typeof stepArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

const listTags = (value: unknown) => JSON.stringify(value).match(/tag-\d+/g) ?? [];

class Simulation {
  /** The tags that were saved and that no user has replaced or deleted. */
  readonly expectedTags = new Set<string>();
  private readonly delayedRequests: (() => Promise<unknown>)[] = [];
  /** Record ids are random, so records are chosen by creation order to make a seed repeatable. */
  private readonly creationOrder = new Map<string, number>();
  private tagCount = 0;

  constructor(private readonly devices: SyncDevice[]) {}

  async runStep(step: Step): Promise<void> {
    const device = this.devices[step.deviceIndex];
    device.clock.offsetMs = step.clockOffsetMs;
    await this.applyEdit(device, step);
    if (!step.syncName) return;
    const sync = device.sync(this.createNetworks(device, step)[step.syncName]);
    if (/^(lost|restart)/.test(step.syncName)) await expect(sync).rejects.toThrow();
    else await sync;
  }

  async syncAllDevices(): Promise<void> {
    for (const send of this.delayedRequests.splice(0)) await send();
    for (const device of [...this.devices, ...this.devices]) await device.sync();
  }

  async correctInvalidCatches(): Promise<void> {
    for (const device of this.devices) {
      for (const { id, lengthCm } of await device.listRows("catches")) {
        if (lengthCm !== INVALID_LENGTH_CM) continue;
        await device.write((it) => updateRecord(it, "catches", id, { lengthCm: 50 }));
      }
    }
  }

  private createNetworks(device: SyncDevice, step: Step): Record<string, Network> {
    return {
      reliable: (send) => send(),
      lostRequest: () => Promise.reject(createNetworkError()),
      lostResponse: (send) => send().then(() => Promise.reject(createNetworkError())),
      duplicate: async (send) => (await Promise.all([send(), send()]))[1],
      lateDuplicate: (send) => send().finally(() => this.delayedRequests.push(send)),
      editInFlight: (send) => send().finally(() => this.applyEdit(device, step)),
      restartInFlight: (send) => send().finally(() => device.restart()),
    };
  }

  private async applyEdit(device: SyncDevice, { editName, recordIndex }: Step): Promise<void> {
    const pickId = async (table: "sessions" | "catches" | "marks") => {
      const ids = (await device.listRows(table)).map((row) => row.id);
      const getOrder = (id: string) => this.creationOrder.get(id) ?? Infinity;
      return ids.sort((first, second) => getOrder(first) - getOrder(second))[
        recordIndex % ids.length
      ];
    };
    const target = {
      tag: `tag-${(this.tagCount += 1)}`,
      sessionId: await pickId("sessions"),
      catchId: await pickId("catches"),
      markId: await pickId("marks"),
    };
    const tagsBefore = listTags(await device.listAllRows());
    await device.write(async (transaction) => EDITS[editName](transaction, target));
    const rows = await device.listAllRows();
    const tagsAfter = new Set<string>(listTags(rows));
    if (tagsAfter.has(target.tag)) this.expectedTags.add(target.tag);
    tagsBefore.filter((tag) => !tagsAfter.has(tag)).forEach((tag) => this.expectedTags.delete(tag));
    for (const { id } of rows.flat()) {
      if (!this.creationOrder.has(id)) this.creationOrder.set(id, this.creationOrder.size);
    }
  }
}

test("three phones converge and lose no edit without a conflict", async () => {
  test.slow();
  let conflictCount = 0;
  const stepsArbitrary = fc.array(stepArbitrary, { minLength: 60, maxLength: 60 });
  const property = fc.asyncProperty(stepsArbitrary, async (steps) => {
    const accessToken = await createAccessToken();
    const devices = await Promise.all([0, 1, 2].map(() => SyncDevice.create(accessToken)));
    const simulation = new Simulation(devices);

    for (const step of steps) await simulation.runStep(step);
    await simulation.syncAllDevices();
    await simulation.correctInvalidCatches();
    await simulation.syncAllDevices();

    const newDevice = await SyncDevice.create(accessToken);
    await newDevice.sync();
    const serverRows = await newDevice.listAllRows();
    const conflicts = [];
    for (const device of devices) {
      expect(await device.listAllRows()).toEqual(serverRows);
      expect(await device.database.read(countUnsyncedRecords)).toBe(0);
      conflicts.push(...(await device.listIssues()).conflicts);
    }
    const keptTags = new Set<string>(listTags([serverRows, conflicts]));
    expect([...simulation.expectedTags].filter((tag) => !keptTags.has(tag))).toEqual([]);
    conflictCount += conflicts.length;
  });

  await fc.assert(property, { seed: SEED, numRuns: RUN_COUNT, endOnFailure: true });

  expect(conflictCount).toBeGreaterThan(RUN_COUNT);
});

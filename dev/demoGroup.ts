import { millisecondsInDay, millisecondsInHour } from "date-fns/constants";
import { randomUUID } from "expo-crypto";
import { Platform } from "react-native";

import { accountState } from "@/account/accountState";
import {
  createDeviceAccount,
  createGroup,
  type GroupDetails,
  joinGroup,
  setAudience,
  syncRecords,
  type SyncTable,
  updateMe,
  uploadCatchPhoto,
} from "@/api/generated";
import { drawSamplePhoto } from "@/dev/browser/samplePhoto";
import { getDeviceUtcOffsetMinutes } from "@/i18n/localTime";
import { getServices } from "@/services/services";

const DEMO_MEMBERS = [
  {
    displayName: "Demo Wrasse Fan",
    hideLocation: false,
    hasPhotos: false,
    tackle: { bait: "ragworm", technique: "bottom-fishing" },
    lengthsCm: { "labrus-bergylta": 41 },
  },
  {
    displayName: "Night Demo",
    hideLocation: true,
    hasPhotos: true,
    tackle: { bait: "ragworm", technique: "bottom-fishing" },
    lengthsCm: { "pleuronectes-platessa": 44, "scomber-scombrus": 31 },
  },
  {
    displayName: "Bass Demo",
    hideLocation: false,
    hasPhotos: true,
    tackle: { bait: "soft-plastic", technique: "spinning" },
    lengthsCm: { "dicentrarchus-labrax": 68, "pollachius-pollachius": 52, "scomber-scombrus": 34 },
  },
];

function buildCreation(table: SyncTable, values: Record<string, unknown>) {
  const ids = { id: randomUUID(), recordId: randomUUID() };
  return { ...ids, table, values, operation: "create" as const, baseVersion: 0, clock: 1 };
}

async function addDemoMember(group: GroupDetails, member: (typeof DEMO_MEMBERS)[number]) {
  const { displayName, hideLocation, lengthsCm, tackle } = member;
  const { data: tokens } = await createDeviceAccount();
  const options = { auth: tokens.access };
  await updateMe({ ...options, body: { displayName } });
  await joinGroup({ ...options, body: { code: group.inviteCode } });

  const start = getServices().clock.getTime() - millisecondsInDay;
  const formatHour = (hour: number) => new Date(start + hour * millisecondsInHour).toISOString();
  const { lat, lon } = accountState.homeArea ?? {};
  const common = { lat, lon, utcOffsetMinutes: getDeviceUtcOffsetMinutes(start) };
  const session = buildCreation("sessions", {
    ...common,
    status: "completed",
    start: formatHour(0),
    end: formatHour(3),
  });
  // The drawing needs a browser's canvas.
  const hasPhotos = member.hasPhotos && Platform.OS === "web";
  const catches = Object.entries(lengthsCm).map(([species, lengthCm]) =>
    buildCreation("catches", {
      ...common,
      ...tackle,
      sessionId: session.recordId,
      species,
      lengthCm,
      weightKg: Math.round(lengthCm ** 3 / 1000) / 100,
      released: true,
      time: formatHour(1),
      photoId: hasPhotos ? randomUUID() : null,
    }),
  );
  const changes = [session, ...catches];
  await syncRecords({ ...options, body: { deviceId: randomUUID(), cursor: 0, changes } });
  for (const { recordId, values } of hasPhotos ? catches : []) {
    const body = await (await fetch(drawSamplePhoto(String(values.species)))).blob();
    const path = { catchId: recordId, photoId: String(values.photoId) };
    await uploadCatchPhoto({ ...options, path, body });
  }
  const audience = { groupIds: [group.id], isPublic: false, hideLocation };
  await setAudience({
    ...options,
    body: { recordType: "session", recordId: session.recordId, ...audience },
  });
}

/** Gives the signed-in account a group of invented members, each with one shared trip. */
export async function addDemoGroup(): Promise<GroupDetails> {
  const { data: group } = await createGroup({ body: { name: "Demo Sea Anglers" } });
  for (const member of DEMO_MEMBERS) await addDemoMember(group, member);
  return group;
}

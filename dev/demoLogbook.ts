import { millisecondsInDay, millisecondsInHour, millisecondsInMinute } from "date-fns/constants";
import { computeDestinationPoint } from "geolib";
import { Platform } from "react-native";

import { accountState } from "@/account/accountState";
import { type Area, getSpots, type Spot } from "@/api/generated";
import { storePhoto } from "@/catches/catchActions";
import { formatInstant } from "@/catches/catchTime";
import { writeDatabase } from "@/database/accountStorage";
import { drawSamplePhoto } from "@/dev/browser/samplePhoto";
import { getDeviceUtcOffsetMinutes } from "@/i18n/localTime";
import { getServices } from "@/services/services";
import { createRecord } from "@/sync/records";

const SPOT_NAMES = ["The Pier", "Harbour Wall", "East Beach", "The Gully"];
const TACKLE = [
  { bait: "ragworm", technique: "bottom-fishing" },
  { bait: "soft-plastic", technique: "spinning" },
  { bait: "feathers", technique: "feathering" },
];
const FISH = [
  { species: "dicentrarchus-labrax", minLengthCm: 36 },
  { species: "scomber-scombrus", minLengthCm: 24 },
  { species: "pollachius-pollachius", minLengthCm: 32 },
  { species: "labrus-bergylta", minLengthCm: 22 },
  { species: "pleuronectes-platessa", minLengthCm: 27 },
];
const CATCH_COUNTS = [3, 2, 1, 0, 4, 2, 3];
const TRACK_POINT_COUNT = 12;
const PHOTO_TRIP_COUNT = 3;
const TRACK_LENGTH_M = 400;

/** Returns the spots around `area`, or none when the server cannot be reached. */
function fetchSpots({ lat, lon }: Area): Promise<Spot[]> {
  const bbox = [lon - 0.1, lat - 0.07, lon + 0.1, lat + 0.07].join(",");
  return getSpots({ query: { bbox } }).then(
    ({ data }) => data.spots,
    () => [],
  );
}

async function addDemoTrip(index: number, homeArea: Area, origin: Area | Spot): Promise<void> {
  const today = Math.floor(getServices().clock.getTime() / millisecondsInDay) * millisecondsInDay;
  const start =
    today - (1 + index * 4) * millisecondsInDay + (6 + ((index * 5) % 12)) * millisecondsInHour;
  const durationMs = (150 + ((index * 35) % 110)) * millisecondsInMinute;
  const tackle = TACKLE[index % TACKLE.length];
  const shared = { areaId: homeArea.id, utcOffsetMinutes: getDeviceUtcOffsetMinutes(start) };
  const getPosition = (fraction: number) => {
    const alongShoreDeg = (origin.seawardBearingDeg ?? 0) + 90 + 8 * Math.sin(fraction * 5);
    const point = computeDestinationPoint(origin, (fraction - 0.5) * TRACK_LENGTH_M, alongShoreDeg);
    return { lat: point.latitude, lon: point.longitude };
  };

  const { id: sessionId } = await writeDatabase(async (transaction) => {
    const session = await createRecord(transaction, "sessions", {
      ...shared,
      ...getPosition(0),
      status: "completed",
      start: formatInstant(start),
      end: formatInstant(start + durationMs),
      spotName: SPOT_NAMES[index % SPOT_NAMES.length],
      tackleChanges: [{ time: formatInstant(start), ...tackle }],
    });
    const points = Array.from({ length: TRACK_POINT_COUNT + 1 }, (_, pointIndex) => {
      const fraction = pointIndex / TRACK_POINT_COUNT;
      return { ...getPosition(fraction), t: Math.round(start + fraction * durationMs) };
    });
    await createRecord(transaction, "trackChunks", { sessionId: session.id, points });
    return session;
  });

  const catchCount = CATCH_COUNTS[index % CATCH_COUNTS.length];
  for (let catchIndex = 0; catchIndex < catchCount; catchIndex++) {
    const fraction = (catchIndex + 1) / (catchCount + 1);
    const { species, minLengthCm } = FISH[(index + catchIndex * 2) % FISH.length];
    const lengthCm = minLengthCm + ((index * 7 + catchIndex * 3 + 10) % 19);
    // The drawing needs a browser's canvas.
    const hasPhoto = Platform.OS === "web" && index < PHOTO_TRIP_COUNT;
    const photo = hasPhoto && (await storePhoto({ uri: drawSamplePhoto(species), time: null }));
    await writeDatabase((transaction) =>
      createRecord(transaction, "catches", {
        ...shared,
        ...tackle,
        ...photo,
        ...getPosition(fraction),
        sessionId,
        species,
        lengthCm,
        weightKg: Math.round(lengthCm ** 3 / 1000) / 100,
        released: (index + catchIndex) % 3 !== 2,
        time: formatInstant(Math.round(start + fraction * durationMs)),
      }),
    );
  }
}

/** Adds invented trips at the home area, one every four days. The server adds their conditions. */
export async function addDemoLogbook(tripCount = 24): Promise<void> {
  const { homeArea } = accountState;
  if (!homeArea) throw new Error("addDemoLogbook() was called while no account is set.");
  const spots = (await fetchSpots(homeArea)).filter(({ type }) => type === "shore").slice(0, 2);
  for (let index = 0; index < tripCount; index++) {
    await addDemoTrip(index, homeArea, spots[index % spots.length] ?? homeArea);
  }
}

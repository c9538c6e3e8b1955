/** Checks the phone's JSON against the declarations in Models.swift, which CI cannot compile. */
import { readFileSync } from "node:fs";

import { setDestination } from "@/guidance/guidanceState";
import { lockPosition } from "@/guidance/positionLock";
import { deliverFixes } from "@/location/locationFeed";
import { startRecording } from "@/sessions/recordingActions";
import { buildFix, getPositionEast } from "@/test/location/factories";
import { buildMessage, readActivity } from "@/test/watch/watchRunner";
import { buildTimelineAt } from "@/test/widgets/factories";

const MODELS = readFileSync("targets/watch/Models.swift", "utf8");
const JSON_TYPES = { String: "string", Double: "number", Int: "number", Bool: "boolean" };

/** Returns the path of each value that JSONDecoder would reject as the Swift type `type`. */
function listMismatches(value, type, path = type) {
  if (value == null) return type.endsWith("?") ? [] : [path];
  const name = type.replace(/\?$/, "");
  if (name in JSON_TYPES) return typeof value === JSON_TYPES[name] ? [] : [path];
  if (name.startsWith("["))
    return value.flatMap((item) => listMismatches(item, name.slice(1, -1), path));
  const [body] = MODELS.match(new RegExp(`struct ${name}:[^}]+`));
  return [...body.matchAll(/let (\w+): (\S+)/g)].flatMap(([, field, fieldType]) =>
    listMismatches(value[field], fieldType, `${path}.${field}`),
  );
}

test("a missing field is reported", () => {
  expect(listMismatches({ label: "Wind" }, "Wind")).toEqual(["Wind.value"]);
});

test("the timeline matches ForecastEntry", () => {
  expect(listMismatches(buildTimelineAt(6), "[ForecastEntry]")).toEqual([]);
});

test("an activity with a session, a course and a lock matches PhoneActivity", async () => {
  await startRecording();
  setDestination({ ...getPositionEast(300), name: "" });
  await deliverFixes([buildFix(-1), buildFix(0)]);
  await lockPosition();
  const activity = await readActivity();
  expect([activity.session, activity.navigation.course, activity.lock]).not.toContain(null);
  expect(listMismatches(activity, "PhoneActivity")).toEqual([]);
});

test("the messages of these tests match OutgoingMessage", () => {
  expect(listMismatches(buildMessage("logCatch", { sessionId: "1" }), "OutgoingMessage")).toEqual(
    [],
  );
});

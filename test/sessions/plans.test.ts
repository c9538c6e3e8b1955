import { findSession } from "@/catches/queries";
import { readDatabase } from "@/database/accountStorage";
import { cancelPlan, createPlan, validatePlanTimes } from "@/sessions/planActions";
import { buildPlan } from "@/sessions/planDefaults";
import { findNextPlan } from "@/sessions/queries";
import { startRecording } from "@/sessions/recordingActions";
import { buildArea } from "@/test/account/factories";
import { START_TIME } from "@/test/location/factories";
import { signIn } from "@/test/renderApp";

beforeEach(() => signIn());

test.each([
  ["2027-05-17T08:00Z", "2027-05-17T08:00Z", "endBeforeStart"],
  ["2027-05-17T03:00Z", "2027-05-17T05:00Z", "past"],
  ["2027-05-17T08:00Z", "2027-05-25T08:00Z", "tooLong"],
  ["2027-05-17T05:00Z", "2027-05-17T08:00Z", null],
])("a plan from %s to %s gives %s", (plannedStart, plannedEnd, expected) => {
  expect(validatePlanTimes({ plannedStart, plannedEnd }, START_TIME)).toBe(expected);
});

test("invalid route parameters give three hours from the next hour in the home area", () => {
  const params = { spotId: "x", areaId: "", lat: "91", lon: "0", start: "soon" };

  expect(buildPlan(params, "foot", START_TIME + 1)).toMatchObject({
    spotId: null,
    areaId: buildArea().id,
    lat: null,
    plannedStart: "2027-05-17T07:00:00.000Z",
    plannedEnd: "2027-05-17T10:00:00.000Z",
  });
});

test("a started plan keeps its id, spot and mode", async () => {
  const { id } = await createPlan(buildPlan({ spotName: "Gully" }, "boat", START_TIME));

  await startRecording({ planId: id, mode: "foot" });

  expect(await readDatabase((reader) => findSession(reader, id))).toMatchObject({
    status: "recording",
    spotName: "Gully",
    mode: "boat",
  });
});

test("a plan that has been started cannot be cancelled", async () => {
  const { id } = await createPlan(buildPlan({}, "foot", START_TIME));
  await startRecording({ planId: id });

  await cancelPlan(id);

  expect((await readDatabase((reader) => findSession(reader, id)))?.status).toBe("recording");
});

test("the next plan is the earliest that is neither over nor cancelled", async () => {
  const [, cancelled, expected] = await Promise.all(
    ["16", "18", "19", "20"].map((day) =>
      createPlan(buildPlan({ start: `2027-05-${day}T06:00Z` }, "foot", START_TIME)),
    ),
  );
  await cancelPlan(cancelled.id);

  const plan = await readDatabase((reader) => findNextPlan(reader, "2027-05-17T06:00:00.000Z"));

  expect(plan?.id).toBe(expected.id);
});

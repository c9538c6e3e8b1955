import "@/test/environment";

import { selectTideAreaId } from "@/sessions/tideArea";

const HOME_AREA = { id: "home", lat: 25.79, lon: -80.13 };

test.each([
  ["its own area", { areaId: "keys", lat: 25.79, lon: -80.13 }, "keys"],
  ["no area, 12 km from home", { areaId: null, lat: 25.69, lon: -80.09 }, "home"],
  ["no area, 115 km from home", { areaId: null, lat: 24.85, lon: -80.62 }, null],
])("selects the tide area of a session with %s", (_name, session, expected) => {
  expect(selectTideAreaId(session, HOME_AREA)).toBe(expected);
});

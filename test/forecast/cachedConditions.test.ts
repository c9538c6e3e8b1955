import "@/test/environment";

import { queryClient } from "@/api/queryClient";
import { findCachedConditionHour } from "@/forecast/cachedConditions";
import { createForecastQuery, type ForecastParams } from "@/forecast/queries";
import { buildForecast, DAY_START, formatInstant, HOUR_MS } from "@/test/forecast/factories";

function cacheForecast(params: ForecastParams, windKn: number, updatedAt = 1) {
  const { queryKey } = createForecastQuery(params, "free");
  queryClient.setQueryData(queryKey, buildForecast({ windKn }), { updatedAt });
}

test("the nearest hour is returned", () => {
  cacheForecast({ areaId: "a" }, 9);

  expect(findCachedConditionHour("a", DAY_START + 6.6 * HOUR_MS)?.time).toBe(formatInstant(7));
});

test("an hour more than 90 minutes away is not returned", () => {
  cacheForecast({ areaId: "a" }, 9);

  expect(findCachedConditionHour("a", DAY_START + 48.5 * HOUR_MS)).not.toBeNull();
  expect(findCachedConditionHour("a", DAY_START + 48.6 * HOUR_MS)).toBeNull();
});

test("the most recent download wins", () => {
  cacheForecast({ areaId: "a", style: "shore" }, 9, 1);
  cacheForecast({ areaId: "a", style: "boat" }, 20, 2);

  expect(findCachedConditionHour("a", DAY_START)?.windKn).toBe(20);
});

test("the forecasts of other areas and of spots are ignored", () => {
  cacheForecast({ areaId: "b" }, 9);
  cacheForecast({ areaId: "a", spotId: "s" }, 9);

  expect(findCachedConditionHour("a", DAY_START)).toBeNull();
});

import { act, renderHook } from "@testing-library/react-native";
import { millisecondsInDay, millisecondsInHour, millisecondsInMinute } from "date-fns/constants";

import { useMapTime } from "@/map/hooks/useMapTime";
import { services } from "@/test/environment";

const START_TIME = Date.parse("2027-05-17T12:00:00Z");

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test("an hour that was selected yesterday gives way to the current one", () => {
  services.clock.getTime = () => START_TIME;
  const { result } = renderHook(useMapTime);
  act(() => result.current.selectTime(START_TIME + millisecondsInHour));
  expect(result.current.isNow).toBe(false);

  services.clock.getTime = () => START_TIME + millisecondsInDay;
  act(() => jest.advanceTimersByTime(millisecondsInMinute));

  expect(result.current).toMatchObject({ isNow: true, time: START_TIME + millisecondsInDay });
});

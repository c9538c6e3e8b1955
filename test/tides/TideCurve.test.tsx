import { act, fireEvent, render, screen } from "@testing-library/react-native";
import type { ComponentProps } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { fireGestureHandler, getByGestureTestId } from "react-native-gesture-handler/jest-utils";

import { services } from "@/test/environment";
import {
  buildExtremes,
  buildOneDayTable,
  DAY_MS,
  DAY_START,
  formatInstant,
  HOUR_MS,
} from "@/test/forecast/factories";
import { TideCurve } from "@/tides/components/TideCurve";
import { listNightRanges } from "@/tides/curveGeometry";

const RANGE = { start: DAY_START, end: DAY_START + DAY_MS };
const PIXELS_PER_HOUR = 15;

function renderCurve(props: Partial<ComponentProps<typeof TideCurve>> = {}) {
  render(<TideCurve table={buildOneDayTable()} range={RANGE} {...props} />, {
    wrapper: GestureHandlerRootView,
  });
  const layout = { width: 24 * PIXELS_PER_HOUR };
  fireEvent(screen.getByTestId("tide-curve"), "layout", { nativeEvent: { layout } });
}

async function dragThroughHours(...hours: number[]) {
  const positions = hours.map((hour) => ({
    x: hour * PIXELS_PER_HOUR,
    translationX: (hour - hours[0]) * PIXELS_PER_HOUR,
  }));
  // The detector attaches its handlers asynchronously.
  await act(async () => {});
  // The first two events begin and activate the gesture.
  act(() => fireGestureHandler(getByGestureTestId("tide-curve-pan"), [positions[0], ...positions]));
}

test("high and low water are labelled in the area's time", () => {
  renderCurve();

  expect(screen.getByLabelText("High water 09:00, 4.5\u00A0m")).toBeOnTheScreen();
  expect(screen.getByLabelText("Low water 15:00, 0.5\u00A0m")).toBeOnTheScreen();
});

test("a double high water has one label", () => {
  const extremes = buildExtremes([3, 8, 10, 12, 15], [0.5, 4.2, 3.9, 4.5, 0.5]);
  renderCurve({ table: { ...buildOneDayTable(), extremes } });

  expect(screen.getAllByText(/^\d\d:\d\d$/).map(({ props }) => props.children)).toEqual([
    "03:00",
    "12:00",
    "15:00",
  ]);
});

test("a drag reads out the time, the height and the stage", async () => {
  renderCurve();

  await dragThroughHours(4, 6);

  expect(screen.getByTestId("tide-curve-readout")).toHaveTextContent(/06:00 · 2.5\smFlood/);
});

test("the read-out replaces the labels of the extremes", async () => {
  renderCurve();

  await dragThroughHours(4, 6);

  expect(screen.queryByLabelText(/^(High|Low) water/)).toBeNull();
});

test("a drag ticks once for each extreme that it crosses", async () => {
  renderCurve();

  await dragThroughHours(4, 8, 10, 12, 16);

  expect(services.haptics.patterns).toEqual(["selection", "selection"]);
});

test("a backward drag selects a range in order", async () => {
  const onRangeSelect = jest.fn();
  renderCurve({ onRangeSelect });

  await dragThroughHours(10, 7);

  expect(onRangeSelect).toHaveBeenLastCalledWith({
    start: DAY_START + 7 * HOUR_MS,
    end: DAY_START + 10 * HOUR_MS,
  });
});

test.each([
  [
    "an ordinary day",
    {},
    [
      [0, 5],
      [21, 24],
    ],
  ],
  ["a sunset after midnight", { sunset: formatInstant(1), sunrise: formatInstant(2) }, [[1, 2]]],
  ["polar night", { sunrise: null, sunset: null, isSunUpAtMidday: false }, [[0, 24]]],
  ["polar day", { sunrise: null, sunset: null }, []],
])("night ranges of %s", (_, day, expectedHours) => {
  const hours = listNightRanges(buildOneDayTable(day), RANGE).map(({ start, end }) =>
    [start, end].map((time) => (time - DAY_START) / HOUR_MS),
  );

  expect(hours).toEqual(expectedHours);
});

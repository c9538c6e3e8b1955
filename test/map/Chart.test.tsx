import "@/test/environment";

import { QueryClientProvider } from "@tanstack/react-query";
import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { type ComponentProps, Profiler } from "react";
import { GestureHandlerRootView, State } from "react-native-gesture-handler";
import { fireGestureHandler, getByGestureTestId } from "react-native-gesture-handler/jest-utils";

import { queryClient } from "@/api/queryClient";
import { convertPositionToWorld, getWorldSize } from "@/map/camera";
import { Chart } from "@/map/components/Chart";
import { BERGEN } from "@/test/map/factories";

const ZOOM = 9;
const CENTER = { x: 215, y: 466 };
const TOUCH_EVENTS = [State.BEGAN, State.ACTIVE, State.END].map((state) => ({ ...CENTER, state }));

async function renderChart(props: Partial<ComponentProps<typeof Chart>> = {}) {
  const onRender = jest.fn();
  render(
    <GestureHandlerRootView>
      <QueryClientProvider client={queryClient}>
        <Profiler id="chart" onRender={onRender}>
          <Chart isBaseMapOnly view={{ center: BERGEN, zoom: ZOOM }} {...props} />
        </Profiler>
      </QueryClientProvider>
    </GestureHandlerRootView>,
  );
  const layout = { width: 430, height: 932 };
  fireEvent(screen.getByTestId("chart-container"), "layout", { nativeEvent: { layout } });
  await screen.findByText("Bergen", { includeHiddenElements: true }, { timeout: 20_000 });
  await waitUntilLoaded();
  return onRender;
}

async function waitUntilLoaded() {
  while (queryClient.isFetching()) await act(() => new Promise(setImmediate));
  await act(async () => {});
}

/** `fireGestureHandler` always ends a gesture, so an unfinished one calls the handlers directly. */
function getHandlers(testId: string) {
  const { handlers } = getByGestureTestId(testId) as unknown as {
    handlers: Record<"onStart" | "onChange" | "onEnd", (event?: object) => void>;
  };
  return handlers;
}

test("a pan with a pinch causes no React render until both have ended", async () => {
  const onRender = await renderChart();
  const [pan, pinch] = [getHandlers("chart-pan"), getHandlers("chart-pinch")];
  onRender.mockClear();

  await act(async () => {
    pan.onStart();
    pinch.onStart();
    for (let step = 0; step < 30; step++) {
      pan.onChange({ changeX: 4, changeY: 2 });
      pinch.onChange({ focalX: 100, focalY: 100, scaleChange: 1.02 });
    }
    pinch.onEnd();
  });

  expect(onRender).not.toHaveBeenCalled();
});

test("the end of a pan reports the moved viewport", async () => {
  const onViewportChange = jest.fn();
  await renderChart({ onViewportChange });
  const pan = getHandlers("chart-pan");

  await act(async () => {
    pan.onStart();
    pan.onChange({ changeX: 100, changeY: 0 });
    pan.onEnd({ velocityX: 0, velocityY: 0 });
  });
  await waitUntilLoaded();

  const expectedX = convertPositionToWorld(BERGEN).x - 100 / getWorldSize(ZOOM);
  expect(onViewportChange.mock.lastCall[0].x).toBeCloseTo(expectedX, 10);
});

test("a pinch to twice the spread zooms in one level", async () => {
  const onViewportChange = jest.fn();
  await renderChart({ onViewportChange });
  const pinch = getHandlers("chart-pinch");

  await act(async () => {
    pinch.onStart();
    pinch.onChange({ focalX: 100, focalY: 100, scaleChange: 2 });
    pinch.onEnd();
  });
  await waitUntilLoaded();

  expect(onViewportChange.mock.lastCall[0].zoom).toBe(ZOOM + 1);
});

test("a long press reports the position under the finger", async () => {
  const onLongPress = jest.fn();
  await renderChart({ onLongPress });

  await act(async () => fireGestureHandler(getByGestureTestId("chart-long-press"), TOUCH_EVENTS));

  expect(onLongPress).toHaveBeenCalledWith({
    lat: expect.closeTo(BERGEN.lat),
    lon: expect.closeTo(BERGEN.lon),
  });
});

test("a tap beside a pin presses it", async () => {
  const onPress = jest.fn();
  const position = { ...BERGEN, lat: BERGEN.lat + 0.01 };
  await renderChart({ pins: [{ id: "pin", position, label: "Pin", symbol: null, onPress }] });

  await act(async () => fireGestureHandler(getByGestureTestId("chart-tap"), TOUCH_EVENTS));

  expect(onPress).toHaveBeenCalledTimes(1);
});

test("a fjord has at most 300 SVG nodes", async () => {
  await renderChart();

  const nodes = screen.root.findAll(({ type }) => String(type).startsWith("RNSVG"));

  expect(nodes.length).toBeGreaterThan(0);
  expect(nodes.length).toBeLessThanOrEqual(300);
});

import { act, fireEvent, screen } from "expo-router/testing-library";

import type { User } from "@/api/generated";
import { api, services } from "@/test/environment";
import {
  buildForecast,
  buildNoVerdict,
  buildOneDayTable,
  buildVerdict,
  buildVerdictList,
  DAY_MS,
  formatInstant,
} from "@/test/forecast/factories";
import { renderApp, signIn } from "@/test/renderApp";

beforeEach(() => {
  services.clock.setTime(formatInstant(6));
  api.setResponse("GET /verdicts", buildVerdictList());
  api.setResponse("GET /forecast", buildForecast());
  api.setResponse("GET /tides", buildOneDayTable());
});

async function openRoute(path: string, user: Partial<User> = {}) {
  await signIn(user);
  return renderApp(path);
}

async function passTimeOffline(durationMs: number) {
  act(() => services.connectivity.setOnline(false));
  services.clock.offsetMs += durationMs;
  await act(() => jest.advanceTimersByTimeAsync(30_000));
}

describe("Home", () => {
  test("shows the verdict, its window, the age and the current wind", async () => {
    await openRoute("/");

    expect(await screen.findByTestId("verdict")).toHaveTextContent(/Go06:30–09:00, flood/);
    expect(screen.getByText("Forecast from 3 hours ago")).toBeOnTheScreen();
    expect(screen.getByTestId("current-readings")).toHaveTextContent(/9 kn SW/);
  });

  test("labels sample weather and missing wind", async () => {
    const today = buildVerdict(0, { weatherCoverage: "tides_only" });
    api.setResponse("GET /verdicts", buildVerdictList({ isSample: true }, today));
    await openRoute("/");

    expect(await screen.findByText("Sample weather")).toBeOnTheScreen();
    expect(screen.getByText("Tides only")).toBeOnTheScreen();
  });

  test("opens the glossary", async () => {
    await openRoute("/");

    fireEvent.press(await screen.findByText("Reading the forecast"));

    expect(await screen.findByText("Springs and neaps")).toBeOnTheScreen();
  });

  test("offline on the next day, leads with that day's cached verdict", async () => {
    await openRoute("/");
    await screen.findByTestId("verdict");

    await passTimeOffline(DAY_MS);

    expect(screen.getByText("Tuesday 18 May")).toBeOnTheScreen();
    expect(screen.getByText("Offline · Forecast from 1 day ago")).toBeOnTheScreen();
  });

  test("marks the verdict as out of date after 48 hours", async () => {
    await openRoute("/");
    await screen.findByTestId("verdict");

    await passTimeOffline(2 * DAY_MS);

    expect(screen.getByTestId("verdict")).toHaveTextContent(/Out of date/);
  });

  test("offers a retry after a server error", async () => {
    api.setError("GET /verdicts", 500, "server_error");
    await openRoute("/");
    const retryButton = await screen.findByRole("button", { name: "Try again" });
    api.setResponse("GET /verdicts", buildVerdictList());

    fireEvent.press(retryButton);

    expect(await screen.findByTestId("verdict")).toBeOnTheScreen();
  });

  test("switches to the boat verdict offline for the style both", async () => {
    const boatDay = buildNoVerdict({ code: "boat_wind", params: { windKn: 23 } });
    api.setResponder("GET /verdicts", ({ query }) => ({
      data: buildVerdictList({}, query.style === "boat" ? boatDay : buildVerdict()),
    }));
    await openRoute("/", { style: "both" });
    await screen.findByTestId("verdict");
    await passTimeOffline(0);

    fireEvent.press(screen.getByRole("radio", { name: "Boat" }));

    expect(await screen.findByText(/a lot for a small boat/)).toBeOnTheScreen();
  });
});

describe("Day Detail", () => {
  test("expands the first hour of the window with its breakdown and unknown values", async () => {
    await openRoute("/day/2027-05-17");

    const details = await screen.findByTestId("hour-details");

    expect(screen.getByRole("button", { expanded: true, name: /^07:00/ })).toBeOnTheScreen();
    expect(details).toHaveTextContent(/WaterUnknown/);
    expect(details).toHaveTextContent(/Why 76Tide\+35.0Coefficient\+21.0Pressure\+20.0/);
  });

  test("names the limit on a score", async () => {
    api.setResponse("GET /forecast", buildForecast({ scoreLimit: 44, scoreLimitCause: "gale" }));
    await openRoute("/day/2027-05-17");

    expect(await screen.findByText(/Held to 44 at most: a gale/)).toBeOnTheScreen();
  });

  test("shows today's past hours on request", async () => {
    await openRoute("/day/today");
    expect(await screen.findAllByTestId("hour-row")).toHaveLength(18);

    fireEvent.press(screen.getByRole("button", { name: "Show earlier hours" }));

    expect(screen.getAllByTestId("hour-row")).toHaveLength(24);
  });

  test("a link to day 3 shows a free user the Paywall", async () => {
    await openRoute("/day/2027-05-19");

    expect(await screen.findByText("Leemark Pro")).toBeOnTheScreen();
  });

  test("a link to an invalid date explains itself", async () => {
    await openRoute("/day/never");

    expect(await screen.findByText("No forecast for this day")).toBeOnTheScreen();
  });
});

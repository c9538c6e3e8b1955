import { leaveAccount } from "@/account/accountState";
import { queryClient } from "@/api/queryClient";
import { getHomeQueries } from "@/forecast/homeForecast";
import { setLanguage } from "@/i18n/language";
import { api, services } from "@/test/environment";
import { buildForecast, buildVerdictList } from "@/test/forecast/factories";
import { signIn } from "@/test/renderApp";
import { flushEffects, runActivities, setElapsedSeconds } from "@/test/sessions/activityRunner";
import { followTimeline } from "@/widgets/widgetUpdates";

const cacheVerdicts = () =>
  queryClient.setQueryData(getHomeQueries().verdicts.queryKey, buildVerdictList());

beforeEach(async () => {
  setElapsedSeconds(0);
  services.watch.hasApp = true;
  await signIn();
  await runActivities();
});

describe("while the app runs", () => {
  let stopFollowing;

  beforeEach(async () => {
    stopFollowing = followTimeline();
    await flushEffects();
    cacheVerdicts();
    await flushEffects();
  });

  afterEach(() => stopFollowing());

  test("a forecast update reaches the widgets and the watch", () => {
    expect(services.widgets.timeline[0].title).toBe("Go");
    expect(services.watch.contexts.at(-1).timeline).toBe(JSON.stringify(services.widgets.timeline));
  });

  test("a change of language translates the widgets", async () => {
    setLanguage("fr");
    await flushEffects();
    expect(services.widgets.timeline[0].heading).toMatch(/^Lun/);
  });

  test("signing out clears the widgets and the watch", async () => {
    await leaveAccount();
    await flushEffects();
    const { timeline, activity } = services.watch.contexts.at(-1);
    expect(services.widgets.timeline).toMatchObject([{ heading: "Leemark", hasVerdict: false }]);
    expect(JSON.parse(timeline)).toMatchObject([{ title: "No area yet" }]);
    expect(JSON.parse(activity)).toMatchObject({ accountId: null, session: null });
  });
});

test("the background task fetches the forecast and updates the widgets", async () => {
  api.setResponse("GET /verdicts", buildVerdictList());
  api.setResponse("GET /forecast", buildForecast());
  await services.periodicTask.run();
  expect(services.widgets.timeline[0]).toMatchObject({ title: "Go", wind: { label: "Wind now" } });
});

test("a redraw by Android uses the cache at the current time", async () => {
  cacheVerdicts();
  setElapsedSeconds(3 * 86_400);
  expect((await services.widgets.loadTimeline())[0].title).toBe("Out of date");
});

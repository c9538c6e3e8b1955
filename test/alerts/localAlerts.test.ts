import { showLocalAlerts } from "@/alerts/localAlerts";
import { api, services } from "@/test/environment";
import { signIn } from "@/test/renderApp";

const ALERT = { id: "alert-1", title: "Sunday looks good", body: "Score 85.", path: "/day/today" };

beforeEach(async () => {
  await signIn({ alertsOn: true });
  services.notifications.permission.state = "granted";
  api.setResponse("GET /alerts", { alerts: [ALERT] });
});

test("concurrent and later fetches show an alert once", async () => {
  await Promise.all([showLocalAlerts(), showLocalAlerts()]);
  await showLocalAlerts();

  expect(services.notifications.shown).toMatchObject([ALERT]);
});

test("an alert is not shown until permission is granted", async () => {
  services.notifications.permission.state = "denied";
  await showLocalAlerts();
  expect(services.notifications.shown).toEqual([]);

  services.notifications.permission.state = "granted";
  await showLocalAlerts();

  expect(services.notifications.shown).toHaveLength(1);
});

test("an alert is shown by the fetch after a server error", async () => {
  api.setError("GET /alerts", 503, "unavailable");
  await showLocalAlerts();

  api.setResponse("GET /alerts", { alerts: [ALERT] });
  await showLocalAlerts();

  expect(services.notifications.shown).toHaveLength(1);
});

test("no request is sent while alerts are off", async () => {
  await signIn({ alertsOn: false });

  await showLocalAlerts();

  expect(api.requests).toEqual([]);
});

import { QueryClientProvider } from "@tanstack/react-query";
import { act, fireEvent, render, screen, waitFor } from "@testing-library/react-native";
import { Linking } from "react-native";

import { accountState } from "@/account/accountState";
import { AlertsRow } from "@/alerts/components/AlertsRow";
import { useAlerts } from "@/alerts/hooks/useAlerts";
import { queryClient } from "@/api/queryClient";
import { api, services } from "@/test/environment";
import { signIn } from "@/test/renderApp";

// A settled mutation keeps a garbage collection timer, which would keep Jest running.
jest.useFakeTimers();

function AlertSettings() {
  useAlerts();
  return <AlertsRow />;
}

async function renderRow() {
  render(
    <QueryClientProvider client={queryClient}>
      <AlertSettings />
    </QueryClientProvider>,
  );
  await act(async () => {});
}

function switchAlertsOn() {
  return act(async () => fireEvent(screen.getByLabelText("Good-day alerts"), "valueChange", true));
}

test("switching alerts on asks for permission and registers the push token", async () => {
  services.push.token = { platform: "ios", token: "00fc13" };
  await signIn();
  await renderRow();

  await switchAlertsOn();

  await waitFor(() => expect(api.listRequests("PUT /push-token")).toHaveLength(1));
  expect(api.listRequests("PUT /push-token")[0].body).toEqual(services.push.token);
  expect(api.listRequests("PATCH /me")[0].body).toEqual({ alertsOn: true });
});

test("a denied permission leads to the system settings", async () => {
  const openSettings = jest.spyOn(Linking, "openSettings").mockResolvedValue();
  services.notifications.permission.answer = "denied";
  await signIn();
  await renderRow();
  await switchAlertsOn();

  fireEvent.press(await screen.findByText("Enable in system settings"));

  expect(openSettings).toHaveBeenCalled();
  expect(accountState.user?.alertsOn).toBe(true);
});

test("the switch is off on a phone that has not been asked for permission", async () => {
  await signIn({ alertsOn: true });

  await renderRow();

  await waitFor(() => expect(screen.getByLabelText("Good-day alerts")).toHaveProp("value", false));
});

import { router } from "expo-router";
import { act, fireEvent, screen } from "expo-router/testing-library";

import { api } from "@/test/environment";
import { renderApp, signIn } from "@/test/renderApp";

test.each([
  ["POST /groups", "/groups/new", "Create group"],
  ["PUT /groups/id", "/groups/rename?groupId=id", "Save"],
] as const)("a late response to %s does not navigate", async (route, path, buttonLabel) => {
  const sendResponse = api.deferResponse(route, { id: "id" });
  await signIn({ displayName: "Skipper" });
  const app = await renderApp("/settings");
  await act(async () => router.push(path));
  fireEvent.changeText(screen.getByLabelText("Group name"), "Pier crew");
  await act(async () => fireEvent.press(screen.getByText(buttonLabel)));
  await act(async () => router.back());

  await act(async () => sendResponse());

  expect(api.listRequests(route)).toHaveLength(1);
  expect(app.getPathname()).toBe("/settings");
});

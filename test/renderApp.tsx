import "@/test/environment";

import { act, renderRouter } from "expo-router/testing-library";

import { enterAccount } from "@/account/accountState";
import type { Area, User } from "@/api/generated";
import { buildAccessToken, buildArea, buildUser } from "@/test/account/factories";

export async function signIn(user: Partial<User> = {}, area: Partial<Area> = {}): Promise<void> {
  const tokens = { access: buildAccessToken(), refresh: "refresh-token", user: buildUser(user) };
  await enterAccount(tokens, buildArea(area));
}

/** Renders the real route tree at `path`. `renderRouter` turns on Jest's fake timers. */
export async function renderApp(path = "/") {
  const result = renderRouter("src/app", { initialUrl: path });
  await act(async () => {});
  return result;
}

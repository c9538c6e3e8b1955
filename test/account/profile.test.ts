import { accountState } from "@/account/accountState";
import { profileState, setHomeArea, synchronizeProfile, updateProfile } from "@/account/profile";
import { buildArea, buildUser } from "@/test/account/factories";
import { api } from "@/test/environment";
import { signIn } from "@/test/renderApp";

const BREST = buildArea({ id: "brest", name: "Brest" });

function acceptEdits() {
  api.setResponder("PATCH /me", ({ body }) => ({ data: { ...buildUser(), ...(body as object) } }));
}

beforeEach(() => signIn());

test("an edit applies while the server is unreachable", async () => {
  updateProfile({ level: "expert" });
  await synchronizeProfile();

  expect(accountState.user?.level).toBe("expert");
});

test("offline edits are sent together once the server is reachable", async () => {
  updateProfile({ level: "expert" });
  updateProfile({ fishesAtNight: true });
  await synchronizeProfile();

  acceptEdits();
  await synchronizeProfile();

  expect(api.listRequests("PATCH /me").at(-1)?.body).toEqual({
    level: "expert",
    fishesAtNight: true,
  });
  expect(profileState.pendingChanges).toEqual({});
});

test("an edit made during a request is not overwritten by its response", async () => {
  api.setResponder("PATCH /me", () => {
    api.setError("PATCH /me", 503, "server_error");
    updateProfile({ level: "expert" });
    return { data: buildUser({ level: "intermediate" }) };
  });

  updateProfile({ level: "intermediate" });
  await synchronizeProfile();

  expect(accountState.user?.level).toBe("expert");
  expect(profileState.pendingChanges).toEqual({ level: "expert" });
});

test("a rejected edit is replaced by the server's value", async () => {
  api.setError("PATCH /me", 400, "invalid");
  api.setResponse("GET /me", buildUser({ displayName: "Ana" }));

  updateProfile({ displayName: "\u0000" });
  await synchronizeProfile();

  expect(accountState.user?.displayName).toBe("Ana");
});

test("a home area chosen on another device is loaded", async () => {
  api.setResponse("GET /me", buildUser({ homeAreaId: BREST.id }));
  api.setResponse("GET /areas/brest", BREST);

  await synchronizeProfile();

  expect(accountState.homeArea?.name).toBe("Brest");
});

test("a response for another account is ignored", async () => {
  api.setResponse("GET /me", buildUser({ id: "other", displayName: "Other" }));

  await synchronizeProfile();

  expect(accountState.user?.displayName).toBe("");
});

test("recent areas list each earlier home area once, without the current one", async () => {
  setHomeArea(BREST);
  setHomeArea(buildArea());
  setHomeArea(BREST);
  await synchronizeProfile();

  expect(profileState.recentAreas.map(({ name }) => name)).toEqual(["Southsea"]);
});

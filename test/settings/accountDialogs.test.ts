import { accountState } from "@/account/accountState";
import { requestAccountDeletion, requestSignOut } from "@/settings/accountDialogs";
import { createUnsyncedMark, readUnsyncedRecordCount } from "@/test/account/localData";
import { api, services } from "@/test/environment";
import { signIn } from "@/test/renderApp";
import { setThemeChoice, themeState } from "@/theme/theme";

const EMAIL = "angler@example.com";

beforeEach(() => signIn({ email: EMAIL }));

describe("sign-out", () => {
  test("warns of unsynced records", async () => {
    await createUnsyncedMark();

    await requestSignOut(EMAIL);

    expect(services.dialogs.confirmations[0].message).toMatch(/haven’t synced/);
  });

  test("warns that an account without email is lost", async () => {
    await requestSignOut(null);

    expect(services.dialogs.confirmations[0].message).toMatch(/never sign back in/);
  });

  test("revokes the refresh token", async () => {
    await requestSignOut(EMAIL);

    expect(api.listRequests("POST /auth/sign-out")[0].body).toEqual({ refresh: "refresh-token" });
    expect(accountState.user).toBeNull();
  });

  test("does nothing when it is declined", async () => {
    services.dialogs.answer = false;

    await requestSignOut(EMAIL);

    expect(accountState.user?.email).toBe(EMAIL);
  });
});

describe("deletion", () => {
  test("erases the records and the preferences", async () => {
    api.setResponse("DELETE /me", null);
    await createUnsyncedMark();
    setThemeChoice("night");

    await requestAccountDeletion(false);

    await signIn();
    expect(await readUnsyncedRecordCount()).toBe(0);
    expect(themeState.choice).toBe("system");
  });

  test("erases nothing while the server is unreachable", async () => {
    await createUnsyncedMark();

    await expect(requestAccountDeletion(false)).rejects.toThrow("Network Error");

    expect(await readUnsyncedRecordCount()).toBe(1);
  });

  test("tells a Pro user that the subscription continues", async () => {
    services.dialogs.answer = false;

    await requestAccountDeletion(true);

    expect(services.dialogs.confirmations[0].message).toMatch(/doesn’t cancel your subscription/);
  });
});

import AsyncStorage from "@react-native-async-storage/async-storage";

import { accountState } from "@/account/accountState";
import { getAlertChannel } from "@/alerts/channel";
import { getAccountStorage } from "@/database/accountStorage";
import { checkForUnsentShares, queueUnshare, startShareQueue } from "@/groups/shareQueue";
import { MAP_DIRECTORY } from "@/map/storedResponses";
import { requestAccountDeletion, requestSignOut } from "@/settings/accountDialogs";
import { buildUser } from "@/test/account/factories";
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

  test("warns that an unsent unshare leaves the post visible", async () => {
    queueUnshare({ recordType: "catch", recordId: "catch" });

    await requestSignOut(EMAIL);

    expect(services.dialogs.confirmations[0].message).toMatch(/posts you removed stay visible/);
  });

  test("sends queued sharing changes instead of warning of them", async () => {
    queueUnshare({ recordType: "catch", recordId: "catch" });
    const stopQueue = startShareQueue();
    await checkForUnsentShares();
    api.setResponse("PUT /shares", null);

    await requestSignOut(EMAIL);
    stopQueue();

    expect(services.dialogs.confirmations[0].message).not.toMatch(/sharing changes/);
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

  test("leaves no data of the account on the phone", async () => {
    const { id: userId, homeAreaId } = buildUser();
    api.setResponse("DELETE /me", null);
    await createUnsyncedMark();
    await (await getAccountStorage()).photos.writePhoto("photo-id", new Uint8Array([1]));
    await services.files.write(`${MAP_DIRECTORY}/spots.json`, "{}");
    const notification = { id: "id", title: "Title", body: "Body", channel: getAlertChannel() };
    await services.notifications.schedule(notification);
    await services.notifications.schedule({ ...notification, time: 1 });
    services.push.isRegistered = true;

    await requestAccountDeletion(false);

    const storedItems = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
    expect(JSON.stringify(storedItems)).not.toMatch(new RegExp(`${userId}|${homeAreaId}|${EMAIL}`));
    expect({
      databaseCount: services.sqlite.databases.size,
      fileCount: services.files.contents.size,
      isCacheCleared: services.files.isCacheCleared,
      isRegisteredForPush: services.push.isRegistered,
      scheduledCount: services.notifications.scheduled.size,
      shownCount: services.notifications.shown.length,
      tokens: await services.secureStorage.getItem("tokens"),
    }).toEqual({
      databaseCount: 0,
      fileCount: 0,
      isCacheCleared: true,
      isRegisteredForPush: false,
      scheduledCount: 0,
      shownCount: 0,
      tokens: null,
    });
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

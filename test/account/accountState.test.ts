import { profileState, synchronizeProfile, updateProfile } from "@/account/profile";
import { clearTokens } from "@/api/tokens";
import { createUnsyncedMark, readUnsyncedRecordCount } from "@/test/account/localData";
import { signIn } from "@/test/renderApp";

beforeEach(async () => {
  await signIn();
  await createUnsyncedMark();
  updateProfile({ level: "expert" });
  await synchronizeProfile();
  await clearTokens();
});

test("signing in again to the same account keeps its local data", async () => {
  await signIn();

  expect(await readUnsyncedRecordCount()).toBe(1);
  expect(profileState.pendingChanges).toEqual({ level: "expert" });
});

test("another account does not see the local data", async () => {
  await signIn({ id: "other" });

  expect(await readUnsyncedRecordCount()).toBe(0);
  expect(profileState.pendingChanges).toEqual({});
});

test("the records are still there after another account has used the phone", async () => {
  await signIn({ id: "other" });
  await signIn();

  expect(await readUnsyncedRecordCount()).toBe(1);
});

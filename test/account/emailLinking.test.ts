import { accountState } from "@/account/accountState";
import { linkEmail } from "@/account/emailLinking";
import { buildAccessToken, buildUser } from "@/test/account/factories";
import { createUnsyncedMark, readUnsyncedRecordCount } from "@/test/account/localData";
import { api, services } from "@/test/environment";
import { signIn } from "@/test/renderApp";

const EMAIL = "angler@example.com";

function buildCredentials(id: string) {
  return { access: buildAccessToken(), refresh: "new", user: buildUser({ id, email: EMAIL }) };
}

function requireMergeConfirmation() {
  api.setResponder("POST /me/email", ({ body }) =>
    (body as { confirmMerge?: boolean }).confirmMerge
      ? { data: buildCredentials("email-account") }
      : { status: 409, data: { code: "merge_confirmation_required" } },
  );
}

beforeEach(() => signIn());

test("an unused email is added without a confirmation", async () => {
  api.setResponse("POST /me/email", buildCredentials(buildUser().id));

  await linkEmail(EMAIL, "123456");

  expect(accountState.user?.email).toBe(EMAIL);
  expect(services.dialogs.confirmations).toEqual([]);
});

test("a confirmed merge moves unsynced records to the email account", async () => {
  requireMergeConfirmation();
  await createUnsyncedMark();

  await linkEmail(EMAIL, "123456");

  expect(accountState.user?.id).toBe("email-account");
  expect(await readUnsyncedRecordCount()).toBe(1);
});

test("a declined merge keeps the device account", async () => {
  requireMergeConfirmation();
  services.dialogs.answer = false;

  expect(await linkEmail(EMAIL, "123456")).toBe(false);
  expect(accountState.user?.email).toBeNull();
});

import { accountState } from "@/account/accountState";
import { purchasePlan, restorePurchase, submitNewerEntitlement } from "@/subscription/purchases";
import { buildUser, PRO_FIELDS } from "@/test/account/factories";
import { api, services } from "@/test/environment";
import { signIn } from "@/test/renderApp";

const RECEIPT_ROUTE = "POST /billing/receipts";

function acceptReceipts() {
  api.setResponse(RECEIPT_ROUTE, buildUser(PRO_FIELDS));
}

function getSubmittedReceipt() {
  return JSON.parse((api.listRequests(RECEIPT_ROUTE)[0].body as { receipt: string }).receipt);
}

beforeEach(() => signIn());

test("a purchase takes the tier from the server", async () => {
  acceptReceipts();

  expect(await purchasePlan("monthly")).toBe("activated");
  expect(accountState.user).toMatchObject(PRO_FIELDS);
});

test.each(["cancelled", "failed"] as const)("a %s purchase keeps the tier", async (outcome) => {
  acceptReceipts();
  services.billing.nextOutcome = outcome;

  expect(await purchasePlan("yearly")).toBe(outcome);
  expect(accountState.user?.tier).toBe("free");
});

test.each([
  { trialUsed: false, isTrial: true },
  { trialUsed: true, isTrial: false },
])("the yearly plan has isTrial=$isTrial when trialUsed=$trialUsed", async (values) => {
  await signIn({ trialUsed: values.trialUsed });

  await purchasePlan("yearly");

  expect(getSubmittedReceipt().isTrial).toBe(values.isTrial);
});

test("a server without a verifier makes purchases unavailable", async () => {
  api.setError(RECEIPT_ROUTE, 503, "purchases_unavailable");

  expect(await purchasePlan("monthly")).toBe("unavailable");
});

test("restore reports that there is no purchase", async () => {
  expect(await restorePurchase()).toBe("nothingToRestore");
});

test("a receipt that did not reach the server is submitted later", async () => {
  expect(await purchasePlan("monthly")).toBe("unconfirmed");
  acceptReceipts();

  await submitNewerEntitlement();

  expect(accountState.user?.tier).toBe("pro");
});

test("another account's purchase is not submitted automatically", async () => {
  await services.billing.purchase("monthly");

  await submitNewerEntitlement();

  expect(api.listRequests(RECEIPT_ROUTE)).toEqual([]);
});

import { selectAnalysedTrips } from "@/analysis/queries";
import { readDatabase, writeDatabase } from "@/database/accountStorage";
import { createRecord } from "@/sync/records";
import { signIn } from "@/test/renderApp";
import { createCatch, SESSION_VALUES } from "@/test/sync/factories";

beforeEach(() => signIn());

test.each([{ isImplicit: true }, { status: "cancelled" }, { status: "recording" }] as const)(
  "a session with %j is omitted",
  async (values) => {
    await writeDatabase((transaction) =>
      createRecord(transaction, "sessions", { ...SESSION_VALUES, ...values }),
    );

    expect(await readDatabase(selectAnalysedTrips)).toEqual([]);
  },
);

test("a trip with only a draft is a blank trip", async () => {
  await writeDatabase((transaction) => createCatch(transaction, { isDraft: true }));

  expect(await readDatabase(selectAnalysedTrips)).toMatchObject([{ catches: [] }]);
});

test("each trip has its own catches", async () => {
  await writeDatabase(async (transaction) => {
    for (const quantity of [2, 3]) {
      const { id } = await createRecord(transaction, "sessions", SESSION_VALUES);
      await createCatch(transaction, { sessionId: id, quantity, bait: "ragworm" });
    }
  });

  expect(await readDatabase(selectAnalysedTrips)).toMatchObject([
    { catches: [{ quantity: 2, bait: "ragworm", technique: null }] },
    { catches: [{ quantity: 3, bait: "ragworm", technique: null }] },
  ]);
});

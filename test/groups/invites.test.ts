import { parseInviteCode } from "@/groups/invites";

test.each([
  "ABC234",
  " abc 234\n",
  "abc-234",
  "leemark://join/ABC234",
  "Join “Pier crew” on Leemark with the code ABC234, or open leemark://join/ABC234",
])("%j is the code ABC234", (text) => {
  expect(parseInviteCode(text)).toBe("ABC234");
});

test.each(["", "ABC23", "ABC2345", "ABC23!"])("%j is not a code", (text) => {
  expect(parseInviteCode(text)).toBeNull();
});

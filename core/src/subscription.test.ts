import { expect, it } from "vitest";

import { isSubscriber } from "./subscription";

const paid = { tier: "subscriber", paidThrough: "2027-04-01T00:00:00Z" } as const;

it("keeps a cancelled subscription until its paid-through date", () => {
  expect(isSubscriber({ ...paid, autoRenews: false }, new Date("2027-03-31T23:59Z"))).toBe(true);
  expect(isSubscriber({ ...paid, autoRenews: false }, new Date("2027-04-01T00:00Z"))).toBe(false);
});

it("leaves any other lapse to the server", () => {
  expect(isSubscriber({ ...paid, autoRenews: true }, new Date("2027-04-05"))).toBe(true);
  expect(isSubscriber({ ...paid, tier: "free" }, new Date("2027-03-05"))).toBe(false);
});

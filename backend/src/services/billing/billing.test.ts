import { addDays } from "date-fns/addDays";
import { afterAll, beforeAll, describe, expect, test } from "vitest";

import type { TestUser } from "../../../test/server";
import { type Production, startProduction } from "../../../test/stores/production";
import type { Sale } from "../../../test/stores/shops";
import { createBilling } from "./billing";

let world: Production;
beforeAll(async () => {
  world = await startProduction();
});
afterAll(() => world.close());

const inDays = (days: number) => addDays(new Date(), days);
const tierOf = async (user: TestUser) => (await world.profileOf(user))?.tier;
const recheck = (now: Date) => createBilling(world.server.context).recheck(now);

describe.each(["apple", "google"] as const)("%s", (store) => {
  const present = (user: TestUser, purchaseToken: string) =>
    user.call("POST", "/billing/verify", { store, purchaseToken });
  const verify = async (user: TestUser, sale: Sale) =>
    present(user, await world.shops[store].receipt(sale));
  const refusal = ({ status, body }: Awaited<ReturnType<typeof verify>>) => [
    status,
    body.error?.code,
  ];

  async function notify(sale: Sale, change: Partial<Sale> = {}) {
    const notice = await world.shops[store].notice(Object.assign(sale, change));
    return world.server.call("POST", `/billing/notifications/${store}`, ...notice);
  }

  async function subscriber(fields: Partial<Sale> = {}) {
    const user = await world.signIn(store);
    const sale = world.sell({ boughtFor: user.profile.id, ...fields });
    expect((await verify(user, sale)).body.profile.tier).toBe("subscriber");
    return { user, sale };
  }

  test("a trial sets its end, and its renewal moves the paid-through date", async () => {
    const { user, sale } = await subscriber({ trial: true, expires: inDays(7) });
    const trialEndsAt = sale.expires.toISOString();
    expect(await world.profileOf(user)).toMatchObject({ trialEndsAt, paidThrough: trialEndsAt });

    expect((await notify(sale, { trial: false, expires: inDays(372) })).status).toBe(204);
    expect(await world.profileOf(user)).toMatchObject({
      trialEndsAt: null,
      paidThrough: sale.expires.toISOString(),
      autoRenews: true,
    });
  });

  test.each([{ renews: false }, { state: "grace" as const }])(
    "%j is not a lapse",
    async (change) => {
      const { user, sale } = await subscriber();
      await notify(sale, change);
      expect(await world.profileOf(user)).toMatchObject({
        tier: "subscriber",
        paidThrough: sale.expires.toISOString(),
        autoRenews: sale.renews,
      });
    },
  );

  test.each(["expired", "refunded", "on-hold"] as const)(
    "%s lapses, and neither the old receipt nor an old notification undoes it",
    async (state) => {
      const { user, sale } = await subscriber();
      const receipt = await world.shops[store].receipt(sale);
      const oldNotice = await world.shops[store].notice(sale);
      await notify(sale, { state });
      expect(await tierOf(user)).toBe("free");

      expect(refusal(await present(user, receipt))).toEqual([422, "subscription_inactive"]);
      await world.server.call("POST", `/billing/notifications/${store}`, ...oldNotice);
      expect(await tierOf(user)).toBe("free");
    },
  );

  test("a purchase that completes with the app closed arrives by notification", async () => {
    const user = await world.signIn(store);
    await notify(world.sell({ boughtFor: user.profile.id }));
    expect(await tierOf(user)).toBe("subscriber");
  });

  test("a borrowed receipt is refused, even before its buyer presents it", async () => {
    const [buyer, borrower] = [await world.signIn(store), await world.signIn(store)];
    const sale = world.sell({ boughtFor: buyer.profile.id });
    expect(refusal(await verify(borrower, sale))).toEqual([409, "receipt_in_use"]);
    expect([await tierOf(buyer), await tierOf(borrower)]).toEqual(["subscriber", "free"]);
  });

  test("after its account is deleted, exactly one of several accounts restores it", async () => {
    const { user, sale } = await subscriber();
    await user.call("DELETE", "/account");
    const heirs = await Promise.all([1, 2, 3, 4].map(() => world.signIn(store)));
    const answers = await Promise.all(heirs.map((heir) => verify(heir, sale)));
    expect(answers.map(({ status }) => status).sort()).toEqual([200, 409, 409, 409]);
    expect((await Promise.all(heirs.map(tierOf))).sort()).toEqual([
      "free",
      "free",
      "free",
      "subscriber",
    ]);
  });

  test("bought again for another account, it moves there", async () => {
    const { user, sale } = await subscriber();
    const other = await world.signIn(store);
    await verify(other, Object.assign(sale, { boughtFor: other.profile.id }));
    expect([await tierOf(user), await tierOf(other)]).toEqual(["free", "subscriber"]);
  });

  test("the end of one purchase leaves another standing", async () => {
    const { user, sale } = await subscriber();
    await verify(user, world.sell({ boughtFor: user.profile.id, expires: inDays(3) }));
    await notify(sale, { state: "refunded" });
    expect(await tierOf(user)).toBe("subscriber");
  });

  test("a made-up receipt, an unknown purchase and another product are refused", async () => {
    const user = await world.signIn(store);
    const unknown = { ...world.sell(), id: "404" };
    for (const answer of [
      await present(user, "made-up"),
      await present(user, "../../other?x=1"),
      await verify(user, unknown),
      await verify(user, world.sell({ productId: "another.product" })),
    ]) {
      expect(refusal(answer)).toEqual([400, "invalid_receipt"]);
    }
    expect(await tierOf(user)).toBe("free");
  });

  test("an outage lapses nobody, asks for a retry, and logs no receipt", async () => {
    const { user, sale } = await subscriber();
    await world.duringOutage(async () => {
      expect(refusal(await verify(user, sale))).toEqual([503, "store_unavailable"]);
      expect((await notify(sale)).status).toBe(503);
      await recheck(inDays(31));
    });
    expect(await tierOf(user)).toBe("subscriber");
    expect(world.logged.join()).toContain("a store could not be asked");
    expect(world.logged.join()).not.toContain(sale.id);
  });

  test("without notifications, the recheck finds a renewal, a lapse and a refund", async () => {
    const due = { expires: new Date(Date.now() + 60_000) };
    const [renewed, lapsed] = [await subscriber(due), await subscriber(due)];
    const refunded = await subscriber();
    renewed.sale.expires = inDays(30);
    lapsed.sale.state = "expired";
    refunded.sale.state = "refunded";

    await recheck(new Date(Date.now() + 120_000));
    const { paidThrough } = (await world.profileOf(renewed.user))!;
    expect(paidThrough).toBe(renewed.sale.expires.toISOString());
    expect([await tierOf(lapsed.user), await tierOf(refunded.user)]).toEqual([
      "free",
      "subscriber",
    ]);

    await recheck(inDays(2));
    expect(await tierOf(refunded.user)).toBe("free");
  });

  test("a purchase that the store no longer knows lasts until its paid-through date", async () => {
    const { user, sale } = await subscriber();
    world.sales.delete(sale.id);
    await recheck(inDays(2));
    expect(await tierOf(user)).toBe("subscriber");
    await recheck(inDays(31));
    expect(await tierOf(user)).toBe("free");
  });
});

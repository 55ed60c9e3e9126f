import { afterAll, beforeAll, expect, onTestFinished, test } from "vitest";

import { startTestServer, type TestUser } from "../../../test/server";
import { createCertificateChain, rsaKeys } from "../../../test/stores/keys";
import { type Production, startProduction } from "../../../test/stores/production";
import { appleNotice, appleTransaction, PUSH_CLAIMS } from "../../../test/stores/shops";

let world: Production;
let user: TestUser;
beforeAll(async () => {
  world = await startProduction();
  user = await world.signIn("google");
});
afterAll(() => world.close());

const verify = (store: string, purchaseToken: string, as = user) =>
  as.call("POST", "/billing/verify", { store, purchaseToken });
const notify = (store: string, body: object, token?: string) =>
  world.server.call("POST", `/billing/notifications/${store}`, body, {
    ...(token && { authorization: `Bearer ${token}` }),
  });

test("Apple: a receipt from another root, app or an unsigned environment is refused", async () => {
  const transaction = appleTransaction(world.sell());
  const forger = createCertificateChain();
  for (const receipt of [
    await forger.sign(transaction),
    await forger.sign({ ...transaction, environment: "Xcode" }),
    await forger.sign({ ...transaction, environment: "LocalTesting" }),
    await world.keys.chain.sign({ ...transaction, bundleId: "another.app" }),
  ]) {
    expect((await verify("apple", receipt)).body.error.code).toBe("invalid_receipt");
  }
});

test("Apple: App Review's sandbox purchase counts, with its account id in capitals", async () => {
  const reviewer = await world.signIn("apple");
  const sale = world.sell({ sandbox: true, boughtFor: reviewer.profile.id.toUpperCase() });
  const receipt = await world.shops.apple.receipt(sale);
  expect((await verify("apple", receipt)).status).toBe(409);
  expect((await verify("apple", receipt, reviewer)).body.profile.tier).toBe("subscriber");
});

test("Apple: only so many sandbox purchases count at once, and paid ones always do", async () => {
  const small = await startProduction({ APPLE_SANDBOX_SUBSCRIBERS: "1" });
  onTestFinished(() => small.close());
  async function buy(sandbox: boolean) {
    const buyer = await small.signIn("apple");
    const sale = small.sell({ sandbox, boughtFor: buyer.profile.id });
    const present = async () => verify("apple", await small.shops.apple.receipt(sale), buyer);
    const announce = async () =>
      small.server.call(
        "POST",
        "/billing/notifications/apple",
        ...(await small.shops.apple.notice(sale)),
      );
    return { sale, present, announce, tier: async () => (await small.profileOf(buyer))?.tier };
  }
  const [first, second, paying] = [await buy(true), await buy(true), await buy(false)];
  await first.present();
  await first.announce();
  await paying.present();
  await second.announce();
  expect((await second.present()).body.error.code).toBe("sandbox_full");
  expect(await Promise.all([first, second, paying].map(({ tier }) => tier()))).toEqual([
    "subscriber",
    "free",
    "subscriber",
  ]);

  first.sale.state = "expired";
  await first.announce();
  expect((await second.present()).body.profile.tier).toBe("subscriber");
});

test("Apple: a notification must be signed by Apple", async () => {
  const sale = world.sell({ boughtFor: user.profile.id });
  const notice = appleNotice(sale, await world.shops.apple.receipt(sale));
  for (const body of [{ signedPayload: await createCertificateChain().sign(notice) }, notice]) {
    expect((await notify("apple", body)).status).toBe(401);
  }
  expect((await world.profileOf(user))?.tier).toBe("free");
});

test("Google: a push must come from our own account, for our audience", async () => {
  const [body] = await world.shops.google.notice(world.sell({ boughtFor: user.profile.id }));
  const { token } = world.signIns.google;
  for (const bearer of [
    undefined,
    await token({ ...PUSH_CLAIMS, email: "stranger@project.test" }),
    await token({ ...PUSH_CLAIMS, email_verified: false }),
    await token({ ...PUSH_CLAIMS, aud: "https://elsewhere.test" }),
    await token(PUSH_CLAIMS, rsaKeys().privateKey),
  ]) {
    expect((await notify("google", body, bearer)).status).toBe(401);
  }
  expect((await world.profileOf(user))?.tier).toBe("free");
});

test("each store's test notification is accepted", async () => {
  const { data } = appleNotice(world.sell(), undefined as never);
  const signedPayload = await world.keys.chain.sign({ notificationType: "TEST", data });
  expect((await notify("apple", { signedPayload })).status).toBe(204);
  const message = { data: btoa(JSON.stringify({ testNotification: { version: "1.0" } })) };
  const bearer = await world.signIns.google.token(PUSH_CLAIMS);
  expect((await notify("google", { message }, bearer)).status).toBe(204);
});

test("Google: a change of plan stays with the account, and ends the purchase it replaces", async () => {
  const owner = await world.signIn("google");
  const annual = world.sell({ expires: new Date("2098-01-01") });
  await verify("google", annual.id, owner);
  const monthly = world.sell({ replaces: annual.id });
  expect((await verify("google", monthly.id)).status).toBe(409);
  expect((await world.profileOf(owner))?.paidThrough).toBe(monthly.expires.toISOString());
});

test("Google: cancelled and past its expiry is a lapse", async () => {
  const sale = world.sell({ renews: false, expires: new Date(Date.now() - 1000) });
  expect((await verify("google", sale.id)).status).toBe(422);
});

test("one account cannot use up a store's quota", async () => {
  const eager = await world.signIn("google");
  const tries = Array.from({ length: 61 }, () => verify("apple", "made-up", eager));
  const refused = (await Promise.all(tries)).find(({ status }) => status === 429);
  expect(refused?.body.error.message).toMatch(/30 purchase checks an hour/);
});

test("production takes no pretend purchase, and local mode no real one", async () => {
  const pretend = await user.call("POST", "/billing/verify", { store: "local", planId: "annual" });
  expect(pretend.body.error.message).toMatch(/local mode only/);

  const local = await startTestServer();
  const real = await verify("google", "token", await local.signIn());
  await local.close();
  expect(real.body.error.message).toBe("store: This server is not set up for google.");
});

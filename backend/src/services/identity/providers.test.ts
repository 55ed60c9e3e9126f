import { UnsecuredJWT } from "jose";
import { afterAll, beforeAll, describe, expect, test } from "vitest";

import { rsaKeys } from "../../../test/stores/keys";
import { type Production, startProduction } from "../../../test/stores/production";

let world: Production;
beforeAll(async () => {
  world = await startProduction();
});
afterAll(() => world.close());

const post = (body: object) => world.server.call("POST", "/auth/session", body);

async function expectRefusal(body: object, message: RegExp) {
  const answer = await post(body);
  expect([answer.status, answer.body.error?.message]).toEqual([
    401,
    expect.stringMatching(message),
  ]);
}

describe.each(["apple", "google"] as const)("%s", (provider) => {
  const bodyOf = (...given: Parameters<Production["signIns"]["google"]["body"]>) =>
    world.signIns[provider].body(...given);

  test("says so when its keys cannot be fetched, and recovers", async () => {
    const body = await bodyOf("early");
    const answer = await world.duringOutage(() => post(body));
    expect([answer.status, answer.body.error.code]).toEqual([503, "provider_unavailable"]);
    expect((await post(body)).status).toBe(200);
  });

  test("takes the account from the token, never from the body", async () => {
    const first = await post({ ...(await bodyOf("ada")), authUid: "someone-else" });
    expect(first.body.profile.authUid).toBe(`${provider}:ada`);
    expect((await post(await bodyOf("ada"))).body.profile.id).toBe(first.body.profile.id);
  });

  test.each([
    [{ exp: Math.floor(Date.now() / 1000) - 120 }, /has expired/],
    [{ aud: "another.app" }, /made for another app/],
    [{ iss: "https://elsewhere.test" }, /not genuine/],
    [{ exp: undefined }, /not genuine/],
    [{ sub: undefined }, /not genuine/],
  ])("refuses the claims %j", async (claims, message) => {
    await expectRefusal(await bodyOf("ada", claims), message);
  });

  test("refuses a token that is signed by another key, unsigned or not a token", async () => {
    const body = await bodyOf("ada", {}, rsaKeys().privateKey);
    for (const idToken of [body.idToken, new UnsecuredJWT({ sub: "ada" }).encode(), "ada"]) {
      await expectRefusal({ ...body, idToken }, /not genuine/);
    }
  });
});

test("Google's issuer may lack https://, and any listed client id will do", async () => {
  const claims = { iss: "accounts.google.com", aud: "ios.apps.test" };
  expect((await post(await world.signIns.google.body("bo", claims))).status).toBe(200);
});

test("the same subject at two providers is two accounts", async () => {
  const [apple, google] = [await world.signIn("apple", "x"), await world.signIn("google", "x")];
  expect(apple.profile.id).not.toBe(google.profile.id);
});

test.each(["local", "sample"])("production has no %s sign-in", async (provider) => {
  const { status, body } = await post({ provider, idToken: "2027-01-01" });
  expect([status, body.error.message]).toEqual([
    400,
    "provider: This server offers apple, google.",
  ]);
});

describe("Apple's nonce and code", () => {
  test("a token needs the secret of its own nonce", async () => {
    const body = await world.signIns.apple.body("cy");
    await expectRefusal({ ...body, nonce: "guess" }, /another sign-in/);
    expect((await post({ ...body, nonce: undefined })).body.error.message).toMatch(/^nonce:/);
  });

  test("a sign-in cannot be played twice, nor with someone else's code", async () => {
    const body = await world.signIns.apple.body("cy");
    expect((await post(body)).status).toBe(200);
    await expectRefusal(body, /used up/);
    const { authorizationCode } = await world.signIns.apple.body("di");
    await expectRefusal({ ...body, authorizationCode }, /someone else's code/);
  });

  test("deletion revokes the grant, and waits for Apple if it is down", async () => {
    const user = await world.signIn("apple", "eve");
    const refused = await world.duringOutage(() => user.call("DELETE", "/account"));
    expect(refused.status).toBe(503);
    expect(await world.profileOf(user)).toBeDefined();

    expect((await user.call("DELETE", "/account")).status).toBe(204);
    expect(world.signIns.apple.revoked).toEqual(["refresh-eve"]);
  });
});

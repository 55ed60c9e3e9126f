import { afterEach, expect, onTestFinished, test, vi } from "vitest";

import { startTestServer } from "../../test/server";

afterEach(() => vi.useRealTimers());

test("the limit is each account's own, outlasts deleting it, and lifts on the hour", async () => {
  vi.useFakeTimers({ toFake: ["Date"], now: new Date("2027-03-01T09:45Z") });
  const server = await startTestServer({ env: { SIGN_INS_PER_HOUR: "2" } });
  onTestFinished(server.close);
  const signIn = (idToken: string) =>
    server.call("POST", "/auth/session", { provider: "local", idToken });

  await signIn("ada");
  await (await server.signIn("ada")).call("DELETE", "/account");
  const { status, body, headers } = await signIn("ada");
  expect([status, headers.get("retry-after")]).toEqual([429, "900"]);
  expect(body.error).toEqual({
    code: "rate_limited",
    message: "The limit is 2 sign-ins an hour. Try again in 15 min.",
  });
  expect((await signIn("bob")).status).toBe(200);

  vi.setSystemTime(new Date("2027-03-01T10:00Z"));
  expect((await signIn("ada")).status).toBe(200);
  expect(await server.context.db.selectFrom("rate_limits").select("used").execute()).toEqual([
    { used: 1 },
  ]);
});

import { expect, onTestFinished, test } from "vitest";

import { startTestServer, type TestServerOptions } from "../../test/server";

async function start(options?: TestServerOptions) {
  const server = await startTestServer(options);
  onTestFinished(server.close);
  return server;
}

test("local mode answers its own address and pages only", async () => {
  const { app } = await start();
  const status = async (headers: Record<string, string>) =>
    (await app.inject({ url: "/config", headers })).statusCode;

  for (const host of ["localhost:8787", "127.0.0.1:8787", "[::1]:8787"]) {
    expect(await status({ host })).toBe(200);
    expect(await status({ host, origin: `http://${host}` })).toBe(200);
  }
  for (const host of ["site.example:8787", "127.0.0.1.site.example", "localhost.site.example"]) {
    expect(await status({ host, origin: `http://${host}` })).toBe(421);
  }
  for (const origin of ["https://site.example", "http://localhost:3000", "null"]) {
    expect(await status({ host: "localhost:8787", origin })).toBe(403);
  }
});

test("once opened to the network, sign-in needs the code, and guesses run out", async () => {
  const server = await start({
    settings: { pairingCode: "12345678" },
    env: { SIGN_INS_PER_HOUR: "3" },
  });
  const signIn = (idToken: string, pairingCode?: string) =>
    server.call("POST", "/auth/session", { provider: "local", idToken, pairingCode });

  const { body } = await server.call("GET", "/config");
  expect(body.needsPairingCode).toBe(true);
  expect(JSON.stringify(body)).not.toContain("12345678");
  expect((await signIn("a")).body.error.message).toMatch(/^pairingCode: /);
  expect((await signIn("b", "1234 5678")).status).toBe(200);
  expect((await signIn("c", "12345679")).status).toBe(400);
  expect((await signIn("d", "12345678")).status).toBe(429);
});

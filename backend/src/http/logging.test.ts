import { expect, onTestFinished, test } from "vitest";

import { echoVoice, fillAccount, SUBSCRIBER } from "../../test/account-data";
import { startTestServer } from "../../test/server";

const SECRET = "marzipan";

test("logs are JSON lines that hold no entry text, name or token, even when things fail", async () => {
  const lines: string[] = [];
  const server = await startTestServer({
    env: { LOG_LEVEL: "info" },
    overrides: { voice: echoVoice, logStream: { write: (line) => lines.push(line) } },
  });
  onTestFinished(server.close);
  const user = await server.signIn(SECRET, SUBSCRIBER);
  await fillAccount(user, SECRET);
  await user.call("POST", "/ai/coach", { text: `Tell me about ${SECRET}` });
  await user.call("POST", "/sync", Buffer.from(`{${SECRET}`), {
    "content-type": "application/json",
  });
  await user.call("GET", `/photos/${SECRET}.jpg?${SECRET}`);
  await user.call("GET", `/${SECRET}`);
  await user.call("GET", `/${SECRET}%`);

  server.context.hooks.accountDeleting.add(() => {
    const message = `Failing row: ${SECRET}\n    at ${SECRET}:1:1`;
    throw Object.assign(new TypeError(message, { cause: new Error(SECRET) }), {
      detail: SECRET,
      statusCode: 401,
    });
  });
  const failed = await user.call("DELETE", "/account");
  expect([failed.status, failed.body.error.code]).toEqual([500, "server_error"]);

  for (const text of [SECRET, user.token]) expect(lines.join() + failed.bytes).not.toContain(text);
  const entries = lines.map((line) => JSON.parse(line));
  expect(entries.map(({ req }) => req?.url)).toContain("/photos/:name");
  expect(entries.find(({ err }) => err).err).toMatchObject({
    type: "TypeError",
    stack: expect.stringContaining("logging.test.ts"),
  });
});

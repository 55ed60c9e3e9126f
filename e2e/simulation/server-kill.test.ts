import { expect, test } from "vitest";

import { runCommand } from "../../backend/test/command";
import { createTestStorage } from "../../backend/test/database";
import { caller, signInAt } from "../../backend/test/server";
import { syncClient } from "../../backend/test/sync-client";

const CONFIRMED_BEFORE_KILL = 200;
const createdAt = "2026-03-02T09:00:00Z";

test("a server that is killed under load keeps every push it confirmed, and none by halves", async () => {
  const storage = await createTestStorage();
  let server = runCommand(["start"], storage.env);
  try {
    const user = await signInAt(await server.url);
    const { push } = syncClient(user);
    const confirmed: string[] = [];
    const write = async (writer: number) => {
      for (let n = 0; ; n++) {
        const text = `${writer}.${n}`;
        await push(
          "CoachNote",
          ...["a", "b"].map((half) => ({ id: text + half, text, createdAt })),
        );
        if (confirmed.push(text) === CONFIRMED_BEFORE_KILL) void server.stop("SIGKILL");
      }
    };
    await Promise.allSettled(Array.from({ length: 8 }, (_, writer) => write(writer)));
    expect(confirmed.length).toBeGreaterThanOrEqual(CONFIRMED_BEFORE_KILL);
    await server.exited;

    server = runCommand(["start"], storage.env);
    const { live } = syncClient({ ...user, call: caller(await server.url, user.token) });
    const texts = (await live("CoachNote")).map(({ text }) => text);
    expect(texts).toEqual(expect.arrayContaining(confirmed));
    expect(texts).toHaveLength(new Set(texts).size * 2);
  } finally {
    await server.stop();
    await storage.remove();
  }
});

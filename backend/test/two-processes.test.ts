import { afterAll, beforeAll, describe, expect, test } from "vitest";

import { shiftDay } from "@habit-coach/core/day";

import { reflection } from "../../e2e/support/records";
import { jpeg, push, upload } from "./account-data";
import { runCommand } from "./command";
import { createTestStorage, type TestStorage } from "./database";
import { caller, signInAt } from "./server";

describe.runIf(process.env.TEST_DATABASE_URL)("two processes on one PostgreSQL database", () => {
  let storage: TestStorage;
  let processes: ReturnType<typeof runCommand>[];
  let urls: string[];

  async function onBoth(name: string) {
    const user = await signInAt(urls[0], name);
    return urls.map((url) => ({ ...user, call: caller(url, user.token) }));
  }

  // Both start at once on an empty database.
  beforeAll(async () => {
    storage = await createTestStorage();
    const env = { ...storage.env, SIGN_INS_PER_HOUR: "5", AI_REQUESTS_PER_HOUR: "3" };
    processes = [runCommand(["start"], env), runCommand(["start"], env)];
    urls = await Promise.all(processes.map(({ url }) => url));
  });
  afterAll(async () => {
    await Promise.all(processes.map(({ stop }) => stop()));
    await storage.remove();
  });

  /** Limits go by the clock hour, so a burst that straddles one is made again. */
  async function withinOneHour<T>(burst: (name: string) => Promise<T>): Promise<T> {
    const hour = new Date().getUTCHours();
    const result = await burst(`${expect.getState().currentTestName?.slice(-40)} ${hour}`);
    return new Date().getUTCHours() === hour ? result : withinOneHour(burst);
  }

  test("they share the sign-in limit, and make one profile", async () => {
    const answers = await withinOneHour((idToken) =>
      Promise.all(
        Array.from({ length: 12 }, (_, n) =>
          caller(urls[n % 2])("POST", "/auth/session", { provider: "local", idToken }),
        ),
      ),
    );
    expect(answers.map(({ status }) => status).sort()).toEqual([
      ...Array(5).fill(200),
      ...Array(7).fill(429),
    ]);
    expect(new Set(answers.flatMap(({ body }) => body.profile?.id ?? [])).size).toBe(1);
  });

  async function subscriberOnBoth(name: string) {
    const both = await onBoth(name);
    await both[0].call("POST", "/billing/verify", { store: "local", planId: "monthly" });
    await push(both[1], "Profile", { aiSharing: true });
    return both;
  }

  test("they share the AI limit", async () => {
    const answers = await withinOneHour(async (name) => {
      const both = await subscriberOnBoth(name);
      return Promise.all(
        Array.from({ length: 8 }, (_, n) =>
          both[n % 2].call("POST", "/ai/coach", { text: `Hello ${n}` }),
        ),
      );
    });
    expect(answers.map(({ status }) => status).sort()).toEqual([
      ...Array(3).fill(200),
      ...Array(5).fill(429),
    ]);
  });

  test("a message that is retried on the other gets one reply", async () => {
    const both = await subscriberOnBoth("retry");
    const answers = await Promise.all(
      both.map(({ call }) => call("POST", "/ai/coach", { messageId: "m", text: "Hello" })),
    );
    expect(answers[0].body.message).toEqual(answers[1].body.message);
    const { changes } = (await both[1].call("GET", "/sync")).body;
    expect(changes.flatMap(({ record }: any) => record.role ?? [])).toEqual(["user", "coach"]);
  });

  test("concurrent pushes never make a pull skip a change", async () => {
    const both = await onBoth("writer");
    const seen = new Set<string>();
    let cursor = 0;
    let pulls = 0;
    const pull = async () => {
      const { body } = await both[pulls++ % 2].call("GET", `/sync?since=${cursor}`);
      for (const { record } of body.changes) if (record.date) seen.add(record.date);
      cursor = body.cursor;
    };
    let writing = true;
    const writers = Array.from({ length: 6 }, async (_, writer) => {
      for (let n = 0; n < 30; n++)
        await push(
          both[writer % 2],
          "Reflection",
          reflection(shiftDay("2024-01-01", writer * 30 + n)),
        );
    });
    const written = Promise.all(writers).finally(() => (writing = false));
    while (writing) await pull();
    await written.then(pull);
    expect(seen.size).toBe(180);
  });

  test("a photo, and the account's deletion, reach the other at once", async () => {
    const [first, second] = await onBoth("photographer");
    await push(first, "Profile", { photoBackup: true });
    await push(first, "Reflection", reflection("2025-03-01", { photoPath: "a.jpg" }));
    await upload(first, "a.jpg", jpeg("picture"));
    expect((await second.call("GET", "/photos/a.jpg")).bytes).toEqual(jpeg("picture"));
    await second.call("DELETE", "/account");
    expect((await first.call("GET", "/photos/a.jpg")).body.error.code).toBe("account_deleted");
  });
});

import { shiftDay } from "@habit-coach/core/day";
import { afterAll, beforeAll, describe, expect, test } from "vitest";

import { habit, habitLog, reflection } from "../../../e2e/support/records";
import { startTestServer, type TestServer } from "../../test/server";
import { syncClient } from "../../test/sync-client";

const NIGHT = "2026-03-01";
const at = (time: string) => `${NIGHT}T${time}:00.000Z`;

let server: TestServer;
const newClient = async () => syncClient(await server.signIn());
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.close());

describe("a client with the spec's fields alone", () => {
  test("keeps its ids, and gets one entry a night with the other's text in it", async () => {
    const { push, live } = await newClient();
    const early = reflection(NIGHT, { id: "early", win: "early", completedAt: at("21:00") });
    const late = reflection(NIGHT, { id: "late", win: "late", completedAt: at("22:00") });
    await push("Reflection", late);
    expect(await push("Reflection", early)).toMatchObject([{ status: "stale", id: "late" }]);
    expect(await live("Reflection")).toMatchObject([
      { id: "late", win: "late", conflictCopies: [{ win: "early" }] },
    ]);
  });

  test("makes no conflict copy by editing, or by repeating an old push", async () => {
    const { push, live } = await newClient();
    const first = reflection(NIGHT, { win: "first", healthWritten: true });
    await push(
      "Reflection",
      first,
      reflection(NIGHT, { win: "second", completedAt: at("22:00") }),
      first,
    );
    const [entry] = await live("Reflection");
    expect(entry).toMatchObject({ win: "second", healthWritten: true });
    expect(entry.conflictCopies).toBeUndefined();
  });

  test("gets one log for a habit and date, however late it arrives", async () => {
    const { push, live } = await newClient();
    const newer = habitLog("read", NIGHT, { id: "b", count: 2, loggedAt: at("13:00") });
    await push("HabitLog", newer, habitLog("read", NIGHT, { id: "a" }));
    expect(await live("HabitLog")).toEqual([newer]);
  });

  test("has a future stamp capped, and does not win again by repeating it", async () => {
    const { push, live } = await newClient();
    const tablet = reflection(NIGHT, { score: 5, completedAt: "2099-01-01T00:00:00Z" });
    const [{ record }] = await push("Reflection", tablet);
    expect(Date.parse(record.completedAt)).toBeLessThanOrEqual(Date.now());
    const completedAt = new Date(Date.parse(record.completedAt) + 1).toISOString();
    await push("Reflection", { ...record, score: 8, completedAt }, tablet);
    expect(await live("Reflection")).toMatchObject([{ score: 8 }]);
  });

  test("deletes by id, and a stale copy does not bring the record back", async () => {
    const { push, pull } = await newClient();
    await push("Reflection", reflection(NIGHT, { win: "secret" }));
    await push("Reflection", { id: `night-${NIGHT}`, deleted: true });
    await push("Reflection", reflection(NIGHT, { win: "secret too", completedAt: at("23:00") }));
    const { changes } = await pull();
    expect(changes.at(-1).record).toMatchObject({ key: NIGHT, deleted: true });
    expect(JSON.stringify(changes)).not.toContain("secret");
  });
});

describe("the profile", () => {
  test("merges by field, so a stale copy cannot turn sharing back on", async () => {
    const { push, live } = await newClient();
    const [{ record: stale }] = await push("Profile", { aiSharing: true });
    await push("Profile", { aiSharing: false });
    await push("Profile", { ...stale, reminderTime: "22:30", updatedAt: new Date().toISOString() });
    expect(await live("Profile")).toMatchObject([{ aiSharing: false, reminderTime: "22:30" }]);
  });

  test("takes no tier, trial or identity from a client", async () => {
    const { push, live, profile } = await newClient();
    const claims = { id: "x", authUid: "x", tier: "subscriber", trialEndsAt: at("12:00") };
    await push("Profile", { ...profile, ...claims, appLock: true });
    expect(await live("Profile")).toMatchObject([{ ...profile, appLock: true }]);
  });
});

test("the owner comes from the token, even for another account's ids", async () => {
  const [ada, eve] = [await newClient(), await newClient()];
  await ada.push("Habit", habit("read", NIGHT));
  await eve.push("Habit", habit("read", NIGHT, { name: "Eve's", profileId: ada.profile.id }));
  expect(await eve.live("Habit")).toMatchObject([{ name: "Eve's", profileId: eve.profile.id }]);
  await eve.push("Habit", { id: "read", deleted: true });
  expect(await ada.live("Habit")).toMatchObject([{ name: "read", profileId: ada.profile.id }]);
});

test("any text comes back unchanged, in a field or an id", async () => {
  const { push, live } = await newClient();
  const texts = [
    "a\0b",
    "\ud83d",
    "x\udc00",
    "👩‍👩‍👧 🇳🇿",
    " a\r\nb\n\u2028\t",
    `'"\\u0000%_$1`,
    "é e\u0301",
  ];
  const notes = texts.map((text) => ({ id: text, text, createdAt: at("12:00") }));
  await push("CoachNote", ...notes);
  expect(await live("CoachNote")).toMatchObject(notes);
  await push("CoachNote", ...texts.map((id) => ({ id, deleted: true })));
  expect(await live("CoachNote")).toEqual([]);
});

describe("pulling", () => {
  test.each(["", "?since=", "?since=0", "?since=999999"])(
    "%j starts from the beginning",
    async (query) => {
      const { call, profile } = await newClient();
      expect((await call("GET", `/sync${query}`)).body).toEqual({
        changes: [{ entity: "Profile", record: profile }],
        cursor: 1,
        head: 0,
        more: false,
      });
    },
  );

  test.each(["-1", "1.5", "yesterday"])("since=%s is refused by name", async (since) => {
    const { status, body } = await (await newClient()).call("GET", `/sync?since=${since}`);
    expect([status, body.error.message]).toEqual([400, expect.stringContaining("since")]);
  });

  test("pages skip nothing when records change between them", async () => {
    const { push, pull } = await newClient();
    const logs = Array.from({ length: 500 }, (_, n) => habitLog("read", shiftDay(NIGHT, -n)));
    await push("HabitLog", ...logs);
    const counts = new Map();
    let page = { cursor: 0, more: true, changes: [] };
    for (let n = 0; page.more; n++) {
      const edit = (log) => ({ ...log, count: 2, loggedAt: at("20:00") });
      if (n < 3) await push("HabitLog", edit(logs[n]), edit(logs[499 - n]));
      page = await pull(page.cursor, 120);
      for (const { record } of page.changes) if (record.date) counts.set(record.date, record.count);
    }
    expect(counts.size).toBe(500);
    expect([...counts.values()].filter((count) => count === 2)).toHaveLength(6);
    expect(await pull(page.cursor)).toEqual({ ...page, changes: [] });
  });
});

describe("refusals", () => {
  test("a bad change is named, and the others go through", async () => {
    const { call, live } = await newClient();
    const changes = [
      { entity: "Reflection", record: reflection(NIGHT, { score: 11 }) },
      { entity: "Reflection", record: reflection(NIGHT, { win: "x".repeat(10_001) }) },
      { entity: "BlockSchedule", record: {} },
      { entity: "HabitLog", record: { id: "a", key: "no date", deleted: true } },
      { entity: "Reflection", record: { id: "unknown", deleted: true } },
      null,
      { entity: "Reflection", record: reflection(NIGHT, { win: "😀".repeat(10_000) }) },
    ];
    const { results } = (await call("POST", "/sync", { changes })).body;
    expect(results.map(({ error, status }) => error?.message ?? status)).toEqual([
      expect.stringMatching(/^score: /),
      "win: Keep it to 10,000 characters.",
      expect.stringMatching(/^entity: /),
      expect.stringMatching(/^key: /),
      expect.stringContaining("No record has that id"),
      expect.stringMatching(/^change: /),
      "applied",
    ]);
    expect(await live("Reflection")).toHaveLength(1);
  });

  test("the 201st habit is refused until one is deleted", async () => {
    const { push } = await newClient();
    const results = await push(
      "Habit",
      ...Array.from({ length: 201 }, (_, n) => habit(`h${n}`, NIGHT)),
    );
    expect(results.filter(({ error }) => error)).toMatchObject([
      { id: "h200", error: { message: "An account can keep 200 habits." } },
    ]);
    const retry = await push(
      "Habit",
      habit("h1", NIGHT),
      { id: "h0", deleted: true },
      habit("h200", NIGHT),
    );
    expect(retry.map(({ status }) => status)).toEqual(["applied", "applied", "applied"]);
  });

  test("a call past 500 changes or 2 MB is refused whole, naming the limit", async () => {
    const { call, live } = await newClient();
    const send = (count, win) => {
      const change = { entity: "Reflection", record: reflection(NIGHT, { win }) };
      return call("POST", "/sync", { changes: Array(count).fill(change) });
    };
    const refusal = (limit) => ({
      status: 413,
      body: { error: { code: "too_large", message: expect.stringContaining(limit) } },
    });
    expect(await send(501, "")).toMatchObject(refusal("500 changes"));
    expect(await send(200, "x".repeat(10_000))).toMatchObject(refusal("2 MB"));
    expect(await live("Reflection")).toEqual([]);
  });
});

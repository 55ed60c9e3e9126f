import { afterAll, beforeAll, describe, expect, test } from "vitest";

import { habit, habitLog, reflection } from "../../../../e2e/support/records";
import { startTestServer, type TestServer } from "../../../test/server";
import { syncClient } from "../../../test/sync-client";
import { changeAccount } from "./group-commit";
import { loadJournal } from "./journal-cache";
import { pushChanges } from "./push";
import { saveServerRecord } from "./server-records";

const [MONDAY, TUESDAY] = ["2026-03-02", "2026-03-03"];
const createdAt = `${TUESDAY}T09:00:00Z`;
const citations = [`night-${MONDAY}`];
const reply = { id: "reply", role: "coach", text: 'You wrote "a secret".', citations, createdAt };
const brief = {
  id: "b",
  date: TUESDAY,
  focus: "a secret",
  actions: [],
  status: "ready",
  citations,
};

let server: TestServer;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.close());

async function newAccount() {
  const client = syncClient(await server.signIn());
  const { id } = client.profile;
  await client.push("Reflection", reflection(MONDAY, { win: "a secret" }));
  return {
    ...client,
    save: (entity, record) => saveServerRecord(server.context, id, entity, record),
    journal: () => loadJournal(server.context, id),
    deleteEntry: () => client.push("Reflection", { id: citations[0], deleted: true }),
  };
}

describe("what arrives after the delete that should have reached it", () => {
  test("is not stored if the server wrote it", async () => {
    const { save, deleteEntry, pull } = await newAccount();
    await deleteEntry();
    expect([await save("CoachMessage", reply), await save("Brief", brief)]).toEqual([null, null]);
    expect(JSON.stringify(await pull())).not.toContain("secret");
  });

  test("loses the deleted parts if a stale device sends it", async () => {
    const { push, deleteEntry, pull, live } = await newAccount();
    await deleteEntry();
    await push("CoachMessage", reply);
    await push("Brief", brief);
    await push("Reflection", reflection(TUESDAY, { goalOutcome: "kept" }));
    expect(JSON.stringify(await pull())).not.toContain("secret");
    expect(await live("Reflection")).toMatchObject([{ date: TUESDAY, goalOutcome: null }]);
  });

  test("is dropped if it logs a deleted habit, or answers a cleared message", async () => {
    const { push, save, live } = await newAccount();
    await push("Habit", { id: "read", deleted: true });
    await push("HabitLog", habitLog("read", MONDAY));
    await push("CoachMessage", {
      id: "asked",
      role: "user",
      text: "?",
      createdAt,
      updatedAt: createdAt,
    });
    await push("CoachMessage", { id: "*", deleted: true });
    expect(await save("CoachMessage", { ...reply, replyTo: "asked" })).toBeNull();
    expect([await live("HabitLog"), await live("CoachMessage")]).toEqual([[], []]);
  });
});

test("a chat message is written once, and a brief is renewed", async () => {
  const { save } = await newAccount();
  const first = await save("CoachMessage", reply);
  expect(await save("CoachMessage", { ...reply, text: "again" })).toEqual(first);
  await save("Brief", brief);
  expect(await save("Brief", { ...brief, id: "c", focus: "new" })).toMatchObject({
    id: "b",
    focus: "new",
  });
});

test("the journal follows every change, and unchanged lists keep their identity", async () => {
  const { push, journal, deleteEntry } = await newAccount();
  await push("Habit", habit("read", MONDAY), habit("read:more", MONDAY));
  await push("HabitLog", ...["read", "read:more"].map((id) => habitLog(id, MONDAY)));
  const before = await journal();
  await push("Habit", { id: "read", deleted: true });
  await push("Profile", { aiSharing: true });
  const after = await journal();
  expect(before.habitLogs).toHaveLength(2);
  expect(after).toMatchObject({
    profile: { aiSharing: true },
    habitLogs: [{ habitId: "read:more" }],
  });
  expect(after.reflections).toBe(before.reflections);
  await deleteEntry();
  expect((await journal()).reflections).toEqual([]);
});

test("work that fails in a shared transaction takes no other work with it", async () => {
  const { profile, live } = await newAccount();
  const push = (id) =>
    pushChanges(server.context, profile.id, {
      changes: [{ entity: "Habit", record: habit(id, MONDAY) }],
    });
  const failing = () =>
    changeAccount(server.context, profile.id, [], async (account) => {
      account.setProfile({ ...account.profile, appLock: true }, Date.now());
      throw new Error("Failed half way");
    });
  const outcomes = await Promise.allSettled([push("a"), failing(), push("b")]);
  expect(outcomes.map(({ status }) => status)).toEqual(["fulfilled", "rejected", "fulfilled"]);
  expect(await live("Habit")).toMatchObject([{ id: "a" }, { id: "b" }]);
  expect(await live("Profile")).toMatchObject([{ appLock: false }]);
});

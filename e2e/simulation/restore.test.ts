import { copyFileSync, rmSync } from "node:fs";
import { join } from "node:path";

import { shiftDay } from "@habit-coach/core/day";
import { sql } from "kysely";
import { afterEach, beforeEach, describe, expect, test } from "vitest";

import { SQLITE_FILE } from "../../backend/src/db/sqlite";
import { loadJournal } from "../../backend/src/services/sync/journal-cache";
import { createTestStorage, type TestStorage } from "../../backend/test/database";
import { startTestServer, type TestServer } from "../../backend/test/server";
import { syncClient } from "../../backend/test/sync-client";
import { habit, habitLog, reflection } from "../support/records";
import { backUp } from "./backup";
import { entryOn, listOn, NIGHT, reflect, syncInTurn } from "./household";
import { deliver } from "./network";
import { Phone } from "./phone";

const night = (offset: number) => shiftDay(NIGHT, offset);
const createdAt = `${NIGHT}T09:00:00Z`;

let storage: TestStorage;
let server: TestServer;
afterEach(() => server.close().then(storage.remove));

async function start(clusterUrl?: string) {
  storage = await createTestStorage(clusterUrl);
  server = await startTestServer({ storage });
}

async function signedIn(name: string) {
  const phone = new Phone(name, (url, init) => deliver(server.app, { url, init }));
  await phone.launch();
  await phone.signIn("ada");
  await phone.sync();
  return phone;
}

const client = async () => syncClient(await server.signIn("ada"));
const versionsOf = (entry) => [entry, ...(entry.conflictCopies ?? [])].map(({ win }) => win);

describe("after a restore under a running server", () => {
  let phone: Phone;
  let tablet: Phone;
  const backUpAda = () => backUp(server.context.db, phone.store.profileId);
  beforeEach(async () => {
    await start();
    [phone, tablet] = [await signedIn("phone"), await signedIn("tablet")];
  });

  test("edits, deletes and preferences since the backup are sent again, and nothing else", async () => {
    await phone.store.savePreferences({ aiSharing: true });
    for (const offset of [0, 1, 2]) await reflect(phone, "first", { date: night(offset) });
    await syncInTurn(phone, tablet);
    const restore = await backUpAda();
    await reflect(phone, "edited");
    await phone.store.remove("Reflection", [night(1)]);
    await phone.store.savePreferences({ aiSharing: false, reminderTime: "22:30" });
    await phone.sync();
    await loadJournal(server.context, phone.store.profileId);
    await restore();

    const { fetch } = phone;
    const sent = [];
    phone.fetch = (url, init) => (sent.push(init.body), fetch(url, init));
    await syncInTurn(tablet, phone, tablet);
    expect(sent.join()).not.toContain(night(2));
    const journal = await loadJournal(server.context, phone.store.profileId);
    for (const entries of [journal.reflections, listOn(tablet, "Reflection")]) {
      expect(entries.map(versionsOf)).toEqual([["edited"], ["first"]]);
    }
    expect(journal.profile).toMatchObject({ aiSharing: false, reminderTime: "22:30" });
    expect(listOn(tablet, "Profile")).toEqual([journal.profile]);
  });

  test("a cursor that the new history has overtaken skips nothing", async () => {
    const api = await client();
    const restore = await backUpAda();
    await reflect(phone, "lost");
    await phone.sync();
    await restore();
    await api.push("Reflection", ...[1, 2, 3, 4, 5].map((offset) => reflection(night(offset))));
    await phone.sync();
    expect(listOn(phone, "Reflection")).toHaveLength(6);
    expect(await api.live("Reflection")).toHaveLength(6);
  });

  test("a night that was also written since keeps both versions", async () => {
    await reflect(phone, "first");
    await syncInTurn(phone, tablet);
    const restore = await backUpAda();
    await reflect(phone, "lost");
    await phone.sync();
    await restore();
    tablet.clockOffset = 5000;
    await reflect(tablet, "since");
    await syncInTurn(tablet, phone, tablet);
    expect(versionsOf(entryOn(tablet))).toEqual(["since", "lost"]);
  });

  test("a chat that was cleared since stays cleared", async () => {
    const restore = await backUpAda();
    await phone.store.save("CoachMessage", { role: "user", text: "Hello", createdAt });
    await phone.sync();
    await restore();
    await tablet.store.clearChat();
    await syncInTurn(tablet, phone, tablet);
    expect([listOn(phone, "CoachMessage"), listOn(tablet, "CoachMessage")]).toEqual([[], []]);
  });

  test("a clearing that was still unsent leaves the messages written after it", async () => {
    const restore = await backUpAda();
    tablet.clockOffset = -5000;
    await tablet.store.clearChat();
    await phone.store.save("CoachMessage", { role: "user", text: "Hello", createdAt });
    await phone.sync();
    await restore();
    await syncInTurn(tablet, phone, tablet);
    expect(listOn(tablet, "CoachMessage")).toMatchObject([{ text: "Hello" }]);
  });

  test("a history of many pages is compared whole", async () => {
    const api = await client();
    const long = (offset) => reflection(night(offset), { win: "語".repeat(10_000) });
    for (const from of [0, 40]) {
      await api.push("Reflection", ...Array.from({ length: 40 }, (_, n) => long(from + n)));
    }
    const restore = await backUpAda();
    await api.push("Habit", habit("read", NIGHT));
    await api.push(
      "HabitLog",
      ...Array.from({ length: 499 }, (_, n) => habitLog("read", night(-n))),
    );
    await phone.sync();
    await restore();
    await phone.sync();
    expect(phone.status).toMatchObject({ unsent: 0, error: null });
    expect(await api.live("HabitLog")).toHaveLength(499);
    expect(await api.live("Reflection")).toHaveLength(80);
  });
});

test("an account that is newer than the backup returns at its next sign-in", async () => {
  await start("");
  const inFolder = (name: string) => join(storage.env.DATA_DIR, name);
  await sql`vacuum into ${inFolder("backup.db")}`.execute(server.context.db);
  const phone = await signedIn("phone");
  await reflect(phone, "kept");
  await phone.store.savePreferences({ onboarded: true });
  await phone.sync();

  await server.close();
  rmSync(inFolder(SQLITE_FILE));
  copyFileSync(inFolder("backup.db"), inFolder(SQLITE_FILE));
  server = await startTestServer({ storage });
  const tablet = await signedIn("tablet");
  await phone.sync();
  expect(phone.session).toEqual({ status: "signed-out", notice: "expired" });
  await phone.signIn("ada");
  await syncInTurn(phone, tablet);
  expect(entryOn(tablet).win).toBe("kept");
  expect(listOn(tablet, "Profile")).toMatchObject([{ onboarded: true }]);
});

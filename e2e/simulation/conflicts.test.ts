import { swapWithCopy } from "@habit-coach/core/reflections/copies";
import { REMOVED_REPLY } from "@habit-coach/core/sync/redaction";
import { describe, expect, test } from "vitest";

import { habit } from "../support/records";
import { entryOn, households, listOn, NIGHT, reflect, syncInTurn, YEAR } from "./household";

const newHousehold = households();
const NEXT_DAY = "2026-03-03";
const createdAt = `${NEXT_DAY}T09:00:00Z`;

describe("a tablet whose clock is a year ahead", () => {
  test.each(["online", "losingAnswers"])(
    "saves 5 (%s), the phone saves 8: both show 8",
    async (network) => {
      const household = await newHousehold();
      const { phone, tablet } = household;
      tablet.clockOffset = YEAR;
      tablet.fetch = household[network];
      await reflect(tablet, "", { score: 5 });
      await syncInTurn(tablet, phone);
      await reflect(phone, "", { score: 8 });
      tablet.fetch = household.online;
      await syncInTurn(phone, tablet, phone);
      expect(entryOn(phone).score).toBe(8);
      expect(entryOn(phone).conflictCopies).toBeUndefined();
      expect(entryOn(tablet)).toEqual(entryOn(phone));
    },
  );

  test("cannot turn AI sharing back on, though its other changes count", async () => {
    const { phone, tablet } = await newHousehold();
    tablet.clockOffset = YEAR;
    await phone.store.savePreferences({ aiSharing: true });
    await phone.store.savePreferences({ aiSharing: false });
    await tablet.store.savePreferences({ aiSharing: true, reminderTime: "22:30" });
    await syncInTurn(phone, tablet, phone);
    for (const device of [phone, tablet]) {
      expect(listOn(device, "Profile")).toMatchObject([
        { aiSharing: false, reminderTime: "22:30" },
      ]);
    }
  });
});

test("an edit wins over the version that it replaces, from a clock a year behind", async () => {
  const { phone, tablet } = await newHousehold();
  tablet.clockOffset = -YEAR;
  await reflect(phone, "first");
  await syncInTurn(phone, tablet);
  await reflect(tablet, "second");
  await syncInTurn(tablet, phone);
  expect(entryOn(phone).win).toBe("second");
  expect(entryOn(phone).conflictCopies).toBeUndefined();
});

test("two offline devices write one night: the later stands, and holds the other until dismissed", async () => {
  const { phone, tablet } = await newHousehold();
  tablet.clockOffset = -5000;
  const ids = [(await reflect(phone, "later")).id, (await reflect(tablet, "earlier")).id];
  await syncInTurn(phone, tablet, phone);
  expect(ids[0]).toBe(ids[1]);
  await reflect(phone, "edited");
  await syncInTurn(phone, tablet);
  expect(listOn(tablet, "Reflection")).toMatchObject([
    { win: "edited", conflictCopies: [{ win: "earlier" }] },
  ]);
  await reflect(tablet, "edited", { conflictCopies: [] });
  await syncInTurn(tablet, phone);
  expect(entryOn(phone).conflictCopies).toBeUndefined();
});

test("using the other version instead keeps the first as a copy, on every device", async () => {
  const { phone, tablet } = await newHousehold();
  tablet.clockOffset = -5000;
  await reflect(phone, "later");
  await reflect(tablet, "earlier");
  await syncInTurn(tablet, phone);
  await reflect(phone, "later, and edited");
  await phone.store.update("Reflection", NIGHT, (entry) =>
    swapWithCopy(entry, entry.conflictCopies[0]),
  );
  await syncInTurn(phone, tablet);
  expect(entryOn(tablet)).toMatchObject({
    win: "earlier",
    conflictCopies: [{ win: "later, and edited" }],
  });
});

test("two devices write one day's note: the other text stays until it is dismissed", async () => {
  const { phone, tablet } = await newHousehold();
  const note = (device, text, fields = {}) =>
    device.store.save("PassageNote", { date: NIGHT, passageId: 1, text, ...fields });
  tablet.clockOffset = -5000;
  await note(phone, "later");
  await note(tablet, "earlier");
  await syncInTurn(phone, tablet, phone);
  await note(phone, "edited");
  await syncInTurn(phone, tablet);
  expect(listOn(tablet, "PassageNote")).toMatchObject([
    { text: "edited", conflictCopies: [{ text: "earlier" }] },
  ]);
  await note(tablet, "edited", { conflictCopies: [] });
  await syncInTurn(tablet, phone);
  expect(phone.disk.text).not.toContain("earlier");
});

test("writing mindful minutes moves no stamp, makes no conflict and never reverts", async () => {
  const { phone, tablet } = await newHousehold();
  const { completedAt } = await reflect(phone, "first");
  await syncInTurn(phone, tablet);
  await phone.store.markHealthWritten(NIGHT);
  expect(entryOn(phone)).toMatchObject({ completedAt, healthWritten: true });
  await reflect(tablet, "second");
  await syncInTurn(tablet, phone, tablet);
  await reflect(tablet, "third", { healthWritten: false });
  await syncInTurn(tablet, phone);
  expect(entryOn(phone)).toMatchObject({
    win: "third",
    healthWritten: true,
    firstCompletedAt: completedAt,
  });
  expect(entryOn(phone).conflictCopies).toBeUndefined();
});

test("a request for a brief never replaces the brief", async () => {
  const { phone, tablet, serverWrites } = await newHousehold();
  const brief = { id: "brief", date: NIGHT, focus: "", actions: [] };
  const ready = await serverWrites("Brief", { ...brief, focus: "Begin", status: "ready" });
  for (const device of [phone, tablet])
    await device.store.save("Brief", { ...brief, status: "pending" });
  await phone.store.accept("Brief", ready);
  expect(listOn(phone, "Brief")).toEqual([ready]);
  await syncInTurn(tablet, phone);
  expect([listOn(phone, "Brief"), listOn(tablet, "Brief")]).toEqual([[ready], [ready]]);
});

describe("deleting", () => {
  test("a reflection removes what was made from it: at once here, then everywhere", async () => {
    const { phone, tablet, api, serverWrites } = await newHousehold();
    await reflect(tablet, "secret copy");
    const citations = [(await reflect(phone, "secret win")).id];
    const next = await reflect(phone, "next", { date: NEXT_DAY, goalOutcome: "kept" });
    await syncInTurn(tablet, phone);
    const made = { id: "made", status: "ready", text: "secret", focus: "secret", actions: [] };
    await serverWrites("Brief", { ...made, date: NEXT_DAY });
    await serverWrites("WeeklyRecap", { ...made, weekStart: NIGHT });
    const plan = { cue: "it is noon", action: "I tell my secret", checkOn: NEXT_DAY };
    const reply = { id: "reply", role: "coach", text: "So you have a secret.", plan };
    await serverWrites("CoachMessage", { ...reply, citations, createdAt });
    await syncInTurn(phone, tablet);

    await phone.store.remove("Reflection", [NIGHT]);
    expect(phone.disk.text).not.toContain("secret");
    await syncInTurn(phone, tablet);
    expect(tablet.disk.text + phone.disk.text + JSON.stringify(await api.pull())).not.toContain(
      "secret",
    );
    expect(listOn(tablet, "Reflection")).toEqual([{ ...next, goalOutcome: null }]);
    expect(listOn(tablet, "CoachMessage")).toMatchObject([
      { text: REMOVED_REPLY, citations: [], plan: null },
    ]);
  });

  test("and rewriting a night while offline still removes what the old entry made", async () => {
    const { phone, api, serverWrites } = await newHousehold();
    await reflect(phone, "secret");
    await phone.sync();
    await serverWrites("Brief", {
      id: "b",
      date: NEXT_DAY,
      focus: "secret",
      actions: [],
      status: "ready",
    });
    await phone.store.remove("Reflection", [NIGHT]);
    await reflect(phone, "afresh");
    await phone.sync();
    expect(await api.live("Reflection")).toMatchObject([{ win: "afresh" }]);
    expect(JSON.stringify(await api.pull())).not.toContain("secret");
  });

  test("is not undone by a stale device's earlier edit", async () => {
    const { phone, tablet } = await newHousehold();
    await reflect(phone, "first");
    await syncInTurn(phone, tablet);
    await reflect(tablet, "stale");
    phone.clockOffset = 5000;
    await phone.store.remove("Reflection", [NIGHT]);
    await syncInTurn(phone, tablet, phone);
    expect([entryOn(phone), entryOn(tablet)]).toEqual([undefined, undefined]);
  });

  test("a habit removes its logs, even those that a stale device adds later", async () => {
    const { phone, tablet, api } = await newHousehold();
    const log = (date) => ({ habitId: "read", date, count: 1, slipped: false });
    await phone.store.save("Habit", habit("read", NIGHT) as any);
    await phone.store.save("HabitLog", log(NIGHT));
    await syncInTurn(phone, tablet);
    await phone.store.remove("Habit", ["read"]);
    await tablet.store.save("HabitLog", log(NEXT_DAY));
    await tablet.store.save("Habit", habit("read", NIGHT, { name: "Renamed" }) as any);
    await syncInTurn(phone, tablet, phone);
    for (const entity of ["Habit", "HabitLog"]) {
      expect([listOn(phone, entity), listOn(tablet, entity), await api.live(entity)]).toEqual([
        [],
        [],
        [],
      ]);
    }
  });

  test("the chat clears messages that this device has never seen", async () => {
    const { phone, tablet } = await newHousehold();
    await tablet.store.save("CoachMessage", { role: "user", text: "Hello", createdAt });
    await tablet.sync();
    await phone.store.clearChat();
    await syncInTurn(phone, tablet);
    expect([listOn(phone, "CoachMessage"), listOn(tablet, "CoachMessage")]).toEqual([[], []]);
  });
});

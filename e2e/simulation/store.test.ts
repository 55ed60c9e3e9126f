import { readFileSync } from "node:fs";

import { shiftDay } from "@habit-coach/core/day";
import { logKey } from "@habit-coach/core/sync/keys";
import { expect, test, vi } from "vitest";

import { createManifestStorage } from "../../mobile/lib/store/manifestStorage";

import { habit, habitLog } from "../support/records";
import { Disk } from "./disk";
import { entryOn, households, listOn, NIGHT, offline, reflect } from "./household";
import { Phone } from "./phone";

const newHousehold = households();

test("rapid taps each count, and leave other habits' tracks as they were", async () => {
  const { store } = (await newHousehold()).phone;
  for (const id of ["read", "water"]) await store.save("Habit", habit(id, NIGHT) as any);
  const [read] = store.views.tracks();
  const tap = () =>
    store.update("HabitLog", logKey("water", NIGHT), (log) =>
      habitLog("water", NIGHT, { count: (log?.count ?? 0) + 1 }),
    );
  await Promise.all([tap(), tap(), tap()]);
  expect(store.views.tracks()[0]).toBe(read);
  expect(store.views.tracks()[1].logs.get(NIGHT).count).toBe(3);
});

test("a tap rewrites one year of one habit, however long its history", async () => {
  const { phone, api } = await newHousehold();
  const history = Array.from({ length: 1500 }, (_, n) => habitLog("read", shiftDay(NIGHT, -n)));
  while (history.length > 0) await api.push("HabitLog", ...history.splice(0, 500));
  await phone.sync();
  const written = [];
  phone.store.onCommit(({ rows }) => written.push(...rows));
  await phone.store.save("HabitLog", habitLog("read", NIGHT, { count: 2 }));
  expect(written).toEqual(["ledger", 'HabitLog/"read"/2026']);
});

test("a save that is invalid, or that storage refuses, changes nothing", async () => {
  const { phone } = await newHousehold();
  await expect(reflect(phone, "x".repeat(10_001))).rejects.toThrow("10,000 characters");
  phone.disk.fault = { kind: "error", after: 0 };
  const draft = phone.store.locals.update("draft", "", () => "typed");
  expect(phone.store.locals.get("draft", "")).toBe("typed");
  await expect(draft).rejects.toThrow("disk is full");
  phone.disk.fault = { kind: "error", after: 1 };
  await expect(reflect(phone, "lost")).rejects.toThrow("disk is full");
  expect([entryOn(phone), phone.status.unsent, phone.store.locals.get("draft", "")]).toEqual([
    undefined,
    0,
    "",
  ]);
});

test.each([0, 1, 2, 3, 4])(
  "a power cut after %i keys leaves a record and its queue mark together",
  async (after) => {
    const { phone } = await newHousehold();
    phone.disk.fault = { kind: "power-cut", after };
    void reflect(phone, "whole");
    await new Promise(setImmediate);
    phone.disk.fault = undefined;
    await phone.launch();
    expect([entryOn(phone)?.win, phone.status.unsent]).toEqual(
      after < 3 ? [undefined, 0] : ["whole", 1],
    );
  },
);

test("a row larger than Android's limit comes back whole", async () => {
  const disk = new Disk();
  const rows = new Map([["row", `x${"😀".repeat(900_000)}`]]);
  await createManifestStorage(disk.mount(), "me").write(rows);
  const read = await createManifestStorage(disk.mount(), "me").read();
  expect(read.get("row") === rows.get("row")).toBe(true);
});

test.each([
  ["damaged", '"win"', '"win'],
  ["from a newer release", '"format":1', '"format":2'],
])("data that is %s shows an error, and is not written over", async (_, before, after) => {
  const { phone } = await newHousehold();
  await reflect(phone, "kept");
  for (const [key, text] of phone.disk.values)
    phone.disk.values.set(key, text.replace(before, after));
  const stored = phone.disk.text;
  vi.spyOn(console, "error").mockImplementationOnce(() => undefined);
  await phone.launch();
  expect([phone.session.status, phone.disk.text]).toEqual(["unreadable", stored]);
});

test("the first device format opens whole, with its unsent changes", async () => {
  const fixture = JSON.parse(
    readFileSync(new URL("device-format-1.json", import.meta.url), "utf8"),
  );
  const sent = [];
  const phone = new Phone("phone", (_, { body }) => {
    sent.push(...JSON.parse(body as string).changes);
    return offline();
  });
  phone.disk.values = new Map(Object.entries(fixture.storage));
  phone.credentials = { token: "token", profileId: fixture.records.Profile[0].id };
  await phone.launch();
  await phone.sync();
  expect(phone.session.status).toBe("ready");
  for (const [entity, records] of Object.entries(fixture.records)) {
    expect(listOn(phone, entity), entity).toEqual(records);
  }
  expect(phone.store.locals.get("draft", null)).toEqual({ win: "Half a thought" });
  expect(sent).toMatchObject([
    { entity: "Reflection", record: { win: "Not sent yet" } },
    { entity: "Profile", record: { reminderTime: "22:30" } },
    { entity: "PassageNote", record: { deleted: true } },
  ]);
});

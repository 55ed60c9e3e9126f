import { shiftDay } from "@habit-coach/core/day";
import { tracksOf } from "@habit-coach/core/habits/track";
import fc from "fast-check";
import { expect, test } from "vitest";

import { createManifestStorage } from "../../mobile/lib/store/manifestStorage";
import { openStore, type Store } from "../../mobile/lib/store/openStore";

import { habit } from "../support/records";
import { Disk } from "./disk";

const NIGHT = "2026-03-02";
const author = { profileId: "me", now: () => Date.parse(NIGHT), randomId: () => "device" };
const open = (disk: Disk) => openStore(createManifestStorage(disk.mount(), "me"), author);
const addOne = ({ count }) => ({ count: count + 1 });
const countOn = (store: Store) => store.views.tracks()[0].logs.get(NIGHT)?.count;

async function storeWithHabit() {
  const disk = new Disk();
  const store = await open(disk);
  await store.save("Habit", habit("water", NIGHT) as any);
  return { disk, store };
}

test("taps show before they are stored, and each counts", async () => {
  const { disk, store } = await storeWithHabit();
  const seen = [];
  store.onCommit(() => seen.push(countOn(store)));
  const taps = [1, 2, 3].map(() => store.changeLog("water", NIGHT, addOne));
  expect(seen).toEqual([1, 2, 3]);
  await Promise.all(taps);
  expect(new Set(seen.slice(2))).toEqual(new Set([3]));
  expect(countOn(await open(disk))).toBe(3);
});

test("storing a tap that already shows redraws nothing", async () => {
  const { store } = await storeWithHabit();
  const tap = store.changeLog("water", NIGHT, addOne);
  const shown = store.views.tracks();
  await tap;
  expect(store.views.tracks()).toBe(shown);
});

test("a tap that storage refuses is taken back, and a later one still counts", async () => {
  const { disk, store } = await storeWithHabit();
  const seen = [];
  store.onCommit(() => seen.push(countOn(store)));
  disk.fault = { kind: "error", after: 0 };
  await expect(store.changeLog("water", NIGHT, addOne)).rejects.toThrow("disk is full");
  expect(seen).toEqual([1, undefined]);

  disk.fault = { kind: "error", after: 0 };
  await Promise.allSettled([1, 2].map(() => store.changeLog("water", NIGHT, addOne)));
  expect([seen.at(-1), countOn(await open(disk))]).toEqual([1, 1]);
});

test("keys typed while storage is busy share a write, and none is lost", async () => {
  const { disk, store } = await storeWithHabit();
  const type = (key: string) => store.locals.update("draft", "", (text) => text + key);
  const first = type("a");
  await new Promise((resolve) => queueMicrotask(() => resolve(null)));
  const before = disk.bytesWritten;
  await Promise.all([first, ...[..."b".repeat(200)].map(type)]);
  expect(disk.bytesWritten - before).toBeLessThan(2000);
  expect((await open(disk)).locals.get("draft", "")).toBe(`a${"b".repeat(200)}`);
});

const day = fc.integer({ min: -4, max: 4 }).map((step) => shiftDay(NIGHT, step * 200));
const id = fc.constantFrom("a", "b", "c", "d", "e");
const edit = fc.oneof(
  fc.tuple(day, fc.nat(2)).map(([date, count]) => (store: Store) => {
    return store.changeLog("water", date, () => ({ count }));
  }),
  fc.tuple(id, day).map(([key, date]) => (store: Store) => {
    const message = { id: key, role: "user", text: date, createdAt: `${date}T12:00:00.000Z` };
    return store.save("CoachMessage", message as any);
  }),
  id.map((key) => (store: Store) => store.remove("CoachMessage", [key])),
);

test("after any edits, failed or not, the views are those of the stored records", async () => {
  const edits = fc.array(fc.tuple(edit, fc.nat(4)), { maxLength: 25 });
  await fc.assert(
    fc.asyncProperty(edits, async (steps) => {
      const { disk, store } = await storeWithHabit();
      for (const [apply, luck] of steps) {
        const before = [store.views.records("CoachMessage"), store.views.tracks()[0].logs];
        const copies = before.map((map) => [...map]);
        disk.fault = luck === 0 ? { kind: "error", after: 0 } : undefined;
        await apply(store).catch((error) => expect(error.message).toContain("disk is full"));
        expect(before.map((map) => [...map])).toEqual(copies);
      }
      disk.fault = undefined;

      const { views } = await open(disk);
      expect([...store.views.records("CoachMessage")]).toEqual([...views.records("CoachMessage")]);
      const logs = [...views.records("HabitLog").values()];
      const [track] = store.views.tracks();
      expect(track.start).toBe(tracksOf([track.habit], logs)[0].start);
      expect(new Map(track.logs)).toEqual(
        new Map(logs.map(({ date, count, slipped }) => [date, { count, slipped }])),
      );
    }),
    { seed: 1, numRuns: 100 },
  );
});

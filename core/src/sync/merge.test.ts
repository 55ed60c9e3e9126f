import fc from "fast-check";
import { describe, expect, test } from "vitest";

import { markerOf } from "./keys";
import { type Arrival, capStamp, merge, type Version } from "./merge";
import { stampOf } from "./stamps";

const NOW = Date.parse("2027-03-02T21:00:00Z");
const YEAR = 365 * 86_400_000;
const SEEDED = { seed: 8, numRuns: 300 };
const clock = { now: NOW };

const entry = (win, stamp, fields = {}) => ({
  id: "night",
  date: "2027-03-01",
  score: 7,
  win,
  lesson: "",
  goal: "",
  voiceUsed: false,
  healthWritten: false,
  completedAt: new Date(stamp).toISOString(),
  ...fields,
});
const from = (device, record, write = 1, base = null) => ({
  record,
  origin: { device, write, base },
});
const mergeAll = (arrivals: Arrival[], start?: Version): any =>
  arrivals.reduce((held, arrival) => merge("Reflection", held, arrival, clock), start);
const textsOf = ({ record }) => [record, ...(record.conflictCopies ?? [])].map(({ win }) => win);

/** One unseen version from each device. Stamps are whole seconds, and often equal. */
const rivals = (stamps: fc.Arbitrary<number>) =>
  fc
    .array(fc.tuple(stamps, fc.boolean()), { minLength: 2, maxLength: 5 })
    .map((versions) =>
      versions.map(([stamp, healthWritten], n) =>
        from(`device ${n}`, entry(`text ${n}`, stamp, { healthWritten })),
      ),
    );
const past = fc.integer({ min: 1, max: 4 }).map((seconds) => NOW - seconds * 1000);
const anyTime = fc.oneof(past, fc.constantFrom(NOW + YEAR, NOW - YEAR));
const withShuffle = <T>(lists: fc.Arbitrary<T[]>) =>
  lists.chain((list) =>
    fc.tuple(fc.constant(list), fc.shuffledSubarray(list, { minLength: list.length })),
  );

describe("for any concurrent versions of a night", () => {
  test("the same one wins in every order of arrival", () => {
    fc.assert(
      fc.property(withShuffle(rivals(past)), ([arrivals, shuffled]) => {
        expect(mergeAll(shuffled).record.win).toBe(mergeAll(arrivals).record.win);
      }),
      SEEDED,
    );
  });

  test("each text is kept once, and healthWritten is set if any had it", () => {
    fc.assert(
      fc.property(rivals(anyTime), (arrivals) => {
        const merged = mergeAll(arrivals);
        expect(textsOf(merged).sort()).toEqual(arrivals.map(({ record }) => record.win));
        expect(merged.record.healthWritten).toBe(arrivals.some((a) => a.record.healthWritten));
      }),
      SEEDED,
    );
  });

  test("repeating any of them, with or without an origin, changes nothing", () => {
    fc.assert(
      fc.property(withShuffle(rivals(anyTime)), fc.boolean(), (lists, bare) => {
        const [arrivals, repeats] = lists.map((list) =>
          list.map((arrival) => (bare ? { record: arrival.record } : arrival)),
        );
        const merged = mergeAll(arrivals);
        expect(mergeAll(repeats, merged).record).toBe(merged.record);
      }),
      SEEDED,
    );
  });

  test("the stamp never goes back, and is never far in the future", () => {
    fc.assert(
      fc.property(rivals(anyTime), (arrivals) => {
        const stamps = arrivals.map((_, n) =>
          stampOf("Reflection", mergeAll(arrivals.slice(0, n + 1)).record),
        );
        expect(stamps).toEqual([...stamps].sort((a, b) => a - b));
        expect(stamps.at(-1)).toBeLessThan(NOW + arrivals.length);
      }),
      SEEDED,
    );
  });
});

test("one device's writes end on its last, in any order and under any clock", () => {
  const writes = fc
    .array(anyTime, { minLength: 1, maxLength: 6 })
    .map((stamps) => stamps.map((stamp, n) => from("a", entry(`text ${n}`, stamp), n + 1)));
  fc.assert(
    fc.property(withShuffle(writes), ([arrivals, shuffled]) => {
      expect(textsOf(mergeAll(shuffled))).toEqual([arrivals.at(-1).record.win]);
    }),
    SEEDED,
  );
});

test("a delete and an edit of the same version settle by their stamps, in either order", () => {
  const original = from("a", entry("original", NOW - 9000));
  fc.assert(
    fc.property(past, past, fc.boolean(), (deletedAt, editedAt, deleteFirst) => {
      const pair = [
        from("b", markerOf("night", "2027-03-01", deletedAt), 1, NOW - 9000),
        from("c", entry("edited", editedAt), 1, NOW - 9000),
      ];
      const { record } = mergeAll([original, ...(deleteFirst ? pair : pair.reverse())]);
      expect(record.deleted ?? record.win).toBe(editedAt > deletedAt ? "edited" : true);
    }),
    SEEDED,
  );
});

test("a conflict keeps the photo and the goal's outcome of the version that lost", () => {
  const earlier = entry("a", NOW - 2000, { photoPath: "a.jpg", goalOutcome: "kept" });
  const { record } = mergeAll([from("a", earlier), from("b", entry("b", NOW - 1000))]);
  expect(record).toMatchObject({ win: "b", photoPath: "a.jpg", goalOutcome: "kept" });
});

test("a future stamp goes back by as much as the sender's clock is ahead", () => {
  expect(capStamp(NOW + YEAR - 5000, { now: NOW, sentAt: NOW + YEAR })).toBe(NOW - 5000);
  expect(capStamp(NOW + YEAR, clock)).toBe(NOW);
  expect(capStamp(NOW + 30_000, clock)).toBe(NOW + 30_000);
});

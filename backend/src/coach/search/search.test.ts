import { shiftDay } from "@habit-coach/core/day";
import fc from "fast-check";
import { describe, expect, test } from "vitest";

import { fakeModels } from "../../../test/embeddings";
import { excerptsOf } from "./excerpts";
import { createSearch } from "./search";

const options = { limit: 10, today: "2027-03-10" };
const entry = (date, text) => ({ id: date, date, text });
const routine = (count) =>
  Array.from({ length: count }, (_, at) =>
    entry(shiftDay("2024-01-01", at), `Cleared inbox number ${at}.\nMeetings drag.\nStart early.`),
  );
const DIARY = [
  ...routine(60),
  entry(
    "2025-03-04",
    "Ran by the canal with Len.\nSlower is the trick.\nRing the physiotherapist.",
  ),
  entry("2026-03-20", "Ran by the canal in the rain.\n\nBuy socks."),
  entry("2026-11-02", "Dinner at the café with Marcus.\nSee friends sooner.\n"),
];

async function relevantIds(search, query, entries = DIARY) {
  const hits = await search.find("ada", entries, query, options);
  return hits.filter(({ relevant }) => relevant).map(({ id }) => id);
}

describe("by words alone", () => {
  test.each([
    ["When did I go running with Len?", ["2025-03-04"]],
    ["the cafe", ["2026-11-02"]],
    ["What did I write about the physiotherapyst?", ["2025-03-04"]],
    ["canal", ["2026-03-20", "2025-03-04"]],
    ["the canal in March 2025", ["2025-03-04", "2026-03-20"]],
    ["What happened last November?", ["2026-11-02"]],
    ["Did I ever mention skydiving?", []],
    ["When did I have dinner with Oliver?", []],
    ["", []],
    ["?! 🙂", []],
  ])("%s", async (query, ids) => {
    expect(await relevantIds(createSearch(null), query)).toEqual(ids);
  });

  test("names the line that matched", async () => {
    const [hit] = await createSearch(null).find("ada", DIARY, "socks", options);
    expect(hit.excerpt).toBe("Buy socks.");
  });

  test("past three million characters, still finds every entry by its beginning", async () => {
    const filler = `${"z".repeat(99)} `.repeat(300);
    const long = routine(110).map(({ date }, at) =>
      entry(date, `Topic${at}. ${filler} Ending${at}.`),
    );
    const search = createSearch(null);
    expect(await relevantIds(search, "topic0", long)).toEqual(["2024-01-01"]);
    expect(await relevantIds(search, "ending0", long)).toEqual([]);
  });

  test("keeps owners apart, even when they ask at once", async () => {
    const search = createSearch(null);
    const [ada, ben] = await Promise.all([
      search.find("ada", DIARY, "canal", options),
      search.find("ben", [entry("2027-01-01", "Baked bread.")], "canal", options),
    ]);
    expect(ada[0].relevant).toBe(true);
    expect(ben).toMatchObject([{ id: "2027-01-01", relevant: false }]);
  });
});

test("after any edits and deletions, it answers as a new index would", async () => {
  const text = fc
    .array(fc.constantFrom("ran", "canal", "dinner", "Len", "the", "\n"), { maxLength: 6 })
    .map((words) => words.join(" "));
  const journal = fc.uniqueArray(
    fc.tuple(fc.nat(5), text).map(([at, words]) => entry(shiftDay("2027-03-01", at), words)),
    { selector: ({ id }) => id },
  );
  await fc.assert(
    fc.asyncProperty(fc.array(journal, { minLength: 2, maxLength: 4 }), async (versions) => {
      const search = createSearch(fakeModels());
      const ask = (asked, entries) => asked.find("ada", entries, "running with Len", options);
      for (const entries of versions) {
        const fresh = await ask(createSearch(fakeModels()), entries);
        const expected = fresh.map((hit) => ({ ...hit, score: expect.closeTo(hit.score, 6) }));
        expect(await ask(search, entries)).toEqual(expected);
      }
    }),
    { seed: 11, numRuns: 100 },
  );
});

test("excerpts are short, and lose no word", () => {
  const piece = fc.constantFrom(
    "word",
    "end.",
    "\n",
    " ",
    "x".repeat(700),
    "some more words ".repeat(20),
  );
  fc.assert(
    fc.property(fc.array(piece, { maxLength: 40, size: "max" }), (pieces) => {
      const excerpts = excerptsOf(pieces.join(" "));
      expect(excerpts.filter(({ length }) => length === 0 || length > 600)).toEqual([]);
      expect(excerpts.join("").replace(/\s/g, "")).toBe(pieces.join("").replace(/\s/g, ""));
    }),
    { seed: 3 },
  );
});

describe("vectors", () => {
  function memoryStore() {
    const rows = new Map();
    return {
      rows,
      load: async () => [...rows.values()],
      save: async (_, saved) => saved.forEach((row) => rows.set(row.entryId, row)),
    };
  }

  test("a first question is answered while a long journal is still being embedded", async () => {
    const models = fakeModels();
    const stalled = {
      ...models,
      embed: (texts, how) => (how?.background ? new Promise(() => {}) : models.embed(texts)),
    };
    expect(await relevantIds(createSearch(stalled), "Marcus")).toEqual(["2026-11-02"]);
  });

  test("are made once, and again only for an edit or another model", async () => {
    const store = memoryStore();
    await createSearch(fakeModels(), store).warm("ada", DIARY);
    expect(store.rows.size).toBe(DIARY.length);

    const restarted = fakeModels();
    const edited = [...DIARY.slice(0, -1), entry("2026-11-02", "Stayed in.")];
    await createSearch(restarted, store).warm("ada", edited);
    expect(restarted.embedded).toEqual(["Stayed in."]);

    const other = { ...fakeModels(), name: "other" };
    await createSearch(other, store).warm("ada", edited);
    expect(other.embedded).toContain("Buy socks.");
  });

  test("stop being made for an owner who is forgotten", async () => {
    const store = memoryStore();
    const models = fakeModels();
    const search = createSearch(
      { ...models, embed: (texts) => (search.forget("ada"), models.embed(texts)) },
      store,
    );
    await search.warm("ada", DIARY);
    expect(store.rows.size).toBe(0);
    expect(models.embedded.length).toBeLessThan(DIARY.length);
  });

  test("that failed are tried again by the next call", async () => {
    const store = memoryStore();
    const models = fakeModels();
    let down = true;
    const embed = (texts) => (down ? Promise.reject(new Error("down")) : models.embed(texts));
    const search = createSearch({ ...models, embed }, store);
    await search.warm("ada", DIARY).catch(() => {});
    down = false;
    await search.warm("ada", DIARY);
    expect(store.rows.size).toBe(DIARY.length);
  });
});

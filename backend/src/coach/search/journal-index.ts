import { setImmediate as nextTurn } from "node:timers/promises";

import type { Day } from "@habit-coach/core/day";
import MiniSearch from "minisearch";

import { stemsOf } from "../language/stems";
import { excerptsOf } from "./excerpts";
import type { PackedVector } from "./vectors";

export interface Searchable {
  id: string;
  date: Day;
  text: string;
}

export interface Excerpt {
  id: number;
  text: string;
  termCount: number;
  vector?: PackedVector;
}

export interface IndexedEntry extends Searchable {
  excerpts: Excerpt[];
}

/** One owner's entries, split into excerpts and indexed by word. */
export interface JournalIndex {
  /** Brings the index in line with `entries`, and returns them indexed, in the same order. */
  update(entries: readonly Searchable[]): Promise<IndexedEntry[]>;
  /** BM25 scores by excerpt id. A term that is nowhere is tried as a typing slip. */
  match(term: string): Map<number, number>;
}

const BM25 = { k: 1.2, b: 0.4, d: 0 };
const SHORTEST_FUZZY_TERM = 7;
const CHARACTERS_PER_TURN = 20_000;

export function createJournalIndex(): JournalIndex {
  const words = new MiniSearch<{ id: number; terms: string }>({
    fields: ["terms"],
    tokenize: (terms) => terms.split(" "),
    processTerm: (term) => term,
  });
  let known = new Map<string, IndexedEntry>();
  let nextId = 0;

  function add({ id, date, text }: Searchable): IndexedEntry {
    const excerpts = excerptsOf(text).map((excerpt) => {
      const terms = stemsOf(excerpt);
      words.add({ id: nextId, terms: terms.join(" ") });
      return { id: nextId++, text: excerpt, termCount: terms.length };
    });
    return { id, date, text, excerpts };
  }

  function remove({ excerpts }: IndexedEntry): void {
    for (const { id, text } of excerpts) words.remove({ id, terms: stemsOf(text).join(" ") });
  }

  return {
    async update(entries) {
      const current = new Map<string, IndexedEntry>();
      let sinceTurn = 0;
      for (const entry of entries) {
        if (current.has(entry.id)) continue;
        const before = known.get(entry.id);
        const unchanged = before?.text === entry.text && before.date === entry.date;
        current.set(entry.id, unchanged ? before : add(entry));
        if (!unchanged && (sinceTurn += entry.text.length) > CHARACTERS_PER_TURN) {
          sinceTurn = 0;
          await nextTurn();
        }
      }
      for (const [id, entry] of known) if (current.get(id) !== entry) remove(entry);
      known = current;
      return [...current.values()];
    },
    match(term) {
      let found = words.search(term, { bm25: BM25 });
      if (found.length === 0 && term.length >= SHORTEST_FUZZY_TERM) {
        found = words.search(term, { bm25: BM25, fuzzy: 1, weights: { fuzzy: 1, prefix: 0 } });
      }
      return new Map(found.map(({ id, score }) => [id as number, score]));
    },
  };
}

import type { Day } from "@habit-coach/core/day";
import { LRUCache } from "lru-cache";

import {
  createJournalIndex,
  type IndexedEntry,
  type JournalIndex,
  type Searchable,
} from "./journal-index";
import type { Models } from "./models";
import { periodsIn, withoutPeriods } from "./period";
import { type Hit, rank } from "./rank";
import { namesIn, subjectTerms } from "./terms";
import { createVectorFiller, type VectorFiller } from "./vector-filler";
import type { VectorStore } from "./vectors";

export type { Searchable } from "./journal-index";
export type { Hit } from "./rank";

export interface Search {
  /** `entries` is all that the owner has: whatever it leaves out is dropped from the index. */
  find(
    ownerId: string,
    entries: readonly Searchable[],
    query: string,
    options: { limit: number; today: Day },
  ): Promise<Hit[]>;
  /** Resolves once every entry can be found by meaning. Until then, some go by words alone. */
  warm(ownerId: string, entries: readonly Searchable[]): Promise<void>;
  /** Drops what is held in memory. */
  forget(ownerId: string): void;
}

interface Shelf {
  index: JournalIndex;
  filler: VectorFiller | null;
  /** The call in hand: one owner's calls take turns, since each updates the index. */
  turn: Promise<unknown>;
}

const MOST_QUERY_TERMS = 64;
const MOST_QUERY_PERIODS = 4;
const MOST_CHARACTERS_AN_OWNER = 3_000_000;
// An index takes some 20 times its text in memory; five years of short entries is 300,000 characters.
const CACHE = { owners: 200, characters: 6_000_000, idleMs: 3_600_000 };

const lengthOf = (entries: readonly Searchable[]): number =>
  entries.reduce((sum, { text }) => sum + text.length, 0);

/** Past the limit, the longest entries are searched by their beginnings. */
function withinLimit(entries: readonly Searchable[]): readonly Searchable[] {
  let kept = entries;
  for (let longest = 2 ** 14; lengthOf(kept) > MOST_CHARACTERS_AN_OWNER; longest /= 2) {
    kept = kept.map((entry) => ({ ...entry, text: entry.text.slice(0, longest) }));
  }
  return kept;
}

export function createSearch(models: Models | null, store?: VectorStore): Search {
  const shelves = new LRUCache<string, Shelf>({
    max: CACHE.owners,
    maxSize: CACHE.characters,
    ttl: CACHE.idleMs,
    ttlAutopurge: true,
    dispose: (shelf) => shelf.filler?.stop(),
  });

  function withIndex<T>(
    ownerId: string,
    entries: readonly Searchable[],
    use: (indexed: IndexedEntry[], shelf: Shelf) => T,
  ): Promise<T> {
    const shelf = shelves.get(ownerId) ?? {
      index: createJournalIndex(),
      filler: models && createVectorFiller(ownerId, models, store),
      turn: Promise.resolve(),
    };
    const kept = withinLimit(entries);
    shelves.set(ownerId, shelf, { size: lengthOf(kept) + 1 });
    const result = shelf.turn.then(async () => {
      const indexed = await shelf.index.update(kept);
      await shelf.filler?.fill(indexed);
      return use(indexed, shelf);
    });
    shelf.turn = result.catch(() => {});
    return result;
  }

  return {
    async find(ownerId, entries, query, { limit, today }) {
      const subject = subjectTerms(withoutPeriods(query, today)).slice(0, MOST_QUERY_TERMS);
      const names = namesIn(query);
      const periods = periodsIn(query, today).slice(0, MOST_QUERY_PERIODS);
      const [vector = null] = models && subject.length > 0 ? await models.embed([query]) : [];
      return withIndex(ownerId, entries, (indexed, { index }) => {
        const terms = subject.map((term) => ({
          scores: index.match(term),
          isName: names.has(term),
        }));
        return rank(indexed, { terms, periods, vector }, limit);
      });
    },
    async warm(ownerId, entries) {
      const { filler } = await withIndex(ownerId, entries, (_, shelf) => shelf);
      await filler?.finished();
    },
    forget: (ownerId) => void shelves.delete(ownerId),
  };
}

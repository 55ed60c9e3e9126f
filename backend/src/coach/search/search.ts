import type { Day } from "@habit-coach/core/day";
import MiniSearch from "minisearch";

import type { Models } from "./models";

export interface Searchable {
  id: string;
  date: Day;
  text: string;
}

export interface Hit {
  id: string;
  /** Orders the hits of one search, and means nothing across searches. */
  score: number;
  /** Whether the entry is about what was asked, rather than merely the nearest there is. */
  relevant: boolean;
}

export interface Search {
  find(
    ownerId: string,
    entries: readonly Searchable[],
    query: string,
    options: { limit: number; today: Day },
  ): Promise<Hit[]>;
  /** Resolves once every entry can be found by meaning. */
  warm(ownerId: string, entries: readonly Searchable[]): Promise<void>;
  forget(ownerId: string): void;
}

export function createSearch(models: Models | null): Search {
  const vectors = new Map<string, Map<string, Float32Array>>();
  async function warm(ownerId: string, entries: readonly Searchable[]): Promise<void> {
    const known = vectors.get(ownerId) ?? new Map<string, Float32Array>();
    vectors.set(ownerId, known);
    const texts = entries.map(({ text }) => text).filter((text) => !known.has(text));
    const made = (await models?.embed(texts, { background: true })) ?? [];
    made.forEach((vector, at) => known.set(texts[at]!, vector));
  }
  return {
    warm,
    forget: (ownerId) => void vectors.delete(ownerId),
    async find(ownerId, entries, query, { limit }) {
      await warm(ownerId, entries);
      const words = new MiniSearch<Searchable>({ fields: ["text"] });
      words.addAll(entries);
      const matches = words.search(query);
      const byWords = new Map(matches.map(({ id, score }) => [id, score / matches[0]!.score]));
      const [asked] = (await models?.embed([query])) ?? [];
      return entries
        .map(({ id, text }) => {
          const vector = vectors.get(ownerId)?.get(text);
          const meaning = asked?.reduce((sum, value, at) => sum + value * vector![at]!, 0) ?? 0;
          const score = meaning + 0.3 * (byWords.get(id) ?? 0);
          return { id, score, relevant: asked ? meaning > 0.3 : byWords.has(id) };
        })
        .sort((a, b) => b.score - a.score)
        .slice(0, limit);
    },
  };
}

import { createHash } from "node:crypto";

import type { StoredVectors } from "../../db/vectors";
import type { IndexedEntry } from "./journal-index";
import type { Models } from "./models";
import { pack, unpack, type VectorStore } from "./vectors";

/** Gives one owner's excerpts their vectors, from the store or else from the model. */
export interface VectorFiller {
  /** Resolves at once with a long backlog, which goes on in the background, newest first. */
  fill(entries: readonly IndexedEntry[]): Promise<void>;
  /** Resolves when the backlog is done. */
  finished(): Promise<void>;
  stop(): void;
}

// About 100 ms of the model's time.
const CHARACTERS_WORTH_WAITING_FOR = 2_000;
const ENTRIES_PER_BATCH = 16;

const lacksVectors = ({ excerpts }: IndexedEntry): boolean =>
  excerpts.some(({ vector }) => !vector);

function attach({ excerpts }: IndexedEntry, packed: Int8Array): void {
  unpack(packed, excerpts.length).forEach((vector, at) => (excerpts[at]!.vector = vector));
}

export function createVectorFiller(
  ownerId: string,
  models: Models,
  store: VectorStore | undefined,
): VectorFiller {
  let stored: Map<string, Int8Array> | undefined;
  let backlog: IndexedEntry[] = [];
  let draining: Promise<void> | undefined;
  let stopped = false;

  const hashOf = ({ excerpts }: IndexedEntry): string =>
    createHash("sha256")
      .update([models.name, ...excerpts.map(({ text }) => text)].join("\n"))
      .digest("base64url");

  async function embed(entries: readonly IndexedEntry[], background: boolean): Promise<void> {
    const texts = entries.flatMap(({ excerpts }) => excerpts.map(({ text }) => text));
    const made = await models.embed(texts, { background });
    const rows = entries.map((entry): StoredVectors => {
      const vectors = pack(made.splice(0, entry.excerpts.length));
      attach(entry, vectors);
      return { entryId: entry.id, hash: hashOf(entry), vectors };
    });
    if (!stopped) await store?.save(ownerId, rows);
  }

  async function drain(): Promise<void> {
    while (backlog.length > 0 && !stopped) {
      const batch = backlog.splice(-ENTRIES_PER_BATCH).filter(lacksVectors);
      if (batch.length > 0) await embed(batch, true);
    }
  }

  return {
    async fill(entries) {
      if (!stored) {
        const rows = (await store?.load(ownerId)) ?? [];
        stored = new Map(rows.map(({ hash, vectors }) => [hash, vectors]));
      }
      for (const entry of stored.size > 0 ? entries.filter(lacksVectors) : []) {
        const packed = stored.get(hashOf(entry));
        if (packed) attach(entry, packed);
      }
      const lacking = entries.filter(lacksVectors);
      if (lacking.length === 0) return;
      const size = lacking.reduce((sum, { text }) => sum + text.length, 0);
      if (size <= CHARACTERS_WORTH_WAITING_FOR) return embed(lacking, false);

      backlog = lacking.sort((a, b) => a.date.localeCompare(b.date));
      draining ??= drain().finally(() => (draining = undefined));
      // What a failure leaves undone is queued again by the next fill.
      draining.catch(() => {});
    },
    finished: async () => draining,
    stop: () => void (stopped = true),
  };
}

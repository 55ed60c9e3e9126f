import type { Storage } from "./storage";

/** The part of AsyncStorage that is used. */
export interface KeyValues {
  getAllKeys(): Promise<readonly string[]>;
  multiGet(keys: string[]): Promise<readonly (readonly [string, string | null])[]>;
  multiSet(pairs: [string, string][]): Promise<void>;
  multiRemove(keys: string[]): Promise<void>;
}

/** For each row, the numbers of the pieces that hold its text. */
type Manifest = Map<string, number[]>;

// Android cannot read back a value over 2 MB, and a UTF-16 unit takes up to three bytes.
const PIECE_LENGTH = 300_000;

function split(text: string): string[] {
  const pieces: string[] = [];
  for (let start = 0; start < text.length;) {
    const splitsPair = (text.codePointAt(start + PIECE_LENGTH - 1) ?? 0) > 0xffff;
    const end = start + PIECE_LENGTH + (splitsPair ? 1 : 0);
    pieces.push(text.slice(start, end));
    start = end;
  }
  return pieces;
}

/**
 * AsyncStorage's `multiSet` is not atomic on iOS. So new text goes under fresh keys, and the one
 * write of the manifest that names them is the commit.
 */
export function createManifestStorage(values: KeyValues, profileId: string): Storage {
  const prefix = `profile/${profileId}/`;
  const manifestKey = `${prefix}manifest`;
  const keysOf = (pieces: number[] = []): string[] => pieces.map((piece) => prefix + piece);
  let manifest: Manifest = new Map();
  let nextPiece = 0;

  // Pieces that fail to go here are swept by the next read.
  const discard = (keys: string[]): Promise<void> =>
    keys.length > 0 ? values.multiRemove(keys).catch(() => undefined) : Promise.resolve();

  return {
    async read() {
      const keys = (await values.getAllKeys()).filter((key) => key.startsWith(prefix));
      const stored = new Map(keys.length > 0 ? await values.multiGet(keys) : []);
      manifest = new Map(JSON.parse(stored.get(manifestKey) ?? "[]"));
      stored.delete(manifestKey);
      for (const key of stored.keys()) {
        nextPiece = Math.max(nextPiece, Number(key.slice(prefix.length)) + 1);
      }
      const rows = new Map<string, string>();
      for (const [name, pieces] of manifest) {
        const texts = keysOf(pieces).map((key) => {
          const text = stored.get(key);
          if (typeof text !== "string") throw new Error("Part of the stored data is missing.");
          stored.delete(key);
          return text;
        });
        rows.set(name, texts.join(""));
      }
      await discard([...stored.keys()]);
      return rows;
    },

    async write(changes) {
      const next = new Map(manifest);
      const fresh: [string, string][] = [];
      const replaced = [...changes.keys()].flatMap((name) => keysOf(manifest.get(name)));
      for (const [name, text] of changes) {
        next.delete(name);
        if (text === null) continue;
        const pieces = split(text).map((piece) => {
          fresh.push([prefix + nextPiece, piece]);
          return nextPiece++;
        });
        next.set(name, pieces);
      }
      if (fresh.length > 0) await values.multiSet(fresh);
      if (next.size > 0) await values.multiSet([[manifestKey, JSON.stringify([...next])]]);
      else await values.multiRemove([manifestKey]);
      manifest = next;
      await discard(replaced);
      return true;
    },
  };
}

/** Named rows of text; null removes one. */
export type RowChanges = ReadonlyMap<string, string | null>;

/** One profile's durable rows. */
export interface Storage {
  read(): Promise<Map<string, string>>;
  /**
   * Stores all of the changes or none. Resolves false, storing none, if another browser tab has
   * written since this one last read or wrote.
   */
  write(changes: RowChanges): Promise<boolean>;
  /** Calls back after another browser tab has written. */
  watch?(listener: () => void): () => void;
}

export function applyRowChanges(rows: Map<string, string>, changes: RowChanges): void {
  for (const [name, text] of changes) {
    if (text === null) rows.delete(name);
    else rows.set(name, text);
  }
}

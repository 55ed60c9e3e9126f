import type { Database } from "./database";

export interface LocalValues {
  get<T>(name: string, initial: T): T;
  /** Shows at once, and goes back if storage fails. */
  update<T>(name: string, initial: T, change: (current: T) => T): Promise<void>;
}

export function localRow(name: string): string {
  return `local/${name}`;
}

export function createLocalValues(
  { snapshot, transact }: Database,
  onChange: (row: string) => void,
): LocalValues {
  const parsed = new Map<string, { text: string; value: unknown }>();
  const unsaved = new Map<string, { value: unknown }>();

  function get<T>(name: string, initial: T): T {
    const latest = unsaved.get(name);
    if (latest) return latest.value as T;
    const text = snapshot.rows.get(localRow(name));
    if (text === undefined) return initial;
    if (parsed.get(name)?.text !== text) parsed.set(name, { text, value: JSON.parse(text) });
    return parsed.get(name)?.value as T;
  }

  async function update<T>(name: string, initial: T, change: (current: T) => T): Promise<void> {
    const row = localRow(name);
    const latest = { value: change(get(name, initial)) };
    unsaved.set(name, latest);
    onChange(row);
    try {
      const saved = await transact("local", (transaction) => {
        const stored = transaction.row(row);
        const value = change(stored === undefined ? initial : JSON.parse(stored));
        const text: string | undefined = JSON.stringify(value);
        transaction.setRow(row, text ?? null);
        return { text, value };
      });
      if (saved.text !== undefined) parsed.set(name, saved);
    } finally {
      if (unsaved.get(name) === latest) unsaved.delete(name);
      if (get(name, initial) !== latest.value && !unsaved.has(name)) onChange(row);
    }
  }

  return { get, update };
}

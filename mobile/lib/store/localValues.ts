import type { Database } from "./database";

export interface LocalValues {
  get<T>(name: string, initial: T): T;
  /** Shows at once, and goes back if storage fails. */
  update<T>(name: string, initial: T, change: (current: T) => T): Promise<void>;
}

type Change = (current: unknown) => unknown;
type Saved = { text: string; value: unknown };

export function localRow(name: string): string {
  return `local/${name}`;
}

export function createLocalValues(
  { snapshot, transact }: Database,
  onChange: (row: string) => void,
): LocalValues {
  const parsed = new Map<string, Saved>();
  const waiting = new Map<string, { changes: Change[]; saved: Promise<Saved> }>();
  const unsaved = new Map<string, { value: unknown }>();

  function get<T>(name: string, initial: T): T {
    const latest = unsaved.get(name);
    if (latest) return latest.value as T;
    const text = snapshot.rows.get(localRow(name));
    if (text === undefined) return initial;
    if (parsed.get(name)?.text !== text) parsed.set(name, { text, value: JSON.parse(text) });
    return parsed.get(name)?.value as T;
  }

  /** Changes made while storage is busy share one write, so that fast typing builds no backlog. */
  function write(name: string, initial: unknown, change: Change): Promise<Saved> {
    const queued = waiting.get(name);
    if (queued) {
      queued.changes.push(change);
      return queued.saved;
    }
    const changes = [change];
    const close = (): void => void (waiting.get(name)?.changes === changes && waiting.delete(name));
    const saved = transact("local", (transaction) => {
      close();
      const stored = transaction.row(localRow(name));
      const before: unknown = stored === undefined ? initial : JSON.parse(stored);
      const value = changes.reduce((current, next) => next(current), before);
      const text: string | undefined = JSON.stringify(value);
      transaction.setRow(localRow(name), text ?? null);
      return { text, value };
    }).finally(close);
    waiting.set(name, { changes, saved });
    return saved;
  }

  async function update<T>(name: string, initial: T, change: (current: T) => T): Promise<void> {
    const row = localRow(name);
    const latest = { value: change(get(name, initial)) };
    unsaved.set(name, latest);
    onChange(row);
    try {
      const saved = await write(name, initial, change as Change);
      if (saved.text !== undefined) parsed.set(name, saved);
    } finally {
      if (unsaved.get(name) === latest) unsaved.delete(name);
      if (get(name, initial) !== latest.value && !unsaved.has(name)) onChange(row);
    }
  }

  return { get, update };
}

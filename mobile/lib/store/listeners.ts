export interface Listeners<T> {
  add(listener: (event: T) => unknown): () => void;
  /** Calls each listener at once, and resolves when all have finished. */
  emit(event: T): Promise<void>;
}

/** A listener that fails must not undo a write or stop the others, so its error is only logged. */
export function createListeners<T = void>(): Listeners<T> {
  const listeners = new Set<(event: T) => unknown>();
  return {
    add(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    async emit(event) {
      const calls = [...listeners].map(async (listener) => listener(event));
      await Promise.all(calls.map((call) => call.catch(console.error)));
    },
  };
}

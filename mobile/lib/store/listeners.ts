export interface Listeners<T> {
  add(listener: (event: T) => unknown): () => void;
  emit(event: T): void;
  /** Waits for each listener in turn, including any that an earlier one adds. */
  emitInTurn(event: T): Promise<void>;
}

/** A listener that fails must not undo a write or stop the others, so its error is only logged. */
async function call<T>(listener: (event: T) => unknown, event: T): Promise<void> {
  try {
    await listener(event);
  } catch (error) {
    console.error(error);
  }
}

export function createListeners<T = void>(): Listeners<T> {
  const listeners = new Set<(event: T) => unknown>();
  return {
    add(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    emit(event) {
      for (const listener of [...listeners]) void call(listener, event);
    },
    async emitInTurn(event) {
      for (const listener of listeners) await call(listener, event);
    },
  };
}

import { device } from "../session/device";
import { localRow } from "./localValues";
import { useStored } from "./useStored";
import { signedInStore } from "./write";

export interface LocalValue<T> {
  get(): T;
  use(): T;
  /** Shows at once. If storage fails, it rejects and the earlier value comes back. */
  set(value: T): Promise<void>;
  /** For a value that two tabs may both change. `change` runs more than once, so keep it pure. */
  update(change: (current: T) => T): Promise<void>;
  subscribe(listener: (value: T) => void): () => void;
}

/** A JSON value of the signed-in profile that never syncs. It outlasts sign-out, not delete-all. */
export function localValue<T>(name: string, initial: T): LocalValue<T> {
  const get = (): T => {
    const store = device.store();
    return store ? store.locals.get(name, initial) : initial;
  };
  const update = async (change: (current: T) => T): Promise<void> =>
    signedInStore().locals.update(name, initial, change);

  function subscribe(listener: (value: T) => void): () => void {
    let seen = get();
    return device.onCommit((commit) => {
      if ((commit && !commit.rows.includes(localRow(name))) || get() === seen) return;
      seen = get();
      listener(seen);
    });
  }

  function useValue(): T {
    return useStored(get);
  }

  return { get, use: useValue, set: (value) => update(() => value), update, subscribe };
}

import { useEffect, useState } from "react";

export interface Loaded<T> {
  /** Unset while loading, and after a failure. */
  value?: T;
  failed?: boolean;
  retry: () => void;
}

/** Calls `load` on mounting and on each retry. It must keep its identity between renders. */
export function useLoaded<T>(load: () => Promise<T>): Loaded<T> {
  const [{ value, failed }, setState] = useState<{ value?: T; failed?: boolean }>({});
  useEffect(() => {
    if (failed) return;
    load().then(
      (loaded) => setState({ value: loaded }),
      () => setState({ failed: true }),
    );
  }, [load, failed]);
  return { value, failed, retry: () => setState({}) };
}

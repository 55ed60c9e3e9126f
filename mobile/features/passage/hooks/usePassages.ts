import { useEffect } from "react";
import { create } from "zustand";

export type Library = typeof import("@habit-coach/core/passages");

const useLibrary = create<{ library?: Library; failed?: boolean }>(() => ({}));

/** The only import of the passages in the app, which keeps them out of the first download. */
export function loadPassages(): void {
  if (useLibrary.getState().library) return;
  useLibrary.setState({ failed: false });
  import("@habit-coach/core/passages").then(
    (library) => useLibrary.setState({ library }),
    () => useLibrary.setState({ failed: true }),
  );
}

/** `library` is undefined until it has loaded. After `failed`, `loadPassages` tries again. */
export function usePassages(): { library?: Library; failed?: boolean } {
  useEffect(loadPassages, []);
  return useLibrary();
}

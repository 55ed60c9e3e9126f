import { NavigationContext } from "expo-router/react-navigation";
import { use, useCallback, useSyncExternalStore } from "react";

import { device } from "../session/device";

// Short enough that a screen is up to date before a swipe can uncover it.
const COVERED_DELAY_MS = 400;

/** Reads from the store. A covered screen catches up a moment later, so that the one in view is drawn first. */
export function useStored<T>(read: () => T): T {
  const screen = use(NavigationContext);
  const subscribe = useCallback(
    (listener: () => void) => {
      let timer: ReturnType<typeof setTimeout> | undefined;
      function notify(): void {
        clearTimeout(timer);
        timer = undefined;
        listener();
      }
      const stopCommits = device.onCommit(() => {
        if (screen?.isFocused() === false) timer ??= setTimeout(notify, COVERED_DELAY_MS);
        else notify();
      });
      const stopFocus = screen?.addListener("focus", notify);
      return () => {
        clearTimeout(timer);
        stopCommits();
        stopFocus?.();
      };
    },
    [screen],
  );
  return useSyncExternalStore(subscribe, read, read);
}

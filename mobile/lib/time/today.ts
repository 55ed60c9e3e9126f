import { type Day, dayAt, shiftDay, startOf } from "@habit-coach/core/day";
import { useSyncExternalStore } from "react";
import { AppState } from "react-native";

// Timers stop while a device sleeps and ignore a change of clock or zone, so look again often.
const LONGEST_WAIT_MS = 60_000;

export function getToday(): Day {
  return dayAt(new Date());
}

/** Calls `listener` when the day turns over, at 04:00 or on returning to the app. */
export function onNewDay(listener: () => void): () => void {
  let day = getToday();
  let timer: ReturnType<typeof setTimeout> | undefined;

  function check(): void {
    const previous = day;
    day = getToday();
    clearTimeout(timer);
    const untilTomorrow = startOf(shiftDay(day, 1)).getTime() - Date.now();
    timer = setTimeout(check, Math.min(untilTomorrow, LONGEST_WAIT_MS));
    if (day !== previous) listener();
  }

  check();
  const appState = AppState.addEventListener("change", check);
  return () => {
    clearTimeout(timer);
    appState.remove();
  };
}

export function useToday(): Day {
  return useSyncExternalStore(onNewDay, getToday);
}

import { useFocusEffect } from "expo-router";
import { useCallback, useState } from "react";
import { AppState } from "react-native";

import { onNewDay } from "@/lib/time/today";

/** When the user last came to the chat: by its tab, back from another app, or on a new day. */
export function useArrival(): number {
  const [arrivedAt, setArrivedAt] = useState(Date.now);
  useFocusEffect(
    useCallback(() => {
      const arrive = (): void => setArrivedAt(Date.now());
      arrive();
      const appState = AppState.addEventListener("change", arrive);
      const stopWatchingDay = onNewDay(arrive);
      return () => {
        appState.remove();
        stopWatchingDay();
      };
    }, []),
  );
  return arrivedAt;
}

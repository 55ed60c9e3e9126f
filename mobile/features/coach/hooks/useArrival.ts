import { useNavigation } from "expo-router";
import { useEffect, useState } from "react";
import { AppState } from "react-native";

import { onNewDay } from "@/lib/time/today";

// The chat is focused just after it is first drawn, which is no second arrival.
const SAME_ARRIVAL_MS = 1000;

/** When the user last came to the chat: by its tab, back from another app, or on a new day. */
export function useArrival(): number {
  const navigation = useNavigation();
  const [arrivedAt, setArrivedAt] = useState(Date.now);
  useEffect(() => {
    function arrive(): void {
      const now = Date.now();
      if (navigation.isFocused() && Math.abs(now - arrivedAt) >= SAME_ARRIVAL_MS) setArrivedAt(now);
    }
    const appState = AppState.addEventListener("change", arrive);
    const stops = [navigation.addListener("focus", arrive), onNewDay(arrive)];
    return () => {
      appState.remove();
      stops.forEach((stop) => stop());
    };
  }, [navigation, arrivedAt]);
  return arrivedAt;
}

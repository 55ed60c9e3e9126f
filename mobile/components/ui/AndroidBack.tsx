import { useFocusEffect } from "expo-router";
import { useCallback } from "react";
import { BackHandler } from "react-native";

/** Takes over the system's Back. A component, because `useFocusEffect` draws its caller again. */
export function AndroidBack({ onPress }: { onPress: () => void }): null {
  useFocusEffect(
    useCallback(() => {
      const back = BackHandler.addEventListener("hardwareBackPress", () => {
        onPress();
        return true;
      });
      return () => back.remove();
    }, [onPress]),
  );
  return null;
}

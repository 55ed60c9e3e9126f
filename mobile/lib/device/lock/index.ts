import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from "expo-local-authentication";
import {
  allowScreenCaptureAsync,
  disableAppSwitcherProtectionAsync,
  enableAppSwitcherProtectionAsync,
  preventScreenCaptureAsync,
} from "expo-screen-capture";
import { Platform } from "react-native";

import type { DeviceLock } from "./types";

const FULL_BLUR = 1;

export const deviceLock: DeviceLock = {
  simulated: false,

  async authenticate(reason) {
    // `isEnrolledAsync` would ignore a passcode.
    if ((await getEnrolledLevelAsync()) === SecurityLevel.NONE) return "unavailable";
    const { success } = await authenticateAsync({ promptMessage: reason });
    return success ? "recognised" : "refused";
  },

  hidePreviews(hidden) {
    if (Platform.OS === "android") {
      return hidden ? preventScreenCaptureAsync() : allowScreenCaptureAsync();
    }
    return hidden
      ? enableAppSwitcherProtectionAsync(FULL_BLUR)
      : disableAppSwitcherProtectionAsync();
  },
};

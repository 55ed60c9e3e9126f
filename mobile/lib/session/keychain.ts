import AsyncStorage from "@react-native-async-storage/async-storage";
import * as SecureStore from "expo-secure-store";

import type { Keychain } from "./credentials";

const KEY = "session";
const SIGN_OUTS = "signOuts";
// The iOS keychain outlives an uninstall and AsyncStorage does not, so this marks our own install.
const INSTALLED = "installed";
// Widgets and reminders start the app while the phone is locked.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const keychain: Keychain = {
  async read() {
    if (!(await AsyncStorage.getItem(INSTALLED))) {
      await SecureStore.deleteItemAsync(KEY, OPTIONS);
      await AsyncStorage.setItem(INSTALLED, "true");
    }
    return JSON.parse((await SecureStore.getItemAsync(KEY, OPTIONS)) ?? "null");
  },
  write: (credentials) =>
    credentials
      ? SecureStore.setItemAsync(KEY, JSON.stringify(credentials), OPTIONS)
      : SecureStore.deleteItemAsync(KEY, OPTIONS),
  readSignOuts: async () =>
    JSON.parse((await SecureStore.getItemAsync(SIGN_OUTS, OPTIONS)) ?? "[]"),
  writeSignOuts: (keys) => SecureStore.setItemAsync(SIGN_OUTS, JSON.stringify(keys), OPTIONS),
};

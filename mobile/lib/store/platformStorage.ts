import AsyncStorage from "@react-native-async-storage/async-storage";

import { createManifestStorage } from "./manifestStorage";
import type { Storage } from "./storage";

export function storageFor(profileId: string): Storage {
  return createManifestStorage(AsyncStorage, profileId);
}

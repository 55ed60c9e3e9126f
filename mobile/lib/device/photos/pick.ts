import { File } from "expo-file-system";
import {
  requestCameraPermissionsAsync,
  requestMediaLibraryPermissionsAsync,
} from "expo-image-picker";

import { launchPicker, shrink } from "./shrink";
import type { PickPhoto } from "./types";

export const pickPhoto: PickPhoto = async (source) => {
  const { granted } = await (source === "camera"
    ? requestCameraPermissionsAsync()
    : requestMediaLibraryPermissionsAsync());
  if (!granted) return "denied";

  const original = await launchPicker(source);
  if (!original) return "cancelled";
  // Both libraries leave a copy in the cache, which would outlive a deleted entry.
  const copies = [new File(original)];
  try {
    const shrunk = new File((await shrink(original)).uri);
    copies.push(shrunk);
    return await shrunk.bytes();
  } finally {
    for (const copy of copies) copy.delete();
  }
};

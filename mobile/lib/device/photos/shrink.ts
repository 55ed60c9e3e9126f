import { keptSize } from "@habit-coach/core/reflections/photo";
import { ImageManipulator, type ImageResult, SaveFormat } from "expo-image-manipulator";
import { launchCameraAsync, launchImageLibraryAsync } from "expo-image-picker";

import type { PhotoSource } from "./types";

const JPEG_QUALITY = 0.8;

export async function launchPicker(source: PhotoSource): Promise<string | undefined> {
  const launch = source === "camera" ? launchCameraAsync : launchImageLibraryAsync;
  return (await launch({ mediaTypes: ["images"] })).assets?.[0]?.uri;
}

/** Only the pixels are encoded again, which is what leaves the location behind. */
export async function shrink(uri: string, base64 = false): Promise<ImageResult> {
  const context = ImageManipulator.manipulate(uri);
  // Measured once decoded: a picker may report the size from before the photo was turned upright.
  let image = await context.renderAsync();
  const size = keptSize(image);
  if (size.width !== image.width || size.height !== image.height) {
    image = await context.resize(size).renderAsync();
  }
  return image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY, base64 });
}

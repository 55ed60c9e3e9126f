import { randomUUID } from "expo-crypto";

import { photoFilesOf } from "@/lib/device/photos/files";
import type { Jpeg, PhotoFiles } from "@/lib/device/photos/types";
import { getProfile } from "@/lib/store/records";

// A name can come from another device or an imported journal, and must not lead out of the folder.
const PLAIN_NAME = /^\w[\w.-]*$/;

export function isPhotoName(name: string): boolean {
  return PLAIN_NAME.test(name);
}

export function ownPhotos(): PhotoFiles {
  return photoFilesOf(getProfile().id);
}

/** Stores a new photo, and returns its relative name. */
export async function keepPhoto(jpeg: Jpeg): Promise<string> {
  const name = `${Date.now()}-${randomUUID()}.jpg`;
  await ownPhotos().write(name, jpeg);
  return name;
}

/** When the photo was added, in milliseconds, or NaN for a name that does not say. */
export function addedAt(name: string): number {
  return Number(/^(\d{13})-/.exec(name)?.[1]);
}

/** The photo's bytes, or null when it is not on this device. */
export async function readPhoto(name: string): Promise<Jpeg | null> {
  return isPhotoName(name) ? ownPhotos().read(name) : null;
}

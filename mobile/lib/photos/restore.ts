import { photosOf } from "@habit-coach/core/reflections/copies";

import { ApiError, apiResponse } from "@/lib/api/client";
import type { PhotoAddress } from "@/lib/device/photos/types";
import { getProfile, getRecords } from "@/lib/store/records";

import { isPhotoName, ownPhotos } from "./store";

export const TRANSFER_TIMEOUT_MS = 60_000;

/**
 * Finds a photo on this device, or else brings it from the account's backup. Null when it is in
 * neither; rejects when the backup cannot be reached.
 */
export async function findPhoto(name: string): Promise<PhotoAddress | null> {
  if (!isPhotoName(name)) return null;
  const photos = ownPhotos();
  const here = await photos.locate(name);
  const { id, photoBackup } = getProfile();
  if (here || !photoBackup) return here;

  try {
    const response = await apiResponse("GET", `/photos/${name}`, {
      timeoutMs: TRANSFER_TIMEOUT_MS,
    });
    const jpeg = new Uint8Array(await response.arrayBuffer());
    // Signing out meanwhile has emptied the folder, which must stay empty.
    if (getProfile().id !== id) return null;
    await photos.write(name, jpeg);
  } catch (error) {
    if (error instanceof ApiError && error.status === 404) return null;
    throw error;
  }
  return photos.locate(name);
}

export function entryPhotoNames(): string[] {
  return [...new Set([...getRecords("Reflection").values()].flatMap(photosOf))];
}

/** Brings every backed-up photo to this device. Rejects when the backup cannot be reached. */
export async function restoreAllPhotos(): Promise<void> {
  for (const name of entryPhotoNames()) (await findPhoto(name))?.release();
}

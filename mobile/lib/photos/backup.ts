import { api, ApiError, apiResponse } from "@/lib/api/client";
import { getProfile } from "@/lib/store/records";

import { entryPhotoNames, TRANSFER_TIMEOUT_MS } from "./restore";
import { ownPhotos, readPhoto } from "./store";

/** The photos that this device holds for saved entries. */
async function heldPhotos(): Promise<string[]> {
  const named = new Set(entryPhotoNames());
  return (await ownPhotos().list()).filter((name) => named.has(name));
}

/**
 * Sends the photos that the backup lacks, for as long as `allowed`. Resolves to false when the
 * server does not yet have one's entry, or the choice to back up.
 */
export async function backUpPhotos(allowed: () => boolean): Promise<boolean> {
  const mayGo = (): boolean => allowed() && getProfile().photoBackup === true;
  const held = mayGo() ? await heldPhotos() : [];
  if (held.length === 0) return true;

  const backedUp = new Set((await api<{ names: string[] }>("GET", "/photos")).names);
  let complete = true;
  for (const name of held.filter((photo) => !backedUp.has(photo))) {
    const jpeg = await readPhoto(name);
    if (!jpeg || !mayGo()) continue;
    try {
      await apiResponse("PUT", `/photos/${name}`, {
        rawBody: jpeg,
        headers: { "content-type": "image/jpeg" },
        timeoutMs: TRANSFER_TIMEOUT_MS,
      });
    } catch (error) {
      if (!(error instanceof ApiError && error.status === 409)) throw error;
      complete = false;
    }
  }
  return complete;
}

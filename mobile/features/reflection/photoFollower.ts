import { photoFilesOf } from "@/lib/device/photos/files";
import { backUpPhotos } from "@/lib/photos/backup";
import { entryPhotoNames } from "@/lib/photos/restore";
import { addedAt, ownPhotos } from "@/lib/photos/store";
import { getSession, onSessionEnd } from "@/lib/session/session";
import { onRecordsChanged } from "@/lib/store/write";
import { isOnline, onOnline, syncNow } from "@/lib/sync/status";

import { draftPhotos, drafts } from "./drafts";

const RETRY_MS = 60_000;
// A younger file may be about to be named, by this app or by another tab of it.
const STRAY_AFTER_MS = 3_600_000;

function photosInUse(): Set<string> {
  return new Set([...entryPhotoNames(), ...draftPhotos()]);
}

// Not in `start`: an account deleted elsewhere ends the session before any follower has started.
onSessionEnd(async ({ profileId, wiped }) => {
  if (!wiped) return;
  const photos = photoFilesOf(profileId);
  await Promise.all((await photos.list()).map(photos.remove));
});

/** Backs photos up if the user has agreed, and removes those that no entry or draft names. */
export function start(): () => void {
  const photos = ownPhotos();
  let running = true;
  let named = photosInUse();
  let inDrafts = draftPhotos().join();
  let uploads = Promise.resolve();
  let waiting = false;
  let retry: ReturnType<typeof setTimeout> | undefined;

  // A store that is closing reads as empty, which must never be taken for "no photo is in use".
  const active = (): boolean => running && getSession().status === "ready";

  async function tidy(): Promise<void> {
    const held = await photos.list();
    if (!active()) return;
    const before = named;
    named = photosInUse();
    const unused = held.filter((name) => !named.has(name));
    const gone = unused.filter(
      (name) => before.has(name) || Date.now() - addedAt(name) > STRAY_AFTER_MS,
    );
    await Promise.all(gone.map(photos.remove));
  }

  async function upload(): Promise<boolean> {
    if (await backUpPhotos(active)) return true;
    // The server takes a photo only once it has the entry that names it.
    await syncNow();
    return backUpPhotos(active);
  }

  function backUp(): void {
    if (waiting) return;
    waiting = true;
    uploads = uploads.then(async () => {
      waiting = false;
      clearTimeout(retry);
      const done = !isOnline() || (await upload().catch(() => false));
      if (!done && running) retry = setTimeout(backUp, RETRY_MS);
    });
  }

  function follow(): void {
    if (!active()) return;
    for (const name of photosInUse()) named.add(name);
    tidy().catch((error: unknown) => console.warn("Unused photos could not be removed.", error));
    backUp();
  }

  const stops = [
    onRecordsChanged((changes) => {
      if (changes.some(({ entity }) => entity === "Reflection" || entity === "Profile")) follow();
    }),
    drafts.subscribe(() => {
      const before = inDrafts;
      inDrafts = draftPhotos().join();
      if (inDrafts !== before) follow();
    }),
    onOnline(backUp),
    onSessionEnd(() => {
      running = false;
    }),
  ];
  follow();

  return () => {
    running = false;
    clearTimeout(retry);
    for (const stop of stops) stop();
  };
}

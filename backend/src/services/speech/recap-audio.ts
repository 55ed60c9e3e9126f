import type { Day } from "@habit-coach/core/day";
import type { Profile, WeeklyRecap } from "@habit-coach/core/schemas/records";

import type { Context } from "../../context";
import type { Database } from "../../db/database";
import { lockAccount } from "../../db/profiles";
import { type AudioKey, deleteAudio, findAudio, listAudio, storeAudio } from "../../db/recap-audio";
import { findRecord, listRecords } from "../../db/records";
import { ApiError } from "../../errors";
import { requireAiAccess } from "../access";
import { spendAllowance } from "../rate-limits";
import { sha256 } from "../sessions";
import type { Voice } from "./voice";

/** The recap as MP3, or null while it is being spoken. */
export type RecapAudio = (profile: Profile, weekStart: Day) => Promise<Buffer | null>;

const IDLE_MS = 60_000;
// Time for the first download and the longest recap. Past it, the voice has hung.
const LONGEST_SPEECH_MS = 30 * 60_000;

const hashOf = (recap?: WeeklyRecap): string | undefined =>
  recap?.status === "ready" ? sha256(recap.text) : undefined;

/** Undefined once the recap is deleted or reworded. */
async function textOf(db: Database, key: AudioKey): Promise<string | undefined> {
  const recap = await findRecord(db, key.profile_id, "WeeklyRecap", key.week_start);
  return hashOf(recap) === key.text_hash ? recap?.text : undefined;
}

async function dropOutdatedAudio(db: Database, profileId: string): Promise<void> {
  const keys = await listAudio(db, profileId);
  if (keys.length === 0) return;
  const recaps = await listRecords(db, profileId, "WeeklyRecap");
  const hashes = new Map(recaps.map((recap) => [recap.weekStart, hashOf(recap)]));
  for (const key of keys)
    if (hashes.get(key.week_start) !== key.text_hash) await deleteAudio(db, key);
}

export function createRecapAudio(context: Context, voice: Voice): RecapAudio {
  const { db, hooks, log } = context;
  // One recap an account at a time, so that nobody can fill the queue.
  const waiting = new Set<string>();
  const failures = new Map<string, Day>();
  let queue = Promise.resolve();
  let unloadTimer: NodeJS.Timeout | undefined;
  let closed = false;

  function unloadAfter(ms: number): void {
    clearTimeout(unloadTimer);
    unloadTimer = setTimeout(() => voice.unload(), ms).unref();
  }

  function fail(key: AudioKey, cause: object): void {
    if (closed) return;
    failures.set(key.profile_id, key.week_start);
    log.warn(cause, "a recap could not be spoken");
  }

  async function speak(key: AudioKey): Promise<void> {
    const text = await textOf(db, key);
    if (text === undefined || closed) return;
    unloadAfter(LONGEST_SPEECH_MS);
    const answer = await voice.speak(text).finally(() => unloadAfter(IDLE_MS));
    if ("failure" in answer) return fail(key, { reason: answer.failure });
    // The first look spares the lock of an account that has gone meanwhile.
    if ((await textOf(db, key)) === undefined) return;
    await db.transaction().execute(async (transaction) => {
      await lockAccount(transaction, key.profile_id, 0);
      if ((await textOf(transaction, key)) !== undefined)
        await storeAudio(transaction, key, answer.audio);
    });
  }

  hooks.recordsChanged.add(async ({ profileId, entities }) => {
    if (entities.has("WeeklyRecap")) await dropOutdatedAudio(db, profileId);
  });
  hooks.closing.add(() => {
    closed = true;
    voice.unload();
    return queue;
  });

  return async (profile, weekStart) => {
    requireAiAccess(profile);
    const hash = hashOf(await findRecord(db, profile.id, "WeeklyRecap", weekStart));
    if (!hash) throw new ApiError(404, "not_found", "There is no recap of that week.");
    const key = { profile_id: profile.id, week_start: weekStart, text_hash: hash };
    const audio = await findAudio(db, key);
    if (audio) return audio;

    // A failure is told once, so that asking again tries again.
    if (failures.get(profile.id) === weekStart) {
      failures.delete(profile.id);
      throw new ApiError(
        503,
        "speech_unavailable",
        "The server could not speak this recap. Its text is unaffected.",
      );
    }
    if (waiting.has(profile.id)) return null;
    await spendAllowance(context, "ai", profile.authUid);
    if (waiting.has(profile.id)) return null;
    waiting.add(profile.id);
    queue = queue
      .then(() => findAudio(db, key))
      .then((spokenMeanwhile) => (spokenMeanwhile ? undefined : speak(key)))
      .catch((err: unknown) => fail(key, { err }))
      .finally(() => waiting.delete(profile.id));
    return null;
  };
}

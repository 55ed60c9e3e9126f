import { LIMITS } from "@habit-coach/core/limits";
import type { Reflection } from "@habit-coach/core/schemas/records";
import { isMarker, markerOf, splitLogKey, type Stored } from "@habit-coach/core/sync/keys";
import { capStamp, type Clock, merge } from "@habit-coach/core/sync/merge";
import { fieldsIn, mergeField } from "@habit-coach/core/sync/profile";
import { stampOf } from "@habit-coach/core/sync/stamps";
import { type ChangeResult, type PushResponse, WHOLE_CHAT } from "@habit-coach/core/sync/wire";

import type { Context } from "../../context";
import { ApiError } from "../../errors";
import {
  afterChatCleared,
  afterHabitDeleted,
  afterReflectionDeleted,
  wasClearedMeanwhile,
  withoutDeletedSources,
} from "./cascade";
import { changeAccount, type Needs } from "./group-commit";
import type { LockedAccount } from "./locked-account";
import { type ListedChange, parseChange, type ParsedChange, refusal } from "./parse-change";

interface Push {
  context: Context;
  account: LockedAccount;
  clock: Clock;
}

function answer(entity: ParsedChange["entity"], record: Stored, applied: boolean): ChangeResult {
  return { status: applied ? "applied" : "stale", entity, id: record.id, record };
}

async function applyToProfile(
  { account, clock }: Push,
  arrival: Extract<ParsedChange, { entity: "Profile" }>,
): Promise<ChangeResult> {
  let { profile } = account;
  for (const field of fieldsIn(arrival.change)) {
    const lineage = (await account.get("Profile", field))?.lineage ?? {};
    const merged = mergeField({ profile, lineage }, field, arrival, clock);
    account.put("Profile", field, { record: markerOf(field, field, 0), lineage: merged.lineage });
    profile = merged.profile;
  }
  const applied = profile !== account.profile;
  if (applied) account.setProfile(profile, clock.now);
  return answer("Profile", account.profile, applied);
}

async function cascade(
  { account, clock }: Push,
  { entity, record }: ListedChange,
  key: string,
  deleted: Stored | undefined,
): Promise<void> {
  if (entity === "Habit") await afterHabitDeleted(account, key, clock.now);
  if (entity === "Reflection") {
    const entry = deleted && !isMarker(deleted) ? (deleted as Reflection) : null;
    await afterReflectionDeleted(account, entry ?? { id: record.id, date: key }, clock.now);
  }
  if (entity === "CoachMessage" && key === WHOLE_CHAT) {
    const clearedAt = capStamp(stampOf(entity, record) ?? clock.now, clock);
    await afterChatCleared(account, clearedAt, clock.now);
  }
}

async function applyToList(push: Push, change: ListedChange): Promise<ChangeResult> {
  const { context, account, clock } = push;
  const { entity, origin, record: sent } = change;
  const key = change.key ?? (await account.withIds(entity, [sent.id]))[0]?.key;
  if (key === undefined)
    return refusal(change, "not_found", "No record has that id. Give its key.");
  const held = await account.get(entity, key);

  const record = isMarker(sent)
    ? { ...sent, key }
    : await withoutDeletedSources(account, entity, sent);
  if (!record || (await wasClearedMeanwhile(account, change))) {
    return answer(entity, held?.record ?? markerOf(sent.id, key, clock.now), false);
  }
  const addsHabit = entity === "Habit" && !held && !isMarker(record);
  if (addsHabit && (await account.live("Habit")).length >= LIMITS.habits) {
    return refusal(change, "too_large", `An account can keep ${LIMITS.habits} habits.`);
  }

  const merged = merge(entity, held, { record, origin }, clock);
  account.put(entity, key, merged);
  if (entity === "Reflection" && held && !isMarker(held.record) && held.record !== merged.record) {
    await context.hooks.reflectionChanging.run({
      transaction: account.transaction,
      profileId: account.profile.id,
      before: held.record as Reflection,
      after: isMarker(merged.record) ? null : (merged.record as Reflection),
    });
  }
  if (merged.applied && isMarker(merged.record)) await cascade(push, change, key, held?.record);
  return answer(entity, merged.record, merged.applied);
}

function needsOf(change: ParsedChange): Needs {
  if (change.entity === "Profile" || change.key === undefined) return [];
  const { entity, key } = change;
  const own = { entity, key };
  return entity === "HabitLog" ? [own, { entity: "Habit", key: splitLogKey(key).habitId }] : [own];
}

/** Applies the changes in order, in one transaction, and answers for each. */
export async function pushChanges(
  context: Context,
  profileId: string,
  { changes, sentAt }: { changes: readonly unknown[]; sentAt?: string },
): Promise<PushResponse> {
  if (changes.length > LIMITS.syncChanges) {
    throw new ApiError(413, "too_large", `Send at most ${LIMITS.syncChanges} changes a call.`);
  }
  const clock = { now: Date.now(), sentAt: sentAt ? Date.parse(sentAt) : undefined };
  const parsed = changes.map((change) => parseChange(change, profileId));
  const needs = parsed.flatMap((change) => ("status" in change ? [] : needsOf(change)));

  const done = await changeAccount(context, profileId, needs, async (account) => {
    const push = { context, account, clock };
    const results: ChangeResult[] = [];
    for (const change of parsed) {
      if ("status" in change) results.push(change);
      else if (change.entity === "Profile") results.push(await applyToProfile(push, change));
      else results.push(await applyToList(push, change));
    }
    return { results, account };
  });
  return { results: done.results, head: done.account.head };
}

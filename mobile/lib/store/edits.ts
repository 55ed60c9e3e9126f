import { LIMITS } from "@habit-coach/core/limits";
import {
  type Preferences,
  preferencesSchema,
  RECORD_SCHEMAS,
  type RecordOf,
  type Reflection,
} from "@habit-coach/core/schemas/records";
import { copiedBy, discardedBy, writingIn } from "@habit-coach/core/sync/conflicts";
import {
  derivedId,
  hasNaturalKey,
  isMarker,
  keyOf,
  type ListedEntity,
  liveOnly,
  type Stored,
} from "@habit-coach/core/sync/keys";
import { stampAfter, stampOf, withStamp } from "@habit-coach/core/sync/stamps";
import { ZodRealError } from "zod";

import type { Transaction } from "./transaction";

type SetByStore = "id" | "profileId" | "updatedAt" | "loggedAt" | "completedAt" | "healthWritten";

/** A record as an action gives it: the store fills in the rest. */
export type Fields<E extends ListedEntity> = Omit<RecordOf<E>, SetByStore> &
  Partial<Pick<RecordOf<E>, SetByStore & keyof RecordOf<E>>>;

export interface Author {
  profileId: string;
  now(): number;
  randomId(): string;
}

function refuse(field: string, message: string): never {
  throw new ZodRealError([{ code: "custom", path: [field], message }]);
}

/** Stores a version, and queues it against the server's version that it descends from. */
export function putAndQueue(
  transaction: Transaction,
  entity: ListedEntity,
  key: string,
  record: Stored,
): void {
  const previous = transaction.get(entity, key);
  const mark = transaction.mark(entity, key);
  const [after, before] = [writingIn(entity, record), writingIn(entity, previous)];
  const discarded = [...(mark?.discarded ?? []), ...discardedBy(after, before)];
  const copied = [...(mark?.copied ?? []), ...copiedBy(after, before)];
  const unsentDelete = mark && isMarker(previous) ? { marker: previous, write: mark.write } : null;
  transaction.put(entity, key, record);
  transaction.setMark({
    entity,
    key,
    write: transaction.nextNumber(),
    base: mark ? mark.base : stampOf(entity, previous),
    discarded: discarded.length > 0 ? discarded : undefined,
    copied: copied.length > 0 ? copied : undefined,
    lostHead: mark?.lostHead,
    deletion: isMarker(record) ? undefined : (unsentDelete ?? mark?.deletion),
  });
}

/** An edit cannot undo what only ever happens once to a reflection. */
function carriedOver(edit: Reflection, previous: Reflection | undefined): Reflection {
  const first = previous ?? edit;
  return {
    ...edit,
    firstCompletedAt: first.firstCompletedAt ?? first.completedAt,
    healthWritten: Boolean(previous?.healthWritten || edit.healthWritten),
  };
}

function checkHabitRules(transaction: Transaction, record: RecordOf<ListedEntity>): void {
  if ("habitId" in record && isMarker(transaction.get("Habit", record.habitId))) {
    refuse("habitId", "That habit has been deleted.");
  }
  if (!("scheduleDays" in record)) return;
  const previous = transaction.get("Habit", record.id);
  if (isMarker(previous)) refuse("name", "That habit has been deleted.");
  if (!previous && transaction.live("Habit").length >= LIMITS.habits) {
    refuse("name", `You can keep ${LIMITS.habits} habits. Delete one to add another.`);
  }
}

export function save<E extends ListedEntity>(
  transaction: Transaction,
  { profileId, now, randomId }: Author,
  entity: E,
  fields: Fields<E>,
): RecordOf<E> {
  const key = keyOf(entity, fields) || randomId();
  const previous = transaction.get(entity, key);
  const id = hasNaturalKey(entity)
    ? (liveOnly(previous)?.id ?? derivedId(entity, profileId, key))
    : key;
  const stamp = stampAfter(stampOf(entity, previous), now());
  // An edit keeps the conflict copies, unless it lists those to keep.
  const conflictCopies =
    "conflictCopies" in fields && fields.conflictCopies
      ? fields.conflictCopies
      : writingIn(entity, previous)?.conflictCopies;
  let draft: object = withStamp(entity, { ...fields, id, profileId, conflictCopies }, stamp);
  if (entity === "Reflection") {
    draft = carriedOver(draft as Reflection, liveOnly(transaction.get("Reflection", key)));
  }
  const record = RECORD_SCHEMAS[entity].parse(draft) as RecordOf<E>;
  checkHabitRules(transaction, record);
  putAndQueue(transaction, entity, key, record);
  return record;
}

/** Not an edit: it takes no new stamp and no new write number, so it cannot cause a conflict. */
export function setHealthWritten(transaction: Transaction, date: string): void {
  const reflection = transaction.get("Reflection", date);
  if (!reflection || isMarker(reflection) || reflection.healthWritten) return;
  const base = stampOf("Reflection", reflection);
  transaction.put("Reflection", date, { ...reflection, healthWritten: true });
  transaction.setMark(
    transaction.mark("Reflection", date) ?? { entity: "Reflection", key: date, write: 0, base },
  );
}

export function setPreferences(
  transaction: Transaction,
  { profileId, now }: Author,
  changes: Partial<Preferences>,
): void {
  const stored = transaction.get("Profile", profileId);
  if (!stored || isMarker(stored)) throw new Error("The profile has not loaded yet.");
  const profile = { ...stored, fieldStamps: { ...stored.fieldStamps } };
  for (const [name, value] of Object.entries(preferencesSchema.partial().parse(changes))) {
    if (value === undefined) continue;
    const key = name as keyof Preferences;
    const previous = stored.fieldStamps?.[key] ? Date.parse(stored.fieldStamps[key]) : null;
    const mark = transaction.mark("Profile", key);
    Object.assign(profile, { [key]: value });
    profile.fieldStamps[key] = new Date(stampAfter(previous, now())).toISOString();
    const base = mark ? mark.base : previous;
    const write = transaction.nextNumber();
    transaction.setMark({ entity: "Profile", key, write, base, lostHead: mark?.lostHead });
  }
  transaction.put("Profile", profileId, profile);
}

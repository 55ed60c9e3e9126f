import { dayAt } from "@habit-coach/core/day";
import type { CoachRequest } from "@habit-coach/core/schemas/ai";
import type { Journal } from "@habit-coach/core/schemas/journal";
import type { Reflection } from "@habit-coach/core/schemas/records";
import { isMarker } from "@habit-coach/core/sync/keys";

import type { Moment } from "../../coach/engine";
import { localTimeIn } from "../../coach/time-zone";
import type { Context } from "../../context";
import { selectRows } from "../../db/records";
import { loadJournal } from "../sync/journal-cache";

export type Carried = Pick<CoachRequest, "now" | "region" | "reflections">;

/** The carried entries that are newer than what the server holds, a deletion included. */
async function unsynced(
  context: Context,
  journal: Journal,
  carried: Reflection[],
): Promise<Reflection[]> {
  const held = new Map(journal.reflections.map(({ date, completedAt }) => [date, completedAt]));
  const isNewer = ({ date, completedAt }: Reflection): boolean =>
    !held.has(date) || Date.parse(completedAt) > Date.parse(held.get(date)!);
  const keys = carried.filter(({ date }) => !held.has(date)).map(({ date }) => date);
  const rows =
    keys.length > 0 ? await selectRows(context.db, journal.profile.id, "Reflection", { keys }) : [];
  for (const { key, record } of rows) if (isMarker(record)) held.set(key, record.updatedAt);
  return carried.filter(isNewer);
}

/** The synced history with what the request carries, and the user's own clock. */
export async function journalFor(
  context: Context,
  profileId: string,
  { now, region, reflections = [] }: Carried,
): Promise<{ journal: Journal; moment: Moment }> {
  const synced = await loadJournal(context, profileId);
  const newer = await unsynced(context, synced, reflections);
  const journal =
    newer.length > 0 ? { ...synced, reflections: [...synced.reflections, ...newer] } : synced;
  if (now) return { journal, moment: { now, region } };

  // A profile's zone can lag behind travel, but an entry shows that its day has come.
  const byZone = localTimeIn(journal.profile.timezone, new Date());
  const latest = journal.reflections.reduce((day, { date }) => (date > day ? date : day), "");
  return { journal, moment: { now: latest > dayAt(byZone) ? `${latest}T21:00` : byZone, region } };
}

import { mondayOf, shiftDay } from "@habit-coach/core/day";
import type { BriefRequest, RecapRequest } from "@habit-coach/core/schemas/ai";
import type { Brief, Profile, WeeklyRecap } from "@habit-coach/core/schemas/records";
import { derivedId } from "@habit-coach/core/sync/keys";

import type { Narrative } from "../../coach/narrative";
import { ENTRIES_FOR_A_RECAP } from "../../coach/recap";
import { ApiError } from "../../errors";
import { spendAllowance } from "../rate-limits";
import { saveServerRecord } from "../sync/server-records";
import type { AiContext } from "./chat";
import { unlessDeleted, withModel } from "./failures";
import { type Carried, journalFor } from "./journal";

/** One a date: it is written again only when its reflection has changed. */
export async function briefFor(
  { context, coach }: AiContext,
  profile: Profile,
  request: BriefRequest,
  signal: AbortSignal,
): Promise<Brief> {
  const { date } = request;
  const { journal, moment } = await journalFor(context, profile.id, request);
  const source = journal.reflections.findLast((entry) => entry.date === shiftDay(date, -1));
  const held = journal.briefs.find((brief) => brief.date === date);
  if (held?.status === "ready" && held.reflectionCompletedAt === source?.completedAt) return held;

  await spendAllowance(context, "ai", profile.authUid);
  const brief = await withModel(context, coach.brief(journal, { ...moment, date }, signal));
  const id = derivedId("Brief", profile.id, date);
  return unlessDeleted(await saveServerRecord(context, profile.id, "Brief", { ...brief, id }));
}

export async function recapFor(
  { context, coach }: AiContext,
  profile: Profile,
  request: RecapRequest,
  signal: AbortSignal,
): Promise<WeeklyRecap> {
  const { weekStart } = request;
  if (mondayOf(weekStart) !== weekStart) {
    throw new ApiError(400, "invalid_request", "weekStart: A week starts on a Monday.");
  }
  const { journal, moment } = await journalFor(context, profile.id, request);
  const held = journal.weeklyRecaps.find((recap) => recap.weekStart === weekStart);
  if (held?.status === "ready") return held;

  await spendAllowance(context, "ai", profile.authUid);
  const recap = await withModel(context, coach.recap(journal, { ...moment, weekStart }, signal));
  if (!recap) {
    throw new ApiError(
      422,
      "not_enough_entries",
      `A recap needs ${ENTRIES_FOR_A_RECAP} reflections in its week.`,
    );
  }
  const id = derivedId("WeeklyRecap", profile.id, weekStart);
  return unlessDeleted(
    await saveServerRecord(context, profile.id, "WeeklyRecap", { ...recap, id }),
  );
}

export async function narrativeFor(
  { context, coach }: AiContext,
  profile: Profile,
  request: Carried,
  signal: AbortSignal,
): Promise<Narrative> {
  await spendAllowance(context, "ai", profile.authUid);
  const { journal, moment } = await journalFor(context, profile.id, request);
  return withModel(context, coach.patterns(journal, moment, signal));
}

import { type Coach, createCoach } from "../../coach/coach";
import { searchables } from "../../coach/history";
import { createScreen } from "../../coach/safety/screen";
import { connectModel } from "../../coach/write/model";
import type { Context } from "../../context";
import { findProfile } from "../../db/profiles";
import { hasAiAccess } from "../access";
import { openSearch } from "../search";
import { loadJournal } from "../sync/journal-cache";

/** Long enough for a restore or an import to finish its run of pushes. */
const INDEX_AFTER_MS = 1500;

/** The server's coach. It keeps its search warm, but only for accounts that may use it. */
export async function openCoach(context: Context): Promise<Coach> {
  const { settings, hooks, db, log } = context;
  const opening = openSearch(context);
  const waiting = new Map<string, NodeJS.Timeout>();

  async function index(profileId: string): Promise<void> {
    waiting.delete(profileId);
    const [{ search }, profile] = await Promise.all([opening, findProfile(db, profileId)]);
    if (!profile || !hasAiAccess(profile)) return search.forget(profileId);
    const { reflections } = await loadJournal(context, profileId);
    await search.warm(profileId, searchables(reflections));
  }

  hooks.recordsChanged.add(({ profileId, entities }) => {
    if (!entities.has("Reflection") && !entities.has("Profile")) return;
    clearTimeout(waiting.get(profileId));
    const start = (): void =>
      void index(profileId).catch((err) => log.warn({ err }, "indexing failed"));
    waiting.set(profileId, setTimeout(start, INDEX_AFTER_MS).unref());
  });
  hooks.closing.add(() => waiting.forEach(clearTimeout));

  const { search, models } = await opening;
  const { coachModel } = settings;
  const coach = createCoach({
    model: coachModel && connectModel({ ...coachModel, name: coachModel.model }),
    search,
    screen: createScreen(models),
    models,
  });
  // A failure here only means that the first reply does this work.
  coach.warm().catch(() => {});
  return coach;
}

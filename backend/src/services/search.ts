import { loadModels, type Models } from "../coach/search/models";
import { createSearch, type Search } from "../coach/search/search";
import type { Context } from "../context";
import { deleteVectors, selectVectors, upsertVectors } from "../db/vectors";

/**
 * The server's one embedding model, and the search on it. Call it at start-up, since it is what
 * deletes an entry's vectors with the entry; it need not be awaited there.
 */
export async function openSearch(
  { db, hooks, log, settings }: Context,
  load: typeof loadModels = loadModels,
): Promise<{ search: Search; models: Models | null }> {
  let search: Search | undefined;
  const loading = load({ ...settings.models, log: (line) => log.warn({}, line) });

  hooks.reflectionChanging.add(async ({ transaction, profileId, before, after }) => {
    if (before) await deleteVectors(transaction, profileId, before.id);
    if (!after) search?.forget(profileId);
  });
  hooks.accountDeleted.add(({ id }) => search?.forget(id));
  // Not awaited: shutting down must not wait for a download.
  hooks.closing.add(() => void loading.then((models) => models?.close()));

  const models = await loading;
  search = createSearch(models, {
    load: (profileId) => selectVectors(db, profileId),
    save: (profileId, rows) => upsertVectors(db, profileId, rows),
  });
  return { search, models };
}

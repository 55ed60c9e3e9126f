import type { Profile } from "@habit-coach/core/schemas/records";

import type { Context } from "../context";
import { eraseDeletedRows } from "../db/erase";
import { retireProfileId } from "../db/profile-ids";

/** Every table of an account's data cascades from its profile, so one statement removes it all. */
export async function deleteAccount(
  { db, hooks, settings }: Context,
  profile: Profile,
): Promise<void> {
  await hooks.accountDeleting.run(profile);
  await db.transaction().execute(async (transaction) => {
    await transaction.deleteFrom("profiles").where("id", "=", profile.id).execute();
    await retireProfileId(transaction, profile.id);
  });
  await hooks.accountDeleted.run(profile);
  await eraseDeletedRows(db, settings.dataDir);
}

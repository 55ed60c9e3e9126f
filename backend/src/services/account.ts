import type { Profile } from "@habit-coach/core/schemas/records";

import type { Context } from "../context";
import { eraseDeletedRows } from "../db/erase";

/** Every table of an account's data cascades from its profile, so one statement removes it all. */
export async function deleteAccount({ db, hooks }: Context, profile: Profile): Promise<void> {
  await hooks.accountDeleting.run(profile);
  await db.deleteFrom("profiles").where("id", "=", profile.id).execute();
  await hooks.accountDeleted.run(profile);
  await eraseDeletedRows(db);
}

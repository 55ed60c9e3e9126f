import { createHash, createHmac } from "node:crypto";

import type { Database } from "./database";

const hashOf = (id: string): string => createHash("sha256").update(id).digest("hex");

// The App Store takes a profile's id as a UUID.
const asUuid = (hex: string): string =>
  hex.replace(/^(.{8})(.{4}).(.{3}).(.{3})(.{12}).*/, "$1-$2-4$3-8$4-$5");

/**
 * Derived, so that an account which a restored backup lacks gets its id again, and with it the data
 * that its devices hold. The id of a deleted account is never used again.
 */
export async function profileIdFor(db: Database, authUid: string): Promise<string> {
  const { secret } = await db.selectFrom("id_secret").select("secret").executeTakeFirstOrThrow();
  for (let life = 0; ; life++) {
    const id = asUuid(createHmac("sha256", secret).update(`${life} ${authUid}`).digest("hex"));
    const retired = db.selectFrom("retired_ids").select("hash").where("hash", "=", hashOf(id));
    if (!(await retired.executeTakeFirst())) return id;
  }
}

export async function retireProfileId(db: Database, id: string): Promise<void> {
  await db
    .insertInto("retired_ids")
    .values({ hash: hashOf(id) })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

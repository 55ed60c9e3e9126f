import type { Database } from "./database";

/** A subscription as its store last reported it. */
export interface PurchaseRow {
  store: "apple" | "google";
  purchase_id: string;
  profile_id: string;
  /** Null when it gives no access: expired, refunded, on hold or replaced. */
  paid_through: string | null;
  trial_ends_at: string | null;
  auto_renews: number;
  /** When the store was asked. */
  checked_at: string;
}

export type PurchaseKey = Pick<PurchaseRow, "store" | "purchase_id">;

export async function ownerOfPurchase(db: Database, key: PurchaseKey): Promise<string | undefined> {
  const row = await db
    .selectFrom("purchases")
    .select("profile_id")
    .where((eb) => eb.and({ store: key.store, purchase_id: key.purchase_id }))
    .executeTakeFirst();
  return row?.profile_id;
}

/** A later answer from the store stands, and so does the owner unless `moves` is set. */
export async function savePurchase(db: Database, row: PurchaseRow, moves: boolean): Promise<void> {
  const { profile_id, ...standing } = row;
  await db
    .insertInto("purchases")
    .values(row)
    .onConflict((conflict) =>
      conflict
        .columns(["store", "purchase_id"])
        .doUpdateSet(moves ? { ...standing, profile_id } : standing)
        .where("purchases.checked_at", "<=", row.checked_at),
    )
    .execute();
}

export async function endPurchase(db: Database, key: PurchaseKey): Promise<void> {
  await db
    .updateTable("purchases")
    .set({ paid_through: null })
    .where((eb) => eb.and({ store: key.store, purchase_id: key.purchase_id }))
    .execute();
}

export function longestPurchase(db: Database, profileId: string): Promise<PurchaseRow | undefined> {
  return db
    .selectFrom("purchases")
    .selectAll()
    .where("profile_id", "=", profileId)
    .where("paid_through", "is not", null)
    .orderBy("paid_through", "desc")
    .executeTakeFirst();
}

/** An App Store purchase's id starts with its environment. */
const SANDBOX = "Sandbox:";

export const isSandbox = ({ store, purchase_id }: PurchaseKey): boolean =>
  store === "apple" && purchase_id.startsWith(SANDBOX);

/** How many sandbox purchases give access, apart from this one. */
export async function otherSandboxPurchases(db: Database, key: PurchaseKey): Promise<number> {
  const { count } = await db
    .selectFrom("purchases")
    .select((eb) => eb.fn.countAll().as("count"))
    .where("store", "=", "apple")
    .where("purchase_id", "like", `${SANDBOX}%`)
    .where("purchase_id", "!=", key.purchase_id)
    .where("paid_through", "is not", null)
    .executeTakeFirstOrThrow();
  return Number(count);
}

/** Those that give access and have run out by `now`, or were last checked before `stale`. */
export function purchasesToRecheck(
  db: Database,
  now: string,
  stale: string,
): Promise<PurchaseRow[]> {
  return db
    .selectFrom("purchases")
    .selectAll()
    .where("paid_through", "is not", null)
    .where((eb) => eb.or([eb("paid_through", "<=", now), eb("checked_at", "<", stale)]))
    .orderBy("paid_through")
    .execute();
}

import type { Profile } from "@habit-coach/core/schemas/records";

import type { Database } from "../../db/database";
import { findProfile, lockAccount, writeProfile } from "../../db/profiles";
import {
  endPurchase,
  longestPurchase,
  ownerOfPurchase,
  type PurchaseKey,
  savePurchase,
} from "../../db/purchases";
import type { Standing } from "./store";

/** Sets the profile's tier and dates from whichever of its purchases runs longest. */
export function applyPurchases(db: Database, profileId: string): Promise<Profile> {
  return db.transaction().execute(async (transaction) => {
    const { profile, lastSeq } = await lockAccount(transaction, profileId, 1);
    const purchase = await longestPurchase(transaction, profileId);
    const entitled: Profile = {
      ...profile,
      tier: purchase ? "subscriber" : "free",
      paidThrough: purchase?.paid_through ?? null,
      trialEndsAt: purchase?.trial_ends_at ?? null,
      autoRenews: purchase?.auto_renews === 1,
    };
    await writeProfile(transaction, entitled, lastSeq);
    return entitled;
  });
}

export interface Report {
  key: PurchaseKey;
  standing: Standing;
  askedAt: Date;
  /** The account that presented the receipt, if one did. */
  claimant?: string;
}

/**
 * Stores what a store said, and returns the one account that the purchase belongs to: the one it
 * was bought for or, once that has been deleted, the first to restore it.
 */
export async function recordPurchase(
  db: Database,
  { key, standing, askedAt, claimant }: Report,
): Promise<string | undefined> {
  const { boughtFor, replaces, inTrial, autoRenews } = standing;
  const paidThrough = standing.paidThrough?.toISOString() ?? null;
  const replaced = replaces ? { ...key, purchase_id: replaces } : undefined;

  const buyer = boughtFor ? (await findProfile(db, boughtFor))?.id : undefined;
  const previousOwner = await ownerOfPurchase(db, key);
  const replacedOwner = replaced && (await ownerOfPurchase(db, replaced));
  const proposed = buyer ?? previousOwner ?? replacedOwner ?? (paidThrough ? claimant : undefined);
  if (!proposed) return undefined;

  const row = {
    ...key,
    profile_id: proposed,
    paid_through: paidThrough,
    trial_ends_at: inTrial ? paidThrough : null,
    auto_renews: Number(autoRenews),
    checked_at: askedAt.toISOString(),
  };
  await savePurchase(db, row, buyer !== undefined);
  if (replaced && paidThrough) await endPurchase(db, replaced);

  // Read again, since another account may have restored it at the same moment.
  const owner = await ownerOfPurchase(db, key);
  for (const profileId of new Set([previousOwner, replacedOwner, owner])) {
    if (profileId) await applyPurchases(db, profileId);
  }
  return owner;
}

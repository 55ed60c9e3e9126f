import type { Receipt } from "@habit-coach/core/schemas/billing";
import type { Profile } from "@habit-coach/core/schemas/records";
import { subDays } from "date-fns/subDays";

import type { Context } from "../../context";
import { accountDeleted, findProfile } from "../../db/profiles";
import {
  endPurchase,
  isSandbox,
  otherSandboxPurchases,
  type PurchaseKey,
  type PurchaseRow,
  purchasesToRecheck,
} from "../../db/purchases";
import { ApiError } from "../../errors";
import { spendAllowance } from "../rate-limits";
import { applyPurchases, recordPurchase, type Report } from "./entitlement";
import { setLocalPlan } from "./local";
import { invalidReceipt, type StoreName, type StoreNotice } from "./store";
import { createStores } from "./stores";

export interface Billing {
  verify(profile: Profile, receipt: Receipt): Promise<Profile>;
  /** Safe to repeat and in any order, since the store is asked afresh each time. */
  handleNotice(store: StoreName, notice: StoreNotice): Promise<void>;
  /** Catches the renewals, lapses and refunds whose notifications never came. */
  recheck(now: Date): Promise<void>;
}

export function createBilling(context: Context): Billing {
  const { db, log, settings } = context;
  const stores = createStores(settings.stores);

  async function ask(key: PurchaseKey): Promise<Report | null> {
    const store = await stores(key.store);
    const askedAt = new Date();
    try {
      const standing = await store.lookUp(key.purchase_id);
      return standing && { key, standing, askedAt };
    } catch (error) {
      // The error itself holds the request, and with it this server's credentials.
      const { status, httpStatusCode = status } = error as Record<string, unknown>;
      log.error({ store: key.store, status: httpStatusCode }, "a store could not be asked");
      throw new ApiError(503, "store_unavailable", "The store did not answer. Try again shortly.");
    }
  }

  /** App Review and TestFlight buy for nothing, so only so many such purchases count at once. */
  async function hasNoPlace({ key, standing }: Report): Promise<boolean> {
    if (!isSandbox(key) || !standing.paidThrough) return false;
    return (await otherSandboxPurchases(db, key)) >= settings.stores.sandboxSubscribers;
  }

  async function follow(report: Report): Promise<void> {
    const unpaid = { ...report, standing: { ...report.standing, paidThrough: null } };
    await recordPurchase(db, (await hasNoPlace(report)) ? unpaid : report);
  }

  async function recheckOne(row: PurchaseRow, now: Date): Promise<void> {
    const report = await ask({ store: row.store, purchase_id: row.purchase_id });
    if (report) return follow(report);
    // A mistyped setting also makes a purchase unknown, and must not take away paid time.
    if (row.paid_through! > now.toISOString()) return;
    await endPurchase(db, row);
    await applyPurchases(db, row.profile_id);
  }

  return {
    async verify({ id: profileId, authUid }, receipt) {
      if (receipt.store === "local") return setLocalPlan(context, profileId, receipt.planId);
      // The stores give each app a quota, which one account must not use up.
      await spendAllowance(context, "receipt", authUid);
      const store = await stores(receipt.store);
      const purchaseId = await store.purchaseOfReceipt(receipt.purchaseToken);
      const report = await ask({ store: receipt.store, purchase_id: purchaseId });
      if (!report) throw invalidReceipt();
      if (await hasNoPlace(report)) {
        const message = "This is a test purchase, and the server has no place left for one.";
        throw new ApiError(422, "sandbox_full", message);
      }
      const owner = await recordPurchase(db, { ...report, claimant: profileId });
      if (!report.standing.paidThrough) {
        const message = "This subscription is not active: it has ended, or is waiting for payment.";
        throw new ApiError(422, "subscription_inactive", message);
      }
      if (owner !== profileId) {
        const message = "This subscription belongs to another account. Sign in to that one.";
        throw new ApiError(409, "receipt_in_use", message);
      }
      return (await findProfile(db, profileId)) ?? Promise.reject(accountDeleted());
    },

    async handleNotice(name, notice) {
      const purchaseId = await (await stores(name)).purchaseOfNotice(notice);
      const report = purchaseId && (await ask({ store: name, purchase_id: purchaseId }));
      if (report) await follow(report);
    },

    async recheck(now) {
      const stale = subDays(now, 1).toISOString();
      for (const row of await purchasesToRecheck(db, now.toISOString(), stale)) {
        await recheckOne(row, now).catch((err: unknown) =>
          log.warn({ err, profileId: row.profile_id }, "a purchase could not be rechecked"),
        );
      }
    },
  };
}

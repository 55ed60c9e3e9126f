import { ApiError } from "../../errors";

export type StoreName = "apple" | "google";

/** A subscription as its store sees it now. */
export interface Standing {
  /** Null when it gives no access. */
  paidThrough: Date | null;
  inTrial: boolean;
  autoRenews: boolean;
  /** The profile id that the app attached when it was bought. */
  boughtFor: string | null;
  /** The purchase that it took the place of, on a change of plan. */
  replaces: string | null;
}

export interface StoreNotice {
  body: unknown;
  authorization: string | undefined;
}

/** Receipts and notifications only name a purchase. What it is worth is always asked of the store. */
export interface Store {
  /** Throws `invalidReceipt` if the receipt is not the store's. */
  purchaseOfReceipt(token: string): Promise<string>;
  /** Throws a 401 if the store did not send it. Null when it concerns no subscription. */
  purchaseOfNotice(notice: StoreNotice): Promise<string | null>;
  /** Null when the store knows no such subscription of ours. */
  lookUp(purchaseId: string): Promise<Standing | null>;
}

export const invalidReceipt = (): ApiError =>
  new ApiError(400, "invalid_receipt", "The store does not recognise this purchase.");

export const forgedNotice = (): ApiError =>
  new ApiError(401, "unauthorized", "This notification is not from the store.");

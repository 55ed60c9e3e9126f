import { isOurProduct, PRODUCT_IDS } from "@habit-coach/core/schemas/billing";
import {
  deepLinkToSubscriptionsIOS,
  ErrorCode,
  finishTransaction,
  getAvailablePurchases,
  initConnection,
  type Purchase,
  purchaseErrorListener,
  purchaseUpdatedListener,
  requestPurchase,
  restorePurchases,
} from "expo-iap";
import { Linking, Platform } from "react-native";

import { ApiError } from "@/lib/api/client";
import { getProfile } from "@/lib/store/records";

import { fetchOffers, type Offer } from "./offers";
import type { Billing, BillingOutcome } from "./types";
import { verifyReceipt } from "./verify";

const PLAY_SUBSCRIPTIONS = "https://play.google.com/store/account/subscriptions";

/** Finishes only what the server has judged: until then iOS replays it, and Google refunds it. */
async function verifyThenFinish(purchase: Purchase): Promise<BillingOutcome> {
  const { purchaseState, purchaseToken } = purchase;
  if (purchaseState === "pending" || !purchaseToken) return "pending";
  const store = Platform.OS === "ios" ? "apple" : "google";
  try {
    await verifyReceipt({ store, purchaseToken });
  } catch (error) {
    if (!(error instanceof ApiError && error.code === "subscription_inactive")) throw error;
    if (store === "apple") await finishTransaction({ purchase });
    return "none";
  }
  const acknowledged = "isAcknowledgedAndroid" in purchase && purchase.isAcknowledgedAndroid;
  if (!acknowledged) await finishTransaction({ purchase });
  return "subscribed";
}

// A new purchase reaches both the paywall and the watcher.
const settling = new Map<string, Promise<BillingOutcome>>();

function settle(purchase: Purchase): Promise<BillingOutcome> {
  const key = `${purchase.id} ${purchase.purchaseState}`;
  const outcome =
    settling.get(key) ?? verifyThenFinish(purchase).finally(() => settling.delete(key));
  settling.set(key, outcome);
  return outcome;
}

async function settleOwned(): Promise<BillingOutcome> {
  await initConnection();
  const owned = (await getAvailablePurchases()).filter(({ productId }) => isOurProduct(productId));
  const outcomes = await Promise.all(owned.map(settle));
  return (["subscribed", "pending"] as const).find((best) => outcomes.includes(best)) ?? "none";
}

function buy({ id, offerToken }: Offer): Promise<Purchase> {
  const sku = PRODUCT_IDS[id];
  const account = getProfile().id;
  const request = {
    apple: { sku, appAccountToken: account },
    google: {
      skus: [sku],
      obfuscatedAccountId: account,
      subscriptionOffers: offerToken ? [{ sku, offerToken }] : [],
    },
  };
  const listeners: { remove(): void }[] = [];
  return new Promise<Purchase>((resolve, reject) => {
    function take(purchase: Purchase): void {
      if (purchase.productId === sku) resolve(purchase);
    }
    listeners.push(purchaseUpdatedListener(take), purchaseErrorListener(reject));
    // On iOS the listener skips a transaction that it has seen before, so the result counts too.
    requestPurchase({ type: "subs", request }).then((result) => {
      const [returned] = [result ?? []].flat();
      if (returned) resolve(returned);
    }, reject);
  }).finally(() => listeners.forEach((listener) => listener.remove()));
}

function outcomeOfError(error: { code?: unknown }): BillingOutcome | Promise<BillingOutcome> {
  switch (error.code) {
    case ErrorCode.UserCancelled:
      return "cancelled";
    case ErrorCode.DeferredPayment:
    case ErrorCode.Pending:
      return "pending";
    case ErrorCode.AlreadyOwned:
      return settleOwned();
    default:
      throw error;
  }
}

async function getPlans(): Promise<Offer[]> {
  await initConnection();
  const offers = await fetchOffers();
  if (offers.length === 0) throw new Error("The store sells none of the plans.");
  return offers;
}

/** The App Store and Google Play. */
export const storeBilling: Billing = {
  pretend: false,
  getPlans,

  async purchase(planId) {
    const offer = (await getPlans()).find(({ id }) => id === planId);
    if (!offer) throw new Error(`The store does not sell the ${planId} plan.`);
    return buy(offer).then(settle, outcomeOfError);
  },

  async restore() {
    await initConnection();
    return restorePurchases().then(settleOwned, outcomeOfError);
  },

  entitlement: async () => void (await settleOwned()),

  async manage() {
    if (Platform.OS === "ios") await deepLinkToSubscriptionsIOS();
    else await Linking.openURL(PLAY_SUBSCRIPTIONS);
  },

  watch(onFailure) {
    const updates = purchaseUpdatedListener((purchase) => {
      if (isOurProduct(purchase.productId)) settle(purchase).catch(onFailure);
    });
    return () => updates.remove();
  },
};

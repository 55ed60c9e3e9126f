import { androidpublisher, type androidpublisher_v3, auth } from "@googleapis/androidpublisher";
import { isOurProduct } from "@habit-coach/core/schemas/billing";
import * as z from "zod";

import { ApiError } from "../../errors";
import type { PlaySettings } from "../../store-settings";
import { createTokenVerifier, GOOGLE } from "../identity/id-token";
import { forgedNotice, invalidReceipt, type Standing, type Store } from "./store";

const PURCHASE_TOKEN = /^\w[\w.-]{0,1999}$/;
const UNKNOWN_TOKEN_STATUSES = [400, 404, 410];
const ENTITLED = ["SUBSCRIPTION_STATE_ACTIVE", "SUBSCRIPTION_STATE_IN_GRACE_PERIOD"];

const pushSchema = z.object({ message: z.object({ data: z.string() }) });
const named = z.object({ purchaseToken: z.string().regex(PURCHASE_TOKEN) }).optional();
const noticeSchema = z.object({
  subscriptionNotification: named,
  voidedPurchaseNotification: named,
});

function standingOf(purchase: androidpublisher_v3.Schema$SubscriptionPurchaseV2): Standing | null {
  const [item] = (purchase.lineItems ?? [])
    .filter(({ productId }) => isOurProduct(productId))
    .sort((a, b) => (b.expiryTime ?? "").localeCompare(a.expiryTime ?? ""));
  if (!item) return null;
  const state = purchase.subscriptionState ?? "";
  const expiry = item.expiryTime ? new Date(item.expiryTime) : null;
  const runningOut = state === "SUBSCRIPTION_STATE_CANCELED" && !!expiry && expiry > new Date();
  return {
    paidThrough: ENTITLED.includes(state) || runningOut ? expiry : null,
    inTrial: !!item.offerPhase?.freeTrial,
    autoRenews: item.autoRenewingPlan?.autoRenewEnabled === true,
    boughtFor: purchase.externalAccountIdentifiers?.obfuscatedExternalAccountId ?? null,
    replaces: purchase.linkedPurchaseToken ?? null,
  };
}

function purchaseNamedIn(body: unknown): string | null {
  try {
    const data = Buffer.from(pushSchema.parse(body).message.data, "base64").toString();
    const notice = noticeSchema.parse(JSON.parse(data));
    const subject = notice.subscriptionNotification ?? notice.voidedPurchaseNotification;
    return subject?.purchaseToken ?? null;
  } catch {
    throw new ApiError(400, "invalid_request", "message.data: Not a Play notification.");
  }
}

/** A purchase's id here is its purchase token. */
export function createPlayStore(play: PlaySettings, fetcher: typeof fetch): Store {
  const { purchases } = androidpublisher({
    version: "v3",
    retry: false,
    auth: new auth.JWT({
      ...play.PLAY_KEY_FILE,
      scopes: ["https://www.googleapis.com/auth/androidpublisher"],
      transporterOptions: { fetchImplementation: fetcher },
    }),
  });
  const verifyPush = createTokenVerifier(GOOGLE, [play.PLAY_PUSH_AUDIENCE], fetcher);

  return {
    async purchaseOfReceipt(token) {
      if (!PURCHASE_TOKEN.test(token)) throw invalidReceipt();
      return token;
    },

    async purchaseOfNotice({ body, authorization }) {
      const sender = await verifyPush(authorization?.replace(/^Bearer +/i, "") ?? "").catch(
        (error: ApiError) => Promise.reject(error.status === 401 ? forgedNotice() : error),
      );
      // Any Google customer can get a token for our audience, so the sender is what counts.
      if (sender.email !== play.PLAY_PUSH_ACCOUNT || !sender.email_verified) throw forgedNotice();
      return purchaseNamedIn(body);
    },

    async lookUp(token) {
      const { status, data } = await purchases.subscriptionsv2.get(
        { packageName: play.PLAY_PACKAGE_NAME, token },
        { validateStatus: (code) => code === 200 || UNKNOWN_TOKEN_STATUSES.includes(code) },
      );
      return status === 200 ? standingOf(data) : null;
    },
  };
}

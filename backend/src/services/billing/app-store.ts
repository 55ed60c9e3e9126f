import {
  APIException,
  AppStoreServerAPIClient,
  AutoRenewStatus,
  Environment,
  OfferDiscountType,
  SignedDataVerifier,
  Status,
} from "@apple/app-store-server-library";
import { isOurProduct } from "@habit-coach/core/schemas/billing";
import * as z from "zod";

import type { AppleSettings } from "../../store-settings";
import { forgedNotice, invalidReceipt, type Standing, type Store } from "./store";

const noticeSchema = z.object({ signedPayload: z.string() });

// App Review buys in the sandbox with the production app, so one server answers for both.
const ENVIRONMENTS = [Environment.PRODUCTION, Environment.SANDBOX];

// A receipt only names a purchase, which is then read from Apple itself.
const ONLINE_CERTIFICATE_CHECKS = false;

function connect(
  apple: AppleSettings,
  environment: Environment,
  fetcher: typeof fetch,
): { verifier: SignedDataVerifier; client: AppStoreServerAPIClient } {
  // The library's own requests never time out.
  class Client extends AppStoreServerAPIClient {
    protected override makeFetchRequest(
      ...[path, query, method, , headers]: Parameters<AppStoreServerAPIClient["makeFetchRequest"]>
    ): ReturnType<AppStoreServerAPIClient["makeFetchRequest"]> {
      return fetcher(`${this["urlBase"]}${path}?${query}`, { method, headers }) as never;
    }
  }
  return {
    client: new Client(
      apple.APPLE_PURCHASE_KEY_FILE,
      apple.APPLE_PURCHASE_KEY_ID,
      apple.APPLE_PURCHASE_ISSUER_ID,
      apple.APPLE_BUNDLE_ID,
      environment,
    ),
    verifier: new SignedDataVerifier(
      [apple.APPLE_ROOT_CERTIFICATE_FILE],
      ONLINE_CERTIFICATE_CHECKS,
      environment,
      apple.APPLE_BUNDLE_ID,
      apple.APPLE_APP_ID,
    ),
  };
}

/** A purchase's id here is its environment and original transaction id: `Production:2000001`. */
export function createAppStore(apple: AppleSettings, fetcher: typeof fetch): Store {
  const connections = new Map<string, ReturnType<typeof connect>>(
    ENVIRONMENTS.map((environment) => [environment, connect(apple, environment, fetcher)]),
  );
  const verifiers = [...connections.values()].map(({ verifier }) => verifier);

  async function purchaseOfReceipt(token: string): Promise<string> {
    const transaction = await Promise.any(
      verifiers.map((verifier) => verifier.verifyAndDecodeTransaction(token)),
    ).catch(() => null);
    if (!transaction) throw invalidReceipt();
    return `${transaction.environment}:${transaction.originalTransactionId}`;
  }

  async function lookUp(purchaseId: string): Promise<Standing | null> {
    const [environment = "", id = ""] = purchaseId.split(":");
    const { client, verifier } = connections.get(environment)!;
    const statuses = await client.getAllSubscriptionStatuses(id).catch((error: unknown) => {
      if (error instanceof APIException && [400, 404].includes(error.httpStatusCode)) return null;
      throw error;
    });
    const latest = statuses?.data
      ?.flatMap((group) => group.lastTransactions ?? [])
      .find((item) => item.originalTransactionId === id);
    if (!latest) return null;

    const transaction = await verifier.verifyAndDecodeTransaction(latest.signedTransactionInfo!);
    if (!isOurProduct(transaction.productId)) return null;
    const renewal = await verifier.verifyAndDecodeRenewalInfo(latest.signedRenewalInfo!);
    const inGrace = latest.status === Status.BILLING_GRACE_PERIOD;
    const active = latest.status === Status.ACTIVE;
    const until = inGrace ? renewal.gracePeriodExpiresDate : active && transaction.expiresDate;
    return {
      paidThrough: until ? new Date(until) : null,
      inTrial: active && transaction.offerDiscountType === OfferDiscountType.FREE_TRIAL,
      autoRenews: renewal.autoRenewStatus === AutoRenewStatus.ON,
      boughtFor: transaction.appAccountToken?.toLowerCase() ?? null,
      replaces: null,
    };
  }

  return {
    purchaseOfReceipt,
    lookUp,
    async purchaseOfNotice({ body }) {
      const signed = noticeSchema.safeParse(body).data?.signedPayload ?? "";
      const notice = await Promise.any(
        verifiers.map((verifier) => verifier.verifyAndDecodeNotification(signed)),
      ).catch(() => null);
      if (!notice) throw forgedNotice();
      const transaction = notice.data?.signedTransactionInfo;
      return transaction ? purchaseOfReceipt(transaction) : null;
    },
  };
}

// Stand-ins for the App Store Server API and the Play Developer API, built from their libraries' types.
import { randomUUID } from "node:crypto";

import type { FastifyInstance } from "fastify";
import { jwtVerify } from "jose";

import { APP_ID, BUNDLE_ID, PUSH_ACCOUNT, PUSH_AUDIENCE, type StoreKeys } from "./keys";

/** A subscription at a store. Tests change its fields to renew, cancel or refund it. */
export interface Sale {
  id: string;
  state: "active" | "grace" | "on-hold" | "expired" | "refunded";
  expires: Date;
  renews: boolean;
  productId: string;
  boughtFor?: string;
  trial?: boolean;
  replaces?: string;
  sandbox?: boolean;
}

export interface Shop {
  receipt(sale: Sale): Promise<string>;
  notice(sale: Sale): Promise<[body: object, headers?: Record<string, string>]>;
}

const APPLE_STATUS = { active: 1, expired: 2, "on-hold": 3, grace: 4, refunded: 5 };
const PLAY_STATE = {
  active: "ACTIVE",
  grace: "IN_GRACE_PERIOD",
  "on-hold": "ON_HOLD",
  expired: "EXPIRED",
  refunded: "EXPIRED",
};

const environmentOf = (sale: Sale) => (sale.sandbox ? "Sandbox" : "Production");

export const appleTransaction = (sale: Sale) => ({
  originalTransactionId: sale.id,
  bundleId: BUNDLE_ID,
  environment: environmentOf(sale),
  productId: sale.productId,
  expiresDate: sale.state === "grace" ? Date.now() - 1000 : sale.expires.getTime(),
  appAccountToken: sale.boughtFor,
  offerDiscountType: sale.trial ? "FREE_TRIAL" : undefined,
});

export const appleNotice = (sale: Sale, signedTransactionInfo: string) => ({
  notificationType: "DID_RENEW",
  notificationUUID: randomUUID(),
  data: {
    bundleId: BUNDLE_ID,
    appAppleId: APP_ID,
    environment: environmentOf(sale),
    signedTransactionInfo,
  },
});

export function mockAppStore(
  app: FastifyInstance,
  keys: StoreKeys,
  sales: Map<string, Sale>,
): Shop {
  const { sign } = keys.chain;
  const receipt = (sale: Sale) => sign(appleTransaction(sale));

  app.get<{ Params: { host: string; id: string } }>(
    "/:host/inApps/v1/subscriptions/:id",
    async ({ params, headers }, reply) => {
      await jwtVerify(headers.authorization!.slice(7), keys.publicKeys.applePurchase, {
        issuer: "ISSUER",
      });
      const sale = sales.get(params.id);
      if (!sale || params.host.includes("sandbox") !== !!sale.sandbox) {
        return reply.status(404).send({ errorCode: 4040010 });
      }
      const latest = {
        originalTransactionId: sale.id,
        status: APPLE_STATUS[sale.state],
        signedTransactionInfo: await receipt(sale),
        signedRenewalInfo: await sign({
          environment: environmentOf(sale),
          autoRenewStatus: Number(sale.renews),
          gracePeriodExpiresDate: sale.state === "grace" ? sale.expires.getTime() : undefined,
        }),
      };
      return { data: [{ lastTransactions: [latest] }] };
    },
  );

  return {
    receipt,
    notice: async (sale) => [{ signedPayload: await sign(appleNotice(sale, await receipt(sale))) }],
  };
}

export const PUSH_CLAIMS = {
  sub: "1",
  aud: PUSH_AUDIENCE,
  email: PUSH_ACCOUNT,
  email_verified: true,
};

export function mockPlayStore(
  app: FastifyInstance,
  keys: StoreKeys,
  sales: Map<string, Sale>,
  googleToken: (claims: object) => Promise<string>,
): Shop {
  const accessToken = randomUUID();
  app.post<{ Body: { assertion: string } }>("/oauth2.googleapis.com/token", async ({ body }) => {
    await jwtVerify(body.assertion, keys.publicKeys.play);
    return { access_token: accessToken, token_type: "Bearer", expires_in: 3600 };
  });

  const application = `/androidpublisher.googleapis.com/androidpublisher/v3/applications/${BUNDLE_ID}`;
  app.get<{ Params: { token: string } }>(
    `${application}/purchases/subscriptionsv2/tokens/:token`,
    async ({ params, headers }, reply) => {
      if (headers.authorization !== `Bearer ${accessToken}`) return reply.status(401).send({});
      const sale = sales.get(params.token);
      if (!sale) return reply.status(400).send({ error: { code: 400, message: "Invalid Value" } });
      const state = sale.state === "active" && !sale.renews ? "CANCELED" : PLAY_STATE[sale.state];
      const item = {
        productId: sale.productId,
        expiryTime: sale.expires.toISOString(),
        autoRenewingPlan: sale.renews ? { autoRenewEnabled: true } : {},
        offerPhase: sale.trial ? { freeTrial: {} } : { basePrice: {} },
      };
      return {
        subscriptionState: `SUBSCRIPTION_STATE_${state}`,
        lineItems: [item],
        linkedPurchaseToken: sale.replaces,
        externalAccountIdentifiers: { obfuscatedExternalAccountId: sale.boughtFor },
      };
    },
  );

  return {
    receipt: async (sale) => sale.id,
    async notice({ id, state }) {
      const kind = state === "refunded" ? "voidedPurchaseNotification" : "subscriptionNotification";
      const data = btoa(JSON.stringify({ packageName: BUNDLE_ID, [kind]: { purchaseToken: id } }));
      return [{ message: { data } }, { authorization: `Bearer ${await googleToken(PUSH_CLAIMS)}` }];
    },
  };
}

import { receiptSchema } from "@habit-coach/core/schemas/billing";
import { profileSchema } from "@habit-coach/core/schemas/records";
import * as z from "zod";

import type { Context } from "../context";
import type { Api } from "../http/api";
import { createBilling } from "../services/billing/billing";
import { keepRechecking } from "../services/billing/rechecks";

const LARGEST_BODY_BYTES = 100_000;

export function billingRoutes(api: Api, context: Context): void {
  const billing = createBilling(context);
  keepRechecking(context, billing);

  api.post(
    "/billing/verify",
    {
      bodyLimit: LARGEST_BODY_BYTES,
      schema: {
        summary: "Check a purchase with its store and set the subscription",
        body: receiptSchema,
        response: { 200: z.object({ profile: profileSchema }) },
      },
    },
    async ({ account, body }) => ({ profile: await billing.verify(account.profile, body) }),
  );

  api.post(
    "/billing/notifications/:store",
    {
      config: { public: true },
      bodyLimit: LARGEST_BODY_BYTES,
      schema: {
        summary: "Take a store's signed word that a subscription has changed",
        params: z.object({ store: z.enum(["apple", "google"]) }),
        response: { 204: z.undefined() },
      },
    },
    async ({ params, body, headers }, reply) => {
      await billing.handleNotice(params.store, { body, authorization: headers.authorization });
      return reply.status(204).send();
    },
  );
}

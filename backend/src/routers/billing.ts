import { profileSchema } from "@habit-coach/core/schemas/records";
import * as z from "zod";

import type { Context } from "../context";
import { ApiError } from "../errors";
import type { Api } from "../http/api";
import { LOCAL_PLANS, setLocalPlan } from "../services/local-billing";

export function billingRoutes(api: Api, context: Context): void {
  api.post(
    "/billing/verify",
    {
      schema: {
        summary: "Check a purchase and set the subscription",
        body: z.object({ store: z.literal("local"), planId: z.enum(LOCAL_PLANS) }),
        response: { 200: z.object({ profile: profileSchema }) },
      },
    },
    async ({ account, body }) => {
      if (!context.settings.localMode) {
        throw new ApiError(
          400,
          "invalid_request",
          "store: Pretend purchases are for local mode only.",
        );
      }
      return { profile: await setLocalPlan(context, account.profileId, body.planId) };
    },
  );
}

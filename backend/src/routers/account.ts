import * as z from "zod";

import type { Context } from "../context";
import type { Api } from "../http/api";
import { deleteAccount } from "../services/account";

export function accountRoutes(api: Api, context: Context): void {
  api.delete(
    "/account",
    {
      schema: { summary: "Delete the account and all its data", response: { 204: z.undefined() } },
    },
    async ({ account }, reply) => {
      await deleteAccount(context, account.profile);
      return reply.status(204).send();
    },
  );
}

import { LIMITS } from "@habit-coach/core/limits";
import { instant } from "@habit-coach/core/schemas/fields";
import { SERVER_RESTORED } from "@habit-coach/core/sync/wire";
import * as z from "zod";

import type { Context } from "../context";
import type { Api } from "../http/api";
import { changeSchema } from "../services/sync/parse-change";
import { pageAsJson, pullPage, requireCommit } from "../services/sync/pull";
import { pushChanges } from "../services/sync/push";

const CURSOR_HINT = "Use 0, or the cursor of the last answer.";

const seenHead = z.coerce
  .number()
  .int()
  .optional()
  .describe(
    `The highest head of any answer. A server that has lost it answers ${SERVER_RESTORED}.`,
  );

const pullQuery = z.object({
  // An empty string counts as 0.
  since: z.coerce.number(CURSOR_HINT).int(CURSOR_HINT).min(0, CURSOR_HINT).default(0),
  limit: z.coerce.number().int().min(1).optional(),
  head: seenHead,
});

const pullAnswer = z.object({
  changes: z.array(changeSchema.omit({ origin: true })),
  cursor: z.int(),
  more: z.boolean(),
  head: z.int(),
});

const pushBody = z.object({
  changes: z
    .array(z.unknown())
    .describe(`Up to ${LIMITS.syncChanges} of {entity, record, origin?}, each checked on its own.`),
  sentAt: instant.optional(),
  head: seenHead,
});

const pushAnswer = z.object({
  results: z.array(
    z.object({
      status: z.enum(["applied", "stale", "refused"]),
      entity: z.string().optional(),
      id: z.string().optional(),
      record: z.unknown().optional().describe("What the server now holds."),
      error: z.object({ code: z.string(), message: z.string() }).optional(),
    }),
  ),
  head: z.int(),
});

export function syncRoutes(api: Api, context: Context): void {
  api.get(
    "/sync",
    {
      schema: {
        summary: "Pull a page of the changes after a cursor",
        querystring: pullQuery,
        response: { 200: pullAnswer },
      },
    },
    async ({ account, query }, reply) => {
      await requireCommit(context.db, account.profileId, query.head);
      const page = await pullPage(context.db, account.profileId, query.since, query.limit);
      // Fastify sends a string as it is.
      return reply.type("application/json").send(pageAsJson(page) as never);
    },
  );

  api.post(
    "/sync",
    {
      schema: {
        summary: "Push changes, and get an answer for each",
        body: pushBody,
        response: { 200: pushAnswer },
      },
    },
    async ({ account, body }) => {
      await requireCommit(context.db, account.profileId, body.head);
      return pushChanges(context, account.profileId, body);
    },
  );
}

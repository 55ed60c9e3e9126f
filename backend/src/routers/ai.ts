import { PassThrough } from "node:stream";

import {
  briefRequestSchema,
  type CoachEvent,
  coachRequestSchema,
  patternsRequestSchema,
  recapRequestSchema,
  reportRequestSchema,
} from "@habit-coach/core/schemas/ai";
import {
  briefSchema,
  coachMessageSchema,
  weeklyRecapSchema,
} from "@habit-coach/core/schemas/records";
import type { FastifyReply, FastifyRequest } from "fastify";
import * as z from "zod";

import type { Context } from "../context";
import { ApiError } from "../errors";
import type { Api } from "../http/api";
import { toApiError } from "../http/error-reply";
import { requireAiAccess } from "../services/access";
import { type AiContext, answerMessage } from "../services/ai/chat";
import { openCoach } from "../services/ai/open-coach";
import { redactReportsOnDelete, reportReply } from "../services/ai/reports";
import { briefFor, narrativeFor, recapFor } from "../services/ai/writings";

const NDJSON = "application/x-ndjson";

const answerSchema = coachMessageSchema
  .pick({ text: true, citations: true, passageId: true, safety: true, plan: true, writer: true })
  .extend({ message: coachMessageSchema });

/** Aborts when the client goes away, which stops the model. */
function whileConnected({ raw }: FastifyReply): AbortSignal {
  const connection = new AbortController();
  const abort = (): void =>
    connection.abort(new ApiError(499, "cancelled", "The request was cancelled."));
  if (raw.destroyed) abort();
  else raw.once("close", abort);
  return connection.signal;
}

export function aiRoutes(api: Api, context: Context): void {
  // The first start may download weights, and the rest of the API does not wait for that.
  const opening = openCoach(context);
  opening.catch((err) => context.log.error({ err }, "the coach could not start"));
  redactReportsOnDelete(context);

  async function admitted({ account }: FastifyRequest): Promise<AiContext> {
    requireAiAccess(account.profile);
    return { context, coach: await opening };
  }

  api.post(
    "/ai/coach",
    {
      schema: {
        summary: `Send a message to the coach. Accept ${NDJSON} to get its reply sentence by sentence.`,
        body: coachRequestSchema,
        response: { 200: answerSchema },
      },
    },
    async (request, reply) => {
      const { account, body, headers } = request;
      const signal = whileConnected(reply);
      const ai = await admitted(request);
      if (!headers.accept?.includes(NDJSON))
        return answerMessage(ai, account.profile, body, { signal });

      // The stream opens with its first line, so a failure before that is an ordinary HTTP error.
      let lines: PassThrough | undefined;
      function send(event: CoachEvent): void {
        if (!lines)
          reply
            .type(NDJSON)
            .header("x-accel-buffering", "no")
            .send((lines = new PassThrough()) as never);
        lines.write(`${JSON.stringify(event)}\n`);
      }
      try {
        const onSentence = (text: string): void => send({ type: "sentence", text });
        send({
          type: "done",
          answer: await answerMessage(ai, account.profile, body, { signal, onSentence }),
        });
      } catch (error) {
        if (!lines) throw error;
        const { code, message } = toApiError(error as never, request);
        send({ type: "error", error: { code, message } });
      }
      lines?.end();
      return reply;
    },
  );

  api.post(
    "/ai/brief",
    {
      schema: {
        summary: "Get the morning brief for a date",
        body: briefRequestSchema,
        response: { 200: z.object({ brief: briefSchema }) },
      },
    },
    async (request, reply) => ({
      brief: await briefFor(
        await admitted(request),
        request.account.profile,
        request.body,
        whileConnected(reply),
      ),
    }),
  );

  api.post(
    "/ai/recap",
    {
      schema: {
        summary: "Get the recap of a week",
        body: recapRequestSchema,
        response: { 200: z.object({ recap: weeklyRecapSchema }) },
      },
    },
    async (request, reply) => ({
      recap: await recapFor(
        await admitted(request),
        request.account.profile,
        request.body,
        whileConnected(reply),
      ),
    }),
  );

  api.post(
    "/ai/patterns",
    {
      schema: {
        summary: "Get the words that go with the pattern cards",
        body: patternsRequestSchema,
        response: { 200: answerSchema.pick({ text: true, citations: true, writer: true }) },
      },
    },
    async (request, reply) =>
      narrativeFor(
        await admitted(request),
        request.account.profile,
        request.body,
        whileConnected(reply),
      ),
  );

  api.post(
    "/ai/report",
    {
      schema: {
        summary: "Send one of the coach's replies to the operator",
        body: reportRequestSchema,
        response: { 204: z.undefined() },
      },
    },
    async ({ account, body }, reply) => {
      await reportReply(context, account.profileId, body);
      return reply.status(204).send(undefined);
    },
  );
}

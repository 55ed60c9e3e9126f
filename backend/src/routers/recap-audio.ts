import { day } from "@habit-coach/core/schemas/fields";
import * as z from "zod";

import type { Context } from "../context";
import { type Api, bytesSchema } from "../http/api";
import { createRecapAudio } from "../services/speech/recap-audio";
import { createVoice, type Voice } from "../services/speech/voice";

const MP3 = "audio/mpeg";
const POLL_SECONDS = 2;

export function recapAudioRoutes(
  api: Api,
  context: Context,
  voice: Voice = createVoice(context.settings.models),
): void {
  const audioOf = createRecapAudio(context, voice);

  api.get(
    "/ai/recap/:weekStart/audio",
    {
      schema: {
        summary: "Fetch a recap's audio. The first request starts the speaking.",
        produces: [MP3],
        params: z.object({ weekStart: day }),
        response: {
          200: bytesSchema(MP3),
          202: z.undefined().describe("It is being spoken. Ask again."),
        },
      },
    },
    async ({ account, params }, reply) => {
      const audio = await audioOf(account.profile, params.weekStart);
      if (audio) return reply.type(MP3).send(audio);
      return reply.status(202).header("retry-after", POLL_SECONDS).send(undefined);
    },
  );
}

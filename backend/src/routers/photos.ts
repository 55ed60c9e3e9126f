import { LIMITS } from "@habit-coach/core/limits";
import * as z from "zod";

import type { Context } from "../context";
import { type Api, bytesSchema } from "../http/api";
import {
  deletePhoto,
  dropUnwantedPhotos,
  listPhotos,
  PHOTO_NAME,
  readPhoto,
  savePhoto,
} from "../services/photos";

const JPEG = "image/jpeg";
const params = z.object({
  name: z.string().regex(PHOTO_NAME, "Use a file name of letters, digits, dots and dashes."),
});

export function photoRoutes(api: Api, context: Context): void {
  dropUnwantedPhotos(context);
  api.addContentTypeParser(JPEG, { parseAs: "buffer" }, (_request, body, done) => done(null, body));

  api.get(
    "/photos",
    {
      schema: {
        summary: "List the photos that are backed up",
        response: { 200: z.object({ names: z.array(z.string()) }) },
      },
    },
    async ({ account }) => ({ names: await listPhotos(context, account.profileId) }),
  );

  api.put(
    "/photos/:name",
    {
      bodyLimit: LIMITS.photoBytes,
      schema: {
        summary: "Back up the photo that a reflection names in photoPath",
        consumes: [JPEG],
        params,
        body: bytesSchema(JPEG),
        response: { 204: z.undefined() },
      },
    },
    async ({ account, params: { name }, body }, reply) => {
      await savePhoto(context, account.profileId, name, body);
      return reply.status(204).send();
    },
  );

  api.get(
    "/photos/:name",
    {
      schema: {
        summary: "Fetch a photo",
        produces: [JPEG],
        params,
        response: { 200: bytesSchema(JPEG) },
      },
    },
    async ({ account, params: { name } }, reply) => {
      const photo = await readPhoto(context, account.profileId, name);
      return reply.type(JPEG).send(photo);
    },
  );

  api.delete(
    "/photos/:name",
    { schema: { summary: "Remove a photo's backup", params, response: { 204: z.undefined() } } },
    async ({ account, params: { name } }, reply) => {
      await deletePhoto(context.db, account.profileId, name);
      return reply.status(204).send();
    },
  );
}

import swagger from "@fastify/swagger";
import { jsonSchemaTransform } from "fastify-type-provider-zod";
import * as z from "zod";

import { startTestServer } from "./server";

const errorSchema = z
  .object({ error: z.object({ code: z.string(), message: z.string() }) })
  .describe("A refusal or a failure. docs/server.md lists the codes.");

/** The OpenAPI document of the routes that the server registers. */
export async function describeApi(): Promise<any> {
  const server = await startTestServer({
    overrides: {
      beforeRoutes: async (app) =>
        app.register(swagger, {
          openapi: {
            openapi: "3.1.0",
            info: { title: "Habit Coach API", version: "1" },
            components: { securitySchemes: { session: { type: "http", scheme: "bearer" } } },
          },
          transform: (route) =>
            jsonSchemaTransform({
              ...route,
              schema: {
                ...route.schema,
                security: route.route.config?.public ? [] : [{ session: [] }],
                response: { ...(route.schema?.response as object), default: errorSchema },
              },
            }),
        }),
    },
  });
  try {
    return JSON.parse(JSON.stringify(server.app.swagger()));
  } finally {
    await server.close();
  }
}

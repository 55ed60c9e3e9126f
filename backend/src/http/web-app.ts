import { sep } from "node:path";

import fastifyStatic from "@fastify/static";
import type { FastifyInstance } from "fastify";

import { ApiError } from "../errors";

// React Native for Web writes its styles inline; photos, audio and exports are blobs.
const CONTENT_SECURITY_POLICY = [
  "default-src 'self'",
  "style-src 'self' 'unsafe-inline'",
  "img-src 'self' data: blob:",
  "media-src 'self' data: blob:",
  "font-src 'self' data:",
  "connect-src 'self' data: blob:",
  "worker-src 'self' blob:",
  "object-src 'none'",
  "base-uri 'none'",
  "frame-ancestors 'none'",
].join("; ");

const HASHED_NAME = /[.-][0-9a-f]{32}[.@]/;

/** Serves the web export, if there is one. A page address that is no file gets the app. */
export async function serveWebApp(app: FastifyInstance, webDir: string | null): Promise<void> {
  if (webDir) {
    await app.register(fastifyStatic, {
      root: webDir,
      preCompressed: true,
      cacheControl: false,
      setHeaders(response, path) {
        const hashed = HASHED_NAME.test(path.slice(path.lastIndexOf(sep)));
        response.setHeader("cache-control", hashed ? "max-age=31536000, immutable" : "no-cache");
        response.setHeader("vary", "accept-encoding");
        response.setHeader("content-security-policy", CONTENT_SECURITY_POLICY);
        response.setHeader("referrer-policy", "no-referrer");
      },
    });
  }
  app.setNotFoundHandler((request, reply) => {
    const wantsPage = request.method === "GET" && request.headers.accept?.includes("text/html");
    if (webDir && wantsPage) return reply.sendFile("index.html");
    throw new ApiError(404, "not_found", "There is nothing at this address.");
  });
}

import { mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { gzipSync } from "node:zlib";

import { afterAll, beforeAll, expect, test } from "vitest";

import { startTestServer, type TestServer } from "../../test/server";

const SCRIPT = `entry-${"ab".repeat(16)}.js`;
const webDir = mkdtempSync(join(tmpdir(), "habit-coach-web-"));
let server: TestServer;

beforeAll(async () => {
  writeFileSync(join(webDir, "index.html"), "<p>The app</p>");
  writeFileSync(join(webDir, SCRIPT), "run()");
  writeFileSync(join(webDir, `${SCRIPT}.gz`), gzipSync("run()"));
  server = await startTestServer({ settings: { webDir } });
});
afterAll(async () => {
  await server.close();
  rmSync(webDir, { recursive: true });
});

test.each(["/", "/journal/2027-03-01", "/habit/a.b?edit=1"])("%s opens the app", async (path) => {
  const { status, body, headers } = await server.call("GET", path, undefined, {
    accept: "text/html",
  });
  expect([status, body]).toEqual([200, "<p>The app</p>"]);
  expect(headers.get("cache-control")).toBe("no-cache");
  expect(headers.get("content-security-policy")).toContain("default-src 'self'");
});

test("a hashed file is sent compressed, and cached for good", async () => {
  const { body, headers } = await server.call("GET", `/${SCRIPT}`);
  expect(body).toBe("run()");
  expect(headers.get("content-encoding")).toBe("gzip");
  expect(headers.get("cache-control")).toContain("immutable");
});

test.each([
  ["GET", "/missing.js", 404],
  ["POST", "/nothing", 404],
  ["GET", "/%E0%A4%A", 400],
])("%s %s is refused in the usual shape", async (method, path, status) => {
  const answer = await server.call(method, path);
  expect(answer.status).toBe(status);
  expect(Object.keys(answer.body.error)).toEqual(["code", "message"]);
});

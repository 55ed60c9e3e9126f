import { readdirSync, statSync, writeFileSync } from "node:fs";
import { join } from "node:path";

import { afterEach, beforeEach, expect, test } from "vitest";

import { runCommand } from "../test/command";
import { createTestStorage, type TestStorage } from "../test/database";
import { caller, signInAt, startTestServer } from "../test/server";

let storage: TestStorage;
beforeEach(async () => {
  storage = await createTestStorage();
});
afterEach(() => storage.remove());

test("start serves the app from a private folder, stops cleanly, and keeps its data", async () => {
  const DATA_DIR = join(storage.env.DATA_DIR, "new folder", "data");
  const first = runCommand(["start"], { DATA_DIR, HOST: "example.invalid" });
  const { token } = await signInAt(await first.url);
  expect((await caller(await first.url)("GET", "/")).body).toContain("The app");
  const paths = [DATA_DIR, ...readdirSync(DATA_DIR).map((name) => join(DATA_DIR, name))];
  expect(paths.map((path) => statSync(path).mode & 0o077)).toEqual([0, 0, 0, 0]);
  expect((await first.stop("SIGINT")).code).toBe(0);
  expect(readdirSync(DATA_DIR)).toEqual(["habit-coach.db"]);

  const second = runCommand(["start"], { DATA_DIR });
  expect((await caller(await second.url, token)("DELETE", "/auth/session")).status).toBe(204);
  await second.stop();
});

test("a busy port is named, without a stack trace", async () => {
  const other = await startTestServer();
  const PORT = new URL(other.url).port;
  const { code, output } = await runCommand(["start"], { ...storage.env, PORT }).exited;
  await other.close();
  expect(code).toBe(1);
  expect(output).toContain(`Port ${PORT} is in use`);
  expect(output).not.toContain("    at ");
});

test("a data folder that cannot be written is named", async () => {
  const file = join(storage.env.DATA_DIR, "a file");
  writeFileSync(file, "");
  const { code, output } = await runCommand(["start"], { DATA_DIR: join(file, "data") }).exited;
  expect(code).toBe(1);
  expect(output).toMatch(/^Cannot open the database in .*a file.*DATA_DIR.*\n$/);
});

test("serve names every missing setting at once", async () => {
  const { code, output } = await runCommand(["serve"]).exited;
  expect(code).toBe(1);
  expect(output).toMatch(/DATABASE_URL.*DATA_DIR/);
  expect(output).toMatch(/APPLE_/);
  expect(output).toMatch(/GOOGLE_/);
});

test.each([
  [["stat"], /no command "stat"/],
  [["serve", "--network"], /--network/],
])("%j is refused", async (args, message) => {
  expect(await runCommand(args).exited).toEqual({
    code: 1,
    output: expect.stringMatching(message),
  });
});

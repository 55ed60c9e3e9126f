import { homedir } from "node:os";
import { join } from "node:path";

import { expect, test } from "vitest";

import { readSettings } from "./settings";

const local = (env: NodeJS.ProcessEnv) => readSettings(env, { localMode: true });

test("local mode stays on this computer unless it is opened, and then has a code", () => {
  expect(local({ HOST: "0.0.0.0" })).toMatchObject({ host: "127.0.0.1", pairingCode: null });
  expect(readSettings({}, { localMode: true, network: true })).toMatchObject({
    host: "0.0.0.0",
    pairingCode: expect.stringMatching(/^\d{8}$/),
  });
});

test("values are read as people write them", () => {
  expect(local({ PORT: " 0\r", DATA_DIR: "~/journal", DATABASE_URL: "" })).toMatchObject({
    port: 0,
    dataDir: join(homedir(), "journal"),
    databaseUrl: null,
  });
});

test("every bad value is named at once, and none is echoed", () => {
  const read = () =>
    local({
      PORT: "80a",
      DATABASE_URL: "mysql://me:secret@db",
      COACH_MODEL_URL: "localhost:11434",
    });
  expect(read).toThrow(/^PORT .*\nDATABASE_URL .*\nCOACH_MODEL_URL /);
  expect(read).not.toThrow(/secret/);
  expect(() => local({ COACH_MODEL: "a-model" })).toThrow(/COACH_MODEL_URL/);
});

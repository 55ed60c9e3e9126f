import { afterAll, beforeAll, expect, test, vi } from "vitest";

import { createTestStorage, type TestStorage } from "../../backend/test/database";
import { startTestServer } from "../../backend/test/server";
import { type Host, World } from "./world";

const FIRST_SEED = Number(process.env.SIMULATION_FIRST_SEED ?? 1);
const SEEDS = Number(process.env.SIMULATION_SEEDS ?? 12);

const tally = new Map<string, number>();
let storage: TestStorage;

const host = {
  async restart() {
    await host.server?.close();
    const env = { SIGN_INS_PER_HOUR: "1000", LOG_LEVEL: "silent" };
    host.server = await startTestServer({ storage, env });
    host.server.context.hooks.reflectionChanging.add(() => {
      if (!host.failNextTransaction) return;
      host.failNextTransaction = false;
      throw new Error("The server failed before its commit.");
    });
  },
} as Host;

beforeAll(async () => {
  vi.useFakeTimers({ toFake: ["Date"] });
  // The app logs each storage fault that the simulation causes at launch.
  vi.spyOn(console, "error").mockImplementation(() => undefined);
  storage = await createTestStorage();
  await host.restart();
});

afterAll(async () => {
  await host.server.close();
  await storage.remove();
  if (process.env.SIMULATION_SEEDS) console.log(Object.fromEntries([...tally].sort()));
});

test.each(Array.from({ length: SEEDS }, (_, index) => FIRST_SEED + index))(
  "seed %i: the phones converge, nothing saved vanishes and nothing deleted returns",
  (seed) => new World(seed, host, tally).run(),
);

test.runIf(SEEDS >= 12)("the seeds met conflicts and every kind of fault", () => {
  const faults = ["answer lost", "dropped", "503", "401", "app killed", "sign-out", "late request"];
  const outcomes = [
    "backup restored",
    "conflict copy",
    "write stored",
    "write failed",
    "write cut off",
  ];
  expect([...tally.keys()]).toEqual(expect.arrayContaining([...faults, ...outcomes]));
});

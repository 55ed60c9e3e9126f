import { type ChildProcess, spawn } from "node:child_process";
import { once } from "node:events";
import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { createInterface } from "node:readline";

import { ROOT } from "../../scripts/run.js";

const SETTINGS = {
  LOCAL_MODELS: "off",
  SIGN_INS_PER_HOUR: "10000",
  // A developer's own settings must not reach a test.
  DATABASE_URL: "",
  COACH_MODEL_URL: "",
  COACH_MODEL: "",
  COACH_MODEL_KEY: "",
};

/** `habit-coach start` in its own process, with its own data folder. */
export async function launchServer(env: Record<string, string> = {}) {
  const dataDir = await mkdtemp(join(tmpdir(), "habit-coach-"));
  let child: ChildProcess;

  async function start(port: string) {
    child = spawn(process.execPath, ["--import", "tsx", "backend/src/cli.ts", "start"], {
      cwd: ROOT,
      env: { ...process.env, ...SETTINGS, ...env, PORT: port, DATA_DIR: dataDir },
      stdio: ["ignore", "pipe", "inherit"],
    });
    for await (const line of createInterface({ input: child.stdout! })) {
      const address = /http:\/\/127\.0\.0\.1:\d+/.exec(line);
      if (!address) continue;
      setImmediate(() => child.stdout!.resume());
      return address[0];
    }
    throw new Error("The server ended without printing its address.");
  }

  async function stop() {
    if (child.kill()) await once(child, "exit");
  }

  const url = await start("0");
  return {
    url,
    async restart() {
      await stop();
      await start(new URL(url).port);
    },
    async close() {
      await stop();
      await rm(dataDir, { recursive: true });
    },
  };
}

export type Server = Awaited<ReturnType<typeof launchServer>>;

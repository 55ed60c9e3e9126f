import { spawn } from "node:child_process";
import { once } from "node:events";
import { mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { fileURLToPath } from "node:url";

const CLI = fileURLToPath(new URL("../src/cli.ts", import.meta.url));
// So that a failed test leaves no server behind.
const LONGEST_RUN_MS = 55_000;

/** Runs Node on a server script. `url` resolves once it prints its address. */
export function runServer(args: string[], env: NodeJS.ProcessEnv, timeout = LONGEST_RUN_MS) {
  const child = spawn(process.execPath, args, { env, timeout });
  let output = "";
  const exited = once(child, "close").then(([code]) => ({ code, output }));
  const url = new Promise<string>((resolve, reject) => {
    const read = (chunk: Buffer) => {
      output += chunk;
      const address = /http:\/\/127\.0\.0\.1:\d+(?=\D)/.exec(output);
      if (address) resolve(address[0]);
    };
    child.stdout.on("data", read);
    child.stderr.on("data", read);
    void exited.then(() => reject(new Error(`The server ended:\n${output}`)));
  });
  url.catch(() => {});
  return {
    pid: child.pid!,
    url,
    exited,
    stop(signal: NodeJS.Signals = "SIGTERM") {
      child.kill(signal);
      return exited;
    },
  };
}

/** Runs `habit-coach ARGS` with only these settings, on a free port and a one-page web app. */
export function runCommand(args: string[], env: NodeJS.ProcessEnv = {}) {
  const WEB_DIR = mkdtempSync(join(tmpdir(), "habit-coach-web-"));
  writeFileSync(join(WEB_DIR, "index.html"), "<p>The app</p>");
  const command = runServer(["--import", "tsx", CLI, ...args], {
    PORT: "0",
    LOCAL_MODELS: "off",
    WEB_DIR,
    ...env,
  });
  void command.exited.then(() => rmSync(WEB_DIR, { recursive: true, force: true }));
  return command;
}

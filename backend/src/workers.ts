import { type ChildProcess, fork } from "node:child_process";
import { createRequire } from "node:module";
import { extname } from "node:path";
import { pathToFileURL } from "node:url";
import { Worker, type WorkerOptions } from "node:worker_threads";

const EXTENSION = extname(import.meta.url);
const IS_BUNDLE = EXTENSION === ".js";

const scriptOf = (name: string): URL => new URL(`workers/${name}${EXTENSION}`, import.meta.url);
const locate = (module: string): URL =>
  pathToFileURL(createRequire(import.meta.url).resolve(module));

/** Starts `workers/<name>` on its own thread, from the bundle or from source. */
export function startWorker(name: string, options: WorkerOptions = {}): Worker {
  if (IS_BUNDLE) return new Worker(scriptOf(name), options);
  // A thread does not inherit its parent's TypeScript loader, whose CommonJS entry cannot register.
  const loader = JSON.stringify(new URL("index.mjs", locate("tsx/esm/api")));
  const source = JSON.stringify(scriptOf(name));
  const bootstrap = `(await import(${loader})).register(); await import(${source});`;
  const script = new URL(`data:text/javascript,${encodeURIComponent(bootstrap)}`);
  return new Worker(script, { ...options, execArgv: [] });
}

/** Starts `workers/<name>` as a child process. Its output is dropped, since it may quote entries. */
export function forkWorker(name: string, args: string[]): ChildProcess {
  return fork(scriptOf(name), args, {
    execArgv: IS_BUNDLE ? [] : ["--import", locate("tsx").href],
    serialization: "advanced",
    stdio: ["ignore", "ignore", "ignore", "ipc"],
  });
}

import { createRequire } from "node:module";
import { Worker, type WorkerOptions } from "node:worker_threads";

/** Starts `workers/<name>` on its own thread, from the bundle or from source. */
export function startWorker(name: string, options: WorkerOptions = {}): Worker {
  if (import.meta.url.endsWith(".js")) {
    return new Worker(new URL(`workers/${name}.js`, import.meta.url), options);
  }
  // A thread does not inherit its parent's TypeScript loader.
  const loader = JSON.stringify(createRequire(import.meta.url).resolve("tsx/esm/api"));
  const source = JSON.stringify(new URL(`workers/${name}.ts`, import.meta.url));
  const bootstrap = `require(${loader}).register(); import(${source});`;
  return new Worker(bootstrap, { ...options, eval: true, execArgv: [] });
}

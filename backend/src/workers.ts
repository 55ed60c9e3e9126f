import { createRequire } from "node:module";
import { pathToFileURL } from "node:url";
import { Worker, type WorkerOptions } from "node:worker_threads";

/** Starts `workers/<name>` on its own thread, from the bundle or from source. */
export function startWorker(name: string, options: WorkerOptions = {}): Worker {
  if (import.meta.url.endsWith(".js")) {
    return new Worker(new URL(`workers/${name}.js`, import.meta.url), options);
  }
  // A thread does not inherit its parent's TypeScript loader, whose CommonJS entry cannot register.
  const commonJs = createRequire(import.meta.url).resolve("tsx/esm/api");
  const loader = JSON.stringify(new URL("index.mjs", pathToFileURL(commonJs)));
  const source = JSON.stringify(new URL(`workers/${name}.ts`, import.meta.url));
  const bootstrap = `(await import(${loader})).register(); await import(${source});`;
  const script = new URL(`data:text/javascript,${encodeURIComponent(bootstrap)}`);
  return new Worker(script, { ...options, execArgv: [] });
}

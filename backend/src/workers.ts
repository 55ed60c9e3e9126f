import { type ChildProcess, fork } from "node:child_process";
import { createRequire } from "node:module";
import { extname } from "node:path";
import { pathToFileURL } from "node:url";

const EXTENSION = extname(import.meta.url);

function loaderArguments(): string[] {
  if (EXTENSION === ".js") return [];
  return ["--import", pathToFileURL(createRequire(import.meta.url).resolve("tsx")).href];
}

/**
 * Starts `workers/<name>`, from the bundle or from source. It is a child process because
 * onnxruntime-node aborts when two threads use it. Its output is dropped: the runtime's error
 * reports print the model's input, which is entry text.
 */
export function startWorkerProcess(name: string, args: string[]): ChildProcess {
  return fork(new URL(`workers/${name}${EXTENSION}`, import.meta.url), args, {
    // Loading a model makes large copies. These let a worker drop them, and glibc give them back.
    execArgv: ["--expose-gc", ...loaderArguments()],
    env: { MALLOC_MMAP_THRESHOLD_: "131072", ...process.env },
    serialization: "advanced",
    stdio: ["ignore", "ignore", "ignore", "ipc"],
  });
}

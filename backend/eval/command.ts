import { resolve } from "node:path";

import { UsageError } from "../src/errors";

/** A path as the user meant it: npm runs a script from the package's folder, not theirs. */
export function givenPath(path: string): string {
  return resolve(process.env.INIT_CWD ?? ".", path);
}

export function runCommand(main: () => Promise<void>): void {
  main().catch((error: NodeJS.ErrnoException) => {
    const mistake = error instanceof UsageError || String(error.code).startsWith("ERR_PARSE_ARGS");
    console.error(mistake ? error.message : error);
    process.exit(1);
  });
}

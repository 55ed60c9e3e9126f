import { mkdirSync } from "node:fs";
import { join } from "node:path";

import { ROOT, runTool } from "../run.js";

export const MOBILE = join(ROOT, "mobile");
export const SCRATCH = join(ROOT, ".cache/phone");

/**
 * Runs Expo offline as for a store build, whatever the developer's own settings are.
 * @type {(folder: string, args: string[], settings?: Record<string, string>) => void}
 */
export function runExpo(folder, args, settings = {}) {
  // Metro caches inlined settings, so this build must not share a cache with a local one.
  const temporary = join(SCRATCH, "tmp");
  mkdirSync(temporary, { recursive: true });
  const inherited = Object.entries(process.env).filter(
    ([name]) => !name.startsWith("EXPO_PUBLIC_"),
  );
  runTool("expo", "expo", args, {
    cwd: folder,
    stdio: ["ignore", "ignore", "inherit"],
    env: {
      ...Object.fromEntries(inherited),
      CI: "1",
      EXPO_OFFLINE: "1",
      EXPO_NO_TELEMETRY: "1",
      EXPO_NO_DOTENV: "1",
      EXPO_NO_GIT_STATUS: "1",
      TMPDIR: temporary,
      ...settings,
    },
  });
}

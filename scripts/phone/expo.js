import { execFileSync } from "node:child_process";
import { mkdirSync } from "node:fs";
import { createRequire } from "node:module";
import { join } from "node:path";

import { ROOT, runTool } from "../run.js";

export const MOBILE = join(ROOT, "mobile");
export const SCRATCH = join(ROOT, ".cache/phone");

export const APP_ID = "app.habitcoach.checked";

/** Settings that pass the release check. Nothing connects to these addresses. */
export const SETTINGS = {
  APPLE_BUNDLE_ID: APP_ID,
  APPLE_TEAM_ID: "A1B2C3D4E5",
  PLAY_PACKAGE_NAME: APP_ID,
  BUILD_NUMBER: "42",
  EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID: "1-ios.apps.googleusercontent.com",
  EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID: "1-web.apps.googleusercontent.com",
  EXPO_PUBLIC_API_URL: "https://192.0.2.1",
  EXPO_PUBLIC_TERMS_URL: "https://192.0.2.1/terms",
  EXPO_PUBLIC_PRIVACY_URL: "https://192.0.2.1/privacy",
};

/**
 * Runs Expo offline as for a store build, whatever the developer's own settings are.
 * @type {(folder: string, args: string[]) => void}
 */
export function runExpo(folder, args) {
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
      ...SETTINGS,
    },
  });
}

/**
 * Asks Expo which native modules a build would link.
 * @type {(platform: "apple" | "android") => { packageName: string, appDelegateSubscribers?: string[] }[]}
 */
export function linkedModules(platform) {
  const linker = createRequire(import.meta.url).resolve("expo/bin/autolinking");
  const answer = execFileSync(process.execPath, [linker, "resolve", "-p", platform, "--json"], {
    cwd: MOBILE,
    encoding: "utf8",
  });
  return JSON.parse(answer).modules;
}

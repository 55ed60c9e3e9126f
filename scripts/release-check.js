// Refuses phone settings that must not go to a store. Takes "ios" or "android", or checks both.
import { join } from "node:path";

import { loadProjectEnv } from "@expo/env";

import { releaseProblems } from "../mobile/plugins/release.js";
import { ROOT } from "./run.js";

const platform = process.argv[2];
if (platform && platform !== "ios" && platform !== "android") {
  console.error("Usage: npm run release:check [-- ios|android]");
  process.exit(2);
}

// Expo's own loader, so that the check sees the same .env files as the build.
loadProjectEnv(join(ROOT, "mobile"), { mode: "production", silent: true });

const problems = releaseProblems(process.env, platform);
if (problems.length > 0) {
  console.error(["Not ready for release (see docs/phone.md):", ...problems].join("\n  "));
  process.exit(1);
}
console.log("The settings are ready for release.");

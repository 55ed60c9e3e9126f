// Refuses phone settings that must not go to a store. Takes "ios" or "android", or checks both.
import { join } from "node:path";

import { loadProjectEnv } from "@expo/env";

import { refuseUnready } from "../mobile/plugins/release.js";
import { ROOT } from "./run.js";

const platform = process.argv[2];
if (platform && platform !== "ios" && platform !== "android") {
  console.error("Usage: npm run release:check [-- ios|android]");
  process.exit(2);
}

// Expo's own loader, so that the check sees the same .env files as the build.
loadProjectEnv(join(ROOT, "mobile"), { mode: "production", silent: true });

try {
  refuseUnready(process.env, platform);
  console.log("The settings are ready for release.");
} catch (error) {
  console.error(error.message);
  process.exit(1);
}

// Generates both native projects, and checks what they ask of the phone.
import { cpSync, rmSync } from "node:fs";
import { join } from "node:path";

import { checkAndroid } from "./android.js";
import { MOBILE, runExpo, SCRATCH } from "./expo.js";
import { checkIos } from "./ios.js";

const APP_ID = "com.example.checked";

// In a copy, since prebuild rewrites package.json and would replace a developer's own projects.
const copy = join(SCRATCH, "projects");
rmSync(copy, { recursive: true, force: true });
for (const name of ["package.json", "app.config.ts", "assets", "modules", "plugins", "targets"]) {
  cpSync(join(MOBILE, name), join(copy, name), { recursive: true });
}

console.log("Generating the iOS and Android projects…");
runExpo(copy, ["prebuild", "--no-install"], { APPLE_BUNDLE_ID: APP_ID, PLAY_PACKAGE_NAME: APP_ID });

checkIos(copy, APP_ID);
await checkAndroid(copy, APP_ID);
console.log("The entitlements, extensions and permissions are in place.");

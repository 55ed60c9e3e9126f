// Generates both native projects, and checks what they ask of the phone.
import { cpSync, rmSync } from "node:fs";
import { join } from "node:path";

import { checkAndroid, checkAndroidModules } from "./android.js";
import { APP_ID, MOBILE, runExpo, SCRATCH } from "./expo.js";
import { checkIos, checkIosModules } from "./ios.js";

// In a copy, since prebuild rewrites package.json and would replace a developer's own projects.
const copy = join(SCRATCH, "projects");
rmSync(copy, { recursive: true, force: true });
for (const name of ["package.json", "app.config.ts", "assets", "modules", "plugins", "targets"]) {
  cpSync(join(MOBILE, name), join(copy, name), { recursive: true });
}

console.log("Generating the iOS and Android projects…");
runExpo(copy, ["prebuild", "--no-install"]);

checkIos(copy, APP_ID);
checkIosModules();
await checkAndroid(copy, APP_ID);
checkAndroidModules();
console.log("The entitlements, extensions and permissions are in place.");

// Exports the store bundles, and checks that local sign-in and pretend billing are left out.
import assert from "node:assert/strict";
import { readFileSync, statSync } from "node:fs";
import { join } from "node:path";

import { MOBILE, runExpo, SCRATCH } from "./expo.js";

const LOCAL_ONLY = {
  "local-sign-in": "features/sign-in/components/LocalSignIn.tsx",
  "pretend-purchase": "lib/device/billing/pretend.ts",
};
const STORE_NATIVE_MODULES = ["ExpoIap", "RNGoogleSignin"];

const output = join(SCRATCH, "bundles");

/** @type {(folder: string, file: string) => string} */
const read = (folder, file) => readFileSync(join(folder, file), "utf8");

/** @type {(files: string[]) => string} */
function megabytes(files) {
  const bytes = [...new Set(files)].reduce(
    (sum, file) => sum + statSync(join(output, file)).size,
    0,
  );
  return `${(bytes / 1e6).toFixed(1)} MB`;
}

for (const [marker, source] of Object.entries(LOCAL_ONLY)) {
  assert(read(MOBILE, source).includes(marker), `${source} has lost its marker, "${marker}".`);
}

console.log("Exporting the iOS and Android bundles…");
runExpo(MOBILE, ["export", "-p", "ios", "-p", "android", "--no-bytecode", "--output-dir", output]);

const { fileMetadata } = JSON.parse(read(output, "metadata.json"));
for (const platform of ["ios", "android"]) {
  const { bundle, assets } = fileMetadata[platform];
  const code = read(output, bundle);
  for (const [marker, source] of Object.entries(LOCAL_ONLY)) {
    assert(!code.includes(marker), `The ${platform} store bundle contains ${source}.`);
  }
  for (const name of STORE_NATIVE_MODULES) {
    assert(code.includes(name), `The ${platform} store bundle does not use ${name}.`);
  }
  const whole = megabytes([bundle, ...assets.map(({ path }) => path)]);
  console.log(`${platform}: ${megabytes([bundle])} of JavaScript, ${whole} with assets`);
}

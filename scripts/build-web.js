// Exports the web app, in local mode, into the given folder (mobile/dist by default).
// It does nothing if that folder was built from the same sources.
import { createHash } from "node:crypto";
import { existsSync, readFileSync, writeFileSync } from "node:fs";
import { join, resolve } from "node:path";

import { exportWeb, filesIn } from "./export-web.js";
import { ROOT } from "./run.js";

const output = resolve(ROOT, process.argv[2] ?? "mobile/dist");
const stampFile = join(output, ".sources");

const hash = createHash("sha256");
for (const file of [
  ...filesIn(join(ROOT, "core")),
  ...filesIn(join(ROOT, "mobile")),
  join(ROOT, "package-lock.json"),
]) {
  hash.update(file).update(readFileSync(file));
}
const stamp = hash.digest("hex");

if (!existsSync(stampFile) || readFileSync(stampFile, "utf8") !== stamp) {
  console.log("Building the app…");
  exportWeb(join(ROOT, "mobile"), output);
  writeFileSync(stampFile, stamp);
}

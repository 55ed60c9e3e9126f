// Exports the web app, in local mode, into the given folder (mobile/dist by default).
// It does nothing if that folder was built from the same sources.
import { createHash } from "node:crypto";
import { existsSync, readdirSync, readFileSync, writeFileSync } from "node:fs";
import { join, resolve } from "node:path";
import { gzipSync } from "node:zlib";

import { ROOT, runTool } from "./run.js";

const output = resolve(ROOT, process.argv[2] ?? "mobile/dist");
const stampFile = join(output, ".sources");

function filesIn(folder) {
  return readdirSync(folder, { withFileTypes: true })
    .filter(({ name }) => !/^(\.|(node_modules|dist|ios|android)$)|\.test\./.test(name))
    .flatMap((entry) =>
      entry.isDirectory() ? filesIn(join(folder, entry.name)) : [join(folder, entry.name)],
    );
}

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
  const sourceMaps = process.env.SOURCE_MAPS ? ["--source-maps"] : [];
  runTool("expo", "expo", ["export", "--platform", "web", "--output-dir", output, ...sourceMaps], {
    cwd: join(ROOT, "mobile"),
    stdio: ["ignore", "ignore", "inherit"],
    env: {
      ...process.env,
      CI: "1",
      EXPO_OFFLINE: "1",
      EXPO_NO_TELEMETRY: "1",
      WEB_ONLY: "1",
      // A phone build's settings must not point this app at another server.
      EXPO_NO_DOTENV: "1",
      EXPO_PUBLIC_API_URL: "",
      EXPO_PUBLIC_LOCAL_MODE: "1",
    },
  });
  for (const file of filesIn(output).filter((name) => /\.(js|css|html|ttf)$/.test(name))) {
    writeFileSync(`${file}.gz`, gzipSync(readFileSync(file), { level: 9 }));
  }
  writeFileSync(stampFile, stamp);
}

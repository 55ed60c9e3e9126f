import { readdirSync, readFileSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { gzipSync } from "node:zlib";

import { runTool } from "./run.js";

export function filesIn(folder) {
  return readdirSync(folder, { withFileTypes: true })
    .filter(({ name }) => !/^(\.|(node_modules|dist|ios|android)$)|\.test\./.test(name))
    .flatMap((entry) =>
      entry.isDirectory() ? filesIn(join(folder, entry.name)) : [join(folder, entry.name)],
    );
}

/** Exports an Expo project for the web, in local mode, with gzipped copies for the server. */
export function exportWeb(project, output) {
  const sourceMaps = process.env.SOURCE_MAPS ? ["--source-maps"] : [];
  runTool("expo", "expo", ["export", "--platform", "web", "--output-dir", output, ...sourceMaps], {
    cwd: project,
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
}

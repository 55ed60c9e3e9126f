// Bundles the command and its workers into backend/dist. Only the root package's own
// dependencies, which hold native code, are left to be installed beside it.
import { readFileSync, rmSync } from "node:fs";
import { join } from "node:path";

import { build } from "esbuild";

import { ROOT } from "./run.js";

const manifest = JSON.parse(readFileSync(join(ROOT, "package.json"), "utf8"));
const outdir = join(ROOT, "backend/dist");

rmSync(outdir, { recursive: true, force: true });
await build({
  absWorkingDir: ROOT,
  entryPoints: ["backend/src/cli.ts", "backend/src/workers/*.ts"],
  outdir,
  bundle: true,
  splitting: true,
  format: "esm",
  platform: "node",
  target: "node20",
  external: Object.keys({ ...manifest.dependencies, ...manifest.optionalDependencies }),
  // Bundled CommonJS libraries still require Node's own modules.
  banner: {
    js: 'const require = process.getBuiltinModule("node:module").createRequire(import.meta.url);',
  },
});

import { existsSync } from "node:fs";
import { join } from "node:path";
import { parseArgs } from "node:util";

import { UsageError } from "../errors";
import { readSettings } from "../settings";
import { listen } from "./listen";

export async function run(args: string[]): Promise<void> {
  parseArgs({ args, options: {} });
  const settings = readSettings(process.env, { localMode: true });
  if (settings.webDir && !existsSync(join(settings.webDir, "index.html"))) {
    throw new UsageError(
      `There is no built app in ${settings.webDir} (WEB_DIR). "npm start" builds it.`,
    );
  }
  const port = await listen(settings);
  console.log(`Habit Coach is running at http://127.0.0.1:${port}`);
  console.log(`Data is in ${settings.databaseUrl ? "PostgreSQL" : settings.dataDir}`);
}

import { parseArgs } from "node:util";

import { readSettings } from "../settings";
import { listen } from "./listen";

export async function run(args: string[]): Promise<void> {
  parseArgs({ args, options: {} });
  await listen(readSettings(process.env, { localMode: false }));
}

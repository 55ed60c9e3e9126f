import { existsSync } from "node:fs";
import { networkInterfaces } from "node:os";
import { join } from "node:path";
import { parseArgs } from "node:util";

import { UsageError } from "../errors";
import { readSettings } from "../settings";
import { listen } from "./listen";

function pairingNotice(port: number, code: string): string {
  const addresses = Object.values(networkInterfaces())
    .flatMap((list) => list ?? [])
    .filter(({ family, internal }) => family === "IPv4" && !internal)
    .map(({ address }) => `  http://${address}:${port}`);
  return [
    "Open to this network, unencrypted, at:",
    ...addresses,
    `Pairing code: ${code.slice(0, 4)} ${code.slice(4)}`,
  ].join("\n");
}

export async function run(args: string[]): Promise<void> {
  const { values } = parseArgs({ args, options: { network: { type: "boolean" } } });
  const settings = readSettings(process.env, { localMode: true, network: values.network });
  if (settings.webDir && !existsSync(join(settings.webDir, "index.html"))) {
    throw new UsageError(
      `There is no built app in ${settings.webDir} (WEB_DIR). "npm start" builds it.`,
    );
  }
  const port = await listen(settings);
  console.log(`Habit Coach is running at http://127.0.0.1:${port}`);
  console.log(`Data is in ${settings.databaseUrl ? "PostgreSQL" : settings.dataDir}`);
  if (settings.pairingCode) console.log(pairingNotice(port, settings.pairingCode));
}

import { existsSync } from "node:fs";
import { delimiter, join } from "node:path";

const NAMES = ["chromium", "chromium-browser", "google-chrome", "google-chrome-stable"];

export function findOnPath(names) {
  const folders = (process.env.PATH ?? "").split(delimiter);
  return names.flatMap((name) => folders.map((folder) => join(folder, name))).find(existsSync);
}

/** Without an `executablePath`, Playwright uses the browser that it downloaded. */
export const launchOptions = {
  executablePath: process.env.CHROMIUM_PATH ?? findOnPath(NAMES),
  args: ["--disable-gpu", "--disable-quic"],
};

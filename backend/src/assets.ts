import { fileURLToPath } from "node:url";

/** A file under backend/assets, which lies one level up from both src/ and the bundle. */
export function assetPath(relativePath: string): string {
  return fileURLToPath(new URL(`../assets/${relativePath}`, import.meta.url));
}

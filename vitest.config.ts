import { fileURLToPath } from "node:url";
import { defineConfig } from "vitest/config";

export default defineConfig({
  // The sync simulation drives the app's own store, which imports by "@/".
  resolve: { alias: { "@": fileURLToPath(new URL("mobile", import.meta.url)) } },
  test: {
    include: [
      "core/**/*.test.ts",
      "backend/**/*.test.ts",
      "e2e/simulation/**/*.test.ts",
      "scripts/*.test.ts",
    ],
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});

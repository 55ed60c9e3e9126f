import { createRequire } from "node:module";

import { afterEach, expect, test, vi } from "vitest";

import { SETTINGS } from "./phone/expo.js";

const { transformer } = createRequire(import.meta.url)("../mobile/metro.config.js");

async function bundle(platform: string, dev: boolean, change: Record<string, string> = {}) {
  const settings = { ...SETTINGS, EXPO_PUBLIC_LOCAL_MODE: "", ...change };
  for (const [name, value] of Object.entries(settings)) vi.stubEnv(name, value);
  return transformer.getTransformOptions([], { platform, dev });
}

afterEach(() => void vi.unstubAllEnvs());

test.each([
  ["ios", "APPLE_BUNDLE_ID", "com.example.habitcoach"],
  ["android", "PLAY_PACKAGE_NAME", ""],
  ["android", "EXPO_PUBLIC_API_URL", "http://192.0.2.1"],
  ["ios", "EXPO_PUBLIC_LOCAL_MODE", "1"],
])("a release bundle for %s refuses %s=%s", async (platform, name, value) => {
  await expect(bundle(platform, false)).resolves.toHaveProperty("transform");
  await expect(bundle(platform, false, { [name]: value })).rejects.toThrow(name);
});

test.each([
  ["ios", true],
  ["web", false],
])("%s (development: %s) may be built in local mode", async (platform, dev) => {
  const built = bundle(platform, dev, { EXPO_PUBLIC_LOCAL_MODE: "1" });
  await expect(built).resolves.toHaveProperty("transform");
});

import { afterAll, expect, test } from "vitest";

import { createStoreKeys } from "../test/stores/keys";
import { readStoreSettings } from "./store-settings";

const { env, remove } = await createStoreKeys();
afterAll(remove);

const only = (prefix: RegExp) =>
  Object.fromEntries(Object.entries(env).filter(([name]) => prefix.test(name)));

test("with nothing set, every setting is named", () => {
  for (const name of Object.keys(env)) expect(() => readStoreSettings({})).toThrow(name);
});

test("either platform is enough", () => {
  expect(readStoreSettings(only(/^(APPLE|GOOGLE)/))).toMatchObject({ play: null });
  expect(readStoreSettings(only(/^(PLAY|GOOGLE)/))).toMatchObject({
    apple: null,
    googleClientIds: ["ios.apps.test", "web.apps.test"],
  });
});

test.each([/^APPLE/, /^PLAY/])("%s needs Google sign-in", (platform) => {
  expect(() => readStoreSettings(only(platform))).toThrow("GOOGLE_CLIENT_IDS is not set.");
});

test("sandbox purchases are limited unless told otherwise, and can be shut out", () => {
  const limit = (value?: string) =>
    readStoreSettings({ ...env, APPLE_SANDBOX_SUBSCRIBERS: value }).sandboxSubscribers;
  expect([limit(), limit("0")]).toEqual([100, 0]);
  expect(() => limit("all")).toThrow("APPLE_SANDBOX_SUBSCRIBERS must be a whole number.");
});

test("all that is missing or wrong is named at once", () => {
  const wrong = {
    APPLE_APP_ID: "id123",
    APPLE_TEAM_ID: " ",
    APPLE_SIGN_IN_KEY_FILE: env.PLAY_KEY_FILE,
    PLAY_KEY_FILE: `${env.PLAY_KEY_FILE}.missing`,
  };
  expect(() => readStoreSettings({ ...env, ...wrong })).toThrow(
    [
      "APPLE_APP_ID must be the app's numeric Apple ID.",
      "APPLE_TEAM_ID is not set.",
      "APPLE_SIGN_IN_KEY_FILE must name a readable file holding a .p8 private key.",
      "PLAY_KEY_FILE must name a readable file holding a service account's JSON key.",
    ].join("\n"),
  );
});

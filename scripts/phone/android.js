import assert from "node:assert/strict";
import { execFileSync } from "node:child_process";
import { readFileSync } from "node:fs";
import { createRequire } from "node:module";
import { join } from "node:path";

import configPlugins from "expo/config-plugins.js";

import { MOBILE } from "./expo.js";

const PERMISSIONS = [
  "health.READ_SLEEP",
  "health.WRITE_MINDFULNESS",
  "POST_NOTIFICATIONS",
  "RECORD_AUDIO",
  "USE_BIOMETRIC",
  "PACKAGE_USAGE_STATS",
  "SYSTEM_ALERT_WINDOW",
  "FOREGROUND_SERVICE_SPECIAL_USE",
  "RECEIVE_BOOT_COMPLETED",
].map((name) => `android.permission.${name}`);

const RESTRICTED_BY_PLAY = /QUERY_ALL_PACKAGES|READ_MEDIA_|USE_EXACT_ALARM|MEDIA_PLAYBACK/;

/** @type {(element: { $: Record<string, string> }) => string} */
const nameOf = (element) => element.$["android:name"];

/** @type {(folder: string, appId: string) => Promise<void>} */
export async function checkAndroid(folder, appId) {
  const [app, blocker] = await Promise.all(
    ["android/app", "modules/app-blocker/android"].map(async (part) => {
      const path = join(folder, part, "src/main/AndroidManifest.xml");
      return (await configPlugins.AndroidConfig.Manifest.readAndroidManifestAsync(path)).manifest;
    }),
  );

  const asked = [...app["uses-permission"], ...blocker["uses-permission"]]
    .filter(({ $ }) => $["tools:node"] !== "remove")
    .map(nameOf);
  for (const name of [...PERMISSIONS, "com.android.vending.BILLING"]) {
    assert(asked.includes(name), `Android does not ask for ${name}.`);
  }
  assert.doesNotMatch(asked.join(" "), RESTRICTED_BY_PLAY);

  const [application] = app.application;
  assert.equal(application.$["android:allowBackup"], "false", "Android would back up the diary.");
  assert(application["activity-alias"].map(nameOf).includes("ViewPermissionUsageActivity"));
  const receivers = application.receiver.map(nameOf).join(" ");
  assert.match(receivers, /widget\.Streak\b/);
  assert.match(receivers, /widget\.Habits\b/);
  const pictures = application.provider.find((one) => nameOf(one).endsWith("WidgetImageProvider"));
  assert.equal(pictures.$["android:exported"], "false", "Any app could read the widgets.");

  const read = (file) => readFileSync(join(folder, "android", file), "utf8");
  assert(read("app/build.gradle").includes(`applicationId '${appId}'`), "Wrong package name.");
  assert.match(read("gradle.properties"), /^android\.minSdkVersion=26$/m);
  assert.match(read("gradle.properties"), /^AsyncStorage_db_size_in_MB=\d{3,}$/m);
}

/** Asks Expo which native modules Gradle would build. @type {() => void} */
export function checkAndroidModules() {
  const linker = createRequire(import.meta.url).resolve("expo/bin/autolinking");
  const answer = execFileSync(process.execPath, [linker, "resolve", "-p", "android", "--json"], {
    cwd: MOBILE,
    encoding: "utf8",
  });
  const linked = JSON.parse(answer).modules.map(({ packageName }) => packageName);
  for (const name of ["app-blocker", "home-screen"]) {
    assert(linked.includes(name), `Android does not link modules/${name}.`);
  }
  // Its WorkManager and react-native-android-widget's hold the same classes, which fails the build.
  assert(!linked.includes("expo-widgets"), "expo-widgets must be left out on Android.");
}

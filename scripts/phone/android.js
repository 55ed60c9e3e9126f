import assert from "node:assert/strict";
import { readFileSync } from "node:fs";
import { join } from "node:path";

import configPlugins from "expo/config-plugins.js";

import { linkedModules, SETTINGS } from "./expo.js";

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
// How Health Connect opens the privacy policy, before and from Android 14.
const PRIVACY_LINKS = /SHOW_PERMISSIONS_RATIONALE|action\.VIEW_PERMISSION_USAGE/g;

/** @type {(element: { $: Record<string, string> }) => string} */
const nameOf = (element) => element.$["android:name"];

/** @type {(folder: string, appId: string) => Promise<void>} */
export async function checkAndroid(folder, appId) {
  const [app, blocker, privacy] = await Promise.all(
    ["android/app", "modules/app-blocker/android", "modules/health-privacy/android"].map(
      async (part) => {
        const path = join(folder, part, "src/main/AndroidManifest.xml");
        return (await configPlugins.AndroidConfig.Manifest.readAndroidManifestAsync(path)).manifest;
      },
    ),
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
  assert.doesNotMatch(JSON.stringify(application), PRIVACY_LINKS, "The link would open the app.");
  assert.equal(JSON.stringify(privacy).match(PRIVACY_LINKS).length, 2);
  const policy = application["meta-data"].find((one) => nameOf(one).endsWith(".POLICY_URL"));
  assert.equal(policy.$["android:value"], SETTINGS.EXPO_PUBLIC_PRIVACY_URL);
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

/** @type {() => void} */
export function checkAndroidModules() {
  const linked = linkedModules("android").map(({ packageName }) => packageName);
  for (const name of ["app-blocker", "health-privacy", "home-screen"]) {
    assert(linked.includes(name), `Android does not link modules/${name}.`);
  }
  // Its WorkManager and react-native-android-widget's hold the same classes, which fails the build.
  assert(!linked.includes("expo-widgets"), "expo-widgets must be left out on Android.");
}

import assert from "node:assert/strict";
import { readdirSync, readFileSync } from "node:fs";
import { dirname, join } from "node:path";

import plist from "@expo/plist";
import configPlugins from "expo/config-plugins.js";

import { linkedModules } from "./expo.js";

const GROUPS = "com.apple.security.application-groups";
const SCREEN_TIME = "com.apple.developer.family-controls";
const WIDGETS = "com.apple.widgetkit-extension";
const EXTENSIONS = [
  "com.apple.ManagedSettings.shield-action-service",
  "com.apple.ManagedSettingsUI.shield-configuration-service",
  "com.apple.deviceactivity.monitor-extension",
  WIDGETS,
];
const PURPOSES = "Camera FaceID HealthShare HealthUpdate Microphone PhotoLibrary SpeechRecognition";

/** @type {(value: unknown) => string} */
const unquoted = (value) => String(value).replaceAll('"', "");

/** Each target as it is built for release. @param {string} folder */
function targetsOf(folder) {
  const { Target, XcodeUtils } = configPlugins.IOSConfig;
  const project = XcodeUtils.getPbxproj(folder);
  const settingsOf = ({ buildConfigurationList }) =>
    XcodeUtils.getBuildConfigurationForListIdAndName(project, {
      configurationListId: buildConfigurationList,
      buildConfiguration: "Release",
    })[1].buildSettings;
  const inherited = settingsOf(project.getFirstProject().firstProject);
  return Target.getNativeTargets(project).map(([, target]) => {
    const setting = (name) => unquoted(settingsOf(target)[name] ?? inherited[name]);
    const path = (name) => join(folder, "ios", setting(name));
    const read = (name) => plist.default.parse(readFileSync(path(name), "utf8"));
    return {
      id: setting("PRODUCT_BUNDLE_IDENTIFIER"),
      oldestIos: setting("IPHONEOS_DEPLOYMENT_TARGET"),
      build: setting("CURRENT_PROJECT_VERSION"),
      shieldGroup: setting("REACT_NATIVE_DEVICE_ACTIVITY_APP_GROUP"),
      info: read("INFOPLIST_FILE"),
      entitlements: read("CODE_SIGN_ENTITLEMENTS"),
      files: readdirSync(dirname(path("INFOPLIST_FILE"))),
      dependencies: target.dependencies?.length,
    };
  });
}

/** @type {(folder: string, appId: string) => void} */
export function checkIos(folder, appId) {
  const targets = targetsOf(folder);
  const app = targets.find(({ id }) => id === appId);
  const extensions = targets.filter((target) => target !== app);
  const kindOf = ({ info }) => info.NSExtension.NSExtensionPointIdentifier;
  const group = `group.${appId}`;

  assert.deepEqual(
    { ...app.entitlements },
    {
      "com.apple.developer.applesignin": ["Default"],
      "com.apple.developer.healthkit": true,
      [SCREEN_TIME]: true,
      [GROUPS]: [group],
    },
  );
  for (const key of PURPOSES.split(" ").map((name) => `NS${name}UsageDescription`)) {
    // A library's stock text starts with "Allow", and App Review refuses it.
    assert.match(app.info[key] ?? "", /^(?!Allow).+/, `${key} does not give the app's reason.`);
  }
  const schemes = app.info.CFBundleURLTypes.flatMap((type) => type.CFBundleURLSchemes).join(" ");
  assert.match(schemes, /\bhabitcoach\b/);
  assert.match(schemes, /com\.googleusercontent\.apps\./);

  assert.deepEqual(extensions.map(kindOf).sort(), EXTENSIONS);
  assert.equal(app.dependencies, EXTENSIONS.length, "The app does not build every extension.");
  assert(parseFloat(app.oldestIos) < 18, `The app needs iOS ${app.oldestIos}.`);
  for (const extension of extensions) {
    const { id, oldestIos, entitlements, files, shieldGroup, build, info } = extension;
    assert(id.startsWith(`${appId}.`), `${id} is not under the app's id.`);
    assert.equal(oldestIos, app.oldestIos, `${id} needs iOS ${oldestIos}.`);
    assert.deepEqual(entitlements[GROUPS], [group], `${id} is not in the app's group.`);
    assert.equal(build, app.info.CFBundleVersion, `${id} has another build number than the app.`);
    if (kindOf(extension) === WIDGETS) continue;
    assert.equal(entitlements[SCREEN_TIME], true, `${id} may not use Screen Time.`);
    assert.equal(shieldGroup, group, `${id} does not read the app's group.`);
    assert(info.REACT_NATIVE_DEVICE_ACTIVITY_APP_GROUP, `${id} is not told the group's name.`);
    assert(files.includes("Shared.swift"), `${id} lacks its sources.`);
  }
}

/** @type {() => void} */
export function checkIosModules() {
  const atLaunch = linkedModules("apple").flatMap((one) => one.appDelegateSubscribers ?? []);
  assert(atLaunch.includes("PrivatePhotosSubscriber"), "iCloud would back up the photos.");
}

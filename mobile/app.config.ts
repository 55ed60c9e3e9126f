import type { ExpoConfig } from "expo/config";

import { buildNumberFrom, idFrom } from "./plugins/settings";
import { widgetPlugins } from "./plugins/widgets";

// Expo compiles only this file, so it cannot import constants/theme.
const GROUND = "#0a0a0a";
const ORANGE = "#FF3D00";

const bundleIdentifier = idFrom(process.env, "APPLE_BUNDLE_ID");
const googleClient = idFrom(process.env, "EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID");
const buildNumber = buildNumberFrom(process.env);

const microphonePermission = "The microphone lets you dictate instead of typing.";
const faceIDPermission = "Face ID unlocks your journal.";

const config: ExpoConfig = {
  name: "Habit Coach",
  slug: "habit-coach",
  scheme: "habitcoach",
  version: "0.1.0",
  orientation: "portrait",
  userInterfaceStyle: "dark",
  backgroundColor: GROUND,
  icon: "./assets/icon.png",
  web: { output: "single", bundler: "metro", favicon: "./assets/favicon.png" },
  ios: {
    bundleIdentifier,
    buildNumber: String(buildNumber),
    appleTeamId: idFrom(process.env, "APPLE_TEAM_ID"),
    deploymentTarget: "16.4",
    usesAppleSignIn: true,
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: idFrom(process.env, "PLAY_PACKAGE_NAME"),
    versionCode: buildNumber,
    // Keeps the diary out of the phone's Google backup.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: "./assets/ring.png",
      monochromeImage: "./assets/ring.png",
      backgroundColor: GROUND,
    },
    // The blocker's permissions are in its own manifest.
    permissions: [
      "android.permission.health.READ_SLEEP",
      "android.permission.health.WRITE_MINDFULNESS",
      "android.permission.POST_NOTIFICATIONS",
      "android.permission.USE_BIOMETRIC",
      "com.android.vending.BILLING",
    ],
    // expo-screen-capture asks for this to detect screenshots, which the app does not do.
    blockedPermissions: ["android.permission.READ_MEDIA_IMAGES"],
  },
  plugins: [
    // First, because the plugin that is listed first has the last word.
    "./plugins/no-push",
    "expo-router",
    ["expo-build-properties", { android: { minSdkVersion: 26 } }],
    [
      "expo-splash-screen",
      { image: "./assets/ring.png", imageWidth: 200, backgroundColor: GROUND },
    ],
    ["./plugins/storage-size", { megabytes: 512 }],
    ["expo-secure-store", { faceIDPermission }],
    ["expo-local-authentication", { faceIDPermission }],
    "expo-apple-authentication",
    [
      "@react-native-google-signin/google-signin",
      { iosUrlScheme: `com.googleusercontent.apps.${googleClient.split(".")[0]}` },
    ],
    "expo-iap",
    [
      "@kingstinct/react-native-healthkit",
      {
        NSHealthShareUsageDescription: "Your sleep times set your reminder to before bedtime.",
        NSHealthUpdateUsageDescription: "Each finished reflection is saved as mindful minutes.",
        background: false,
      },
    ],
    ["./plugins/privacy-policy", { url: idFrom(process.env, "EXPO_PUBLIC_PRIVACY_URL") }],
    ["expo-notifications", { icon: "./assets/notification.png", color: ORANGE }],
    [
      "expo-speech-recognition",
      {
        microphonePermission,
        speechRecognitionPermission: "Speech recognition turns what you dictate into text.",
        androidSpeechServicePackages: [
          "com.google.android.googlequicksearchbox",
          "com.google.android.as",
          "com.google.android.tts",
        ],
      },
    ],
    [
      "expo-image-picker",
      {
        microphonePermission,
        photosPermission: "Choose a photo to keep with a reflection.",
        cameraPermission: "Take a photo to keep with a reflection.",
      },
    ],
    ["expo-audio", { microphonePermission, enableBackgroundPlayback: false }],
    ...widgetPlugins,
    "./plugins/private-pictures",
    [
      "react-native-device-activity",
      { appGroup: `group.${bundleIdentifier}`, copyToTargetFolder: false },
    ],
    "./plugins/shield-sources",
  ],
};

// The web app needs none of the phone's plugins, and expo-iap's prints whenever it is loaded.
export default process.env.WEB_ONLY ? { ...config, plugins: ["expo-router"] } : config;

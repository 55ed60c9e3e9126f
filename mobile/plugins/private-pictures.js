const { AndroidConfig, withAndroidManifest } = require("expo/config-plugins");

const PROVIDER = "com.reactnativeandroidwidget.RNWidgetImageProvider";

/**
 * The widget library lets any app read its pictures, which show habit names.
 * This closes it, and modules/home-screen opens it to launchers alone.
 * @type {import("expo/config-plugins").ConfigPlugin}
 */
module.exports = (config) =>
  withAndroidManifest(config, (mod) => {
    AndroidConfig.Manifest.ensureToolsAvailable(mod.modResults);
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    const closed = {
      "android:name": PROVIDER,
      "android:authorities": "${applicationId}.rnwidget.imageprovider",
      "android:exported": "false",
      "android:grantUriPermissions": "true",
      "tools:replace": "android:exported",
    };
    const others = (application.provider ?? []).filter(({ $ }) => $["android:name"] !== PROVIDER);
    application.provider = [...others, { $: closed }];
    return mod;
  });

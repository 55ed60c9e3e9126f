const { AndroidConfig, withAndroidManifest } = require("expo/config-plugins");

/**
 * Tells modules/health-privacy where the policy is. The two take the place of
 * react-native-health-connect's own plugin, which sends the privacy link to the main screen.
 * @type {import("expo/config-plugins").ConfigPlugin<{ url: string }>}
 */
module.exports = (config, { url }) =>
  withAndroidManifest(config, (mod) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    const name = "expo.modules.healthprivacy.POLICY_URL";
    AndroidConfig.Manifest.addMetaDataItemToMainApplication(application, name, url);
    return mod;
  });

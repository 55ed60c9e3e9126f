const {
  createConfig,
} = require("react-native-device-activity/config-plugin/createExpoTargetConfig");

/**
 * A Screen Time extension that runs on the oldest iOS that the app does.
 * @type {(type: string) => (config: import("expo/config").ExpoConfig) => object}
 */
const shieldTarget = (type) => (config) => ({
  ...createConfig(type)(config),
  deploymentTarget: config.ios.deploymentTarget,
});

module.exports = { shieldTarget };

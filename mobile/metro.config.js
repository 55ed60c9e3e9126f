const { getDefaultConfig } = require("expo/metro-config");

const { refuseUnready } = require("./plugins/release");

const config = getDefaultConfig(__dirname);
const { getTransformOptions } = config.transformer;

// Xcode and Gradle both bundle through here, so no release build can skip the check.
config.transformer.getTransformOptions = (entries, build, ...rest) => {
  if (!build.dev && build.platform !== "web") refuseUnready(process.env, build.platform);
  return getTransformOptions(entries, build, ...rest);
};

module.exports = config;

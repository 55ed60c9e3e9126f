const { cpSync, readdirSync } = require("node:fs");
const { basename, dirname, join } = require("node:path");

const { withDangerousMod } = require("expo/config-plugins");

/**
 * Copies the library's Screen Time extensions into targets/. Its own copy step would
 * also overwrite each target's settings, and so require iOS 18.
 * @type {import("expo/config-plugins").ConfigPlugin}
 */
module.exports = (config) =>
  withDangerousMod(config, [
    "ios",
    (mod) => {
      const library = dirname(require.resolve("react-native-device-activity/app.plugin.js"));
      for (const name of readdirSync(join(library, "targets"))) {
        const target = join(mod.modRequest.projectRoot, "targets", name);
        cpSync(join(library, "targets", name), target, {
          recursive: true,
          filter: (file) => basename(file) !== "expo-target.config.js",
        });
        cpSync(join(library, "ios/Shared.swift"), join(target, "Shared.swift"));
      }
      return mod;
    },
  ]);

const { withEntitlementsPlist } = require("expo/config-plugins");

/**
 * Reminders are local, but the notification and widget plugins both ask for remote push.
 * @type {import("expo/config-plugins").ConfigPlugin}
 */
module.exports = (config) =>
  withEntitlementsPlist(config, (mod) => {
    delete mod.modResults["aps-environment"];
    return mod;
  });

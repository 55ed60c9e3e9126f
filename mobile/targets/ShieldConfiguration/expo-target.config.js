module.exports = require("../../plugins/shield-target").shieldTarget("shield-configuration");

module.exports = require("../../plugins/shield-target").shieldTarget("shield-action");

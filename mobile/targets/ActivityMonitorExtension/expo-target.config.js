module.exports = require("../../plugins/shield-target").shieldTarget("device-activity-monitor");

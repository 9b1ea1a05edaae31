const { withEntitlementsPlist } = require("expo/config-plugins");

/** Every reminder is local, so the push entitlement that expo-notifications adds is removed. */
module.exports = (config) =>
  withEntitlementsPlist(config, (modConfig) => {
    delete modConfig.modResults["aps-environment"];
    return modConfig;
  });

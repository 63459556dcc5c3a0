const { withEntitlementsPlist } = require('expo/config-plugins');

// expo-widgets asks for push notifications even when they are off. List this before it: later plugins act first.
module.exports = (config) =>
  withEntitlementsPlist(config, (entitlements) => {
    delete entitlements.modResults['aps-environment'];
    return entitlements;
  });

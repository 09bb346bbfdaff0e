const { withEntitlementsPlist } = require('expo/config-plugins');

/**
 * expo-notifications always adds the push entitlement, but the app's alerts are local.
 *
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = function withNoPushEntitlement(config) {
  return withEntitlementsPlist(config, (entitlementsConfig) => {
    delete entitlementsConfig.modResults['aps-environment'];
    return entitlementsConfig;
  });
};

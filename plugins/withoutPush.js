const { withEntitlementsPlist } = require('expo/config-plugins');

// expo-notifications always asks for Apple's push entitlement, which local reminders do not need.
// Plugins run last to first, so this one is listed before it.
module.exports = (config) =>
    withEntitlementsPlist(config, (entitlements) => {
        delete entitlements.modResults['aps-environment'];
        return entitlements;
    });

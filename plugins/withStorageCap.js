const { withGradleProperties } = require('expo/config-plugins');

const key = 'AsyncStorage_db_size_in_MB';

// Android's default of 6 MB fills up in under three years of daily practice.
module.exports = (config) =>
    withGradleProperties(config, (gradle) => {
        gradle.modResults = [...gradle.modResults.filter((entry) => entry.key !== key), { type: 'property', key, value: '256' }];
        return gradle;
    });

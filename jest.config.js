const ES_MODULE_PACKAGES = [
    'react-native',
    '@react-native',
    'expo',
    '@expo',
    'react-redux',
    '@reduxjs',
    'immer',
    'gifted-charts-core',
    'standard-navigation',
    '@shopify/flash-list',
];

const phone = (platform) => ({
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/test/screens/**/*.test.ts?(x)', '<rootDir>/platform/**/*.test.ts'],
    resolver: 'react-native-worklets/jest/resolver.js',
    setupFilesAfterEnv: ['<rootDir>/test/support/setupProperties.ts', '<rootDir>/test/support/setupPhone.ts'],
    transformIgnorePatterns: [
        `/node_modules/(?!${ES_MODULE_PACKAGES.join('|')})`,
        '/node_modules/(react-native-(reanimated|worklets)/plugin|@react-native/babel-preset)/',
    ],
});

module.exports = {
    // On a cold cache the first screen test also compiles the app.
    testTimeout: 400_000,
    workerIdleMemoryLimit: '1500MB',
    projects: [
        {
            displayName: 'rules',
            testMatch: ['<rootDir>/{src,dev}/**/*.test.ts'],
            setupFilesAfterEnv: ['<rootDir>/test/support/setupProperties.ts'],
        },
        phone('ios'),
        phone('android'),
    ],
};

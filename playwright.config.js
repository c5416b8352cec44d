const { defineConfig } = require('@playwright/test');

const launchOptions = require('./scripts/chromium');

module.exports = defineConfig({
    projects: [
        { name: 'browser', testDir: 'test/browser' },
        { name: 'release', testDir: 'test/release' },
        { name: 'screenshots', testDir: 'scripts' },
    ],
    globalSetup: './test/support/serveDevExport.js',
    fullyParallel: true,
    forbidOnly: true,
    retries: process.env.CI ? 1 : 0,
    timeout: 120_000,
    expect: { timeout: 15_000 },
    reporter: 'list',
    use: {
        launchOptions,
        actionTimeout: 20_000,
        baseURL: process.env.DEV_EXPORT_URL,
        viewport: { width: 390, height: 844 },
        locale: 'en-US',
        timezoneId: 'UTC',
    },
});

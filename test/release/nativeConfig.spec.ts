import { execSync } from 'node:child_process';
import { existsSync } from 'node:fs';

import { expect, test } from '@playwright/test';

test('the native settings are those that the stores will see', () => {
    const config = JSON.parse(execSync('npm run -s expo -- config --type introspect --json', { encoding: 'utf8' }));
    const { ios, android } = config._internal.modResults;
    const { manifest } = android.manifest;
    const permissions = (isBlocked) =>
        manifest['uses-permission']
            .filter(({ $ }) => ($['tools:node'] === 'remove') === isBlocked)
            .map(({ $ }) => $['android:name'].split('.').at(-1));

    expect([config.ios.bundleIdentifier, config.android.package]).toEqual(['app.hitofuri.log', 'app.hitofuri.log']);
    expect([config.icon, config.android.adaptiveIcon.foregroundImage, config.web.favicon].map(existsSync)).toEqual([
        true,
        true,
        true,
    ]);

    expect(ios.infoPlist.CFBundleLocalizations).toEqual(['en', 'ja']);
    expect(ios.infoPlist['UISupportedInterfaceOrientations~ipad']).toHaveLength(4);
    expect(ios.infoPlist.RCTAsyncStorageExcludeFromBackup).toBe(true);
    expect(Object.keys(ios.infoPlist).filter((key) => key.endsWith('UsageDescription'))).toEqual([]);
    expect(ios.entitlements).toEqual({});

    expect(manifest.application[0].$).toMatchObject({
        'android:allowBackup': 'false',
        'android:localeConfig': '@xml/locales_config',
    });
    expect(manifest.application[0].activity[0].$['android:screenOrientation']).toBe('unspecified');
    expect(android.gradleProperties).toContainEqual({ type: 'property', key: 'AsyncStorage_db_size_in_MB', value: '256' });
    expect(permissions(false).sort()).toEqual(['BILLING', 'INTERNET', 'VIBRATE']);
    expect(permissions(true).sort()).toEqual(['READ_EXTERNAL_STORAGE', 'RECEIVE', 'SYSTEM_ALERT_WINDOW', 'WRITE_EXTERNAL_STORAGE']);
});

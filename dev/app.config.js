const path = require('node:path');

const { expo } = require('../app.json');

const fromRoot = (asset) => path.resolve(__dirname, '..', asset);

// Native settings are left out: this root is served to browsers and Expo Go, never compiled.
const { name, slug, version, scheme, orientation, userInterfaceStyle, web } = expo;

module.exports = {
    name,
    slug,
    version,
    scheme,
    orientation,
    userInterfaceStyle,
    platforms: ['ios', 'android', 'web'],
    icon: fromRoot(expo.icon),
    ios: { supportsTablet: true },
    web: { ...web, favicon: fromRoot(web.favicon) },
};

const { expo } = require('../app.json');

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
    icon: `../${expo.icon}`,
    ios: { supportsTablet: true },
    web: { ...web, favicon: `../${web.favicon}` },
};

const PhoneEnvironment = require('@react-native/jest-preset/jest/react-native-env');

const HOME_ZONE = Intl.DateTimeFormat().resolvedOptions().timeZone;

/** Gives a test `setTimeZone`. A test's own `process.env` is a copy, so setting `TZ` there changes nothing. */
module.exports = class TimeZoneEnvironment extends PhoneEnvironment {
    async setup() {
        await super.setup();
        this.global.setTimeZone = (zone) => (process.env.TZ = zone);
    }

    async teardown() {
        process.env.TZ = HOME_ZONE;
        await super.teardown();
    }
};

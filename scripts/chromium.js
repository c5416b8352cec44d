const which = require('which');

/** Playwright's launch options for the Chromium that is already installed. */
module.exports = {
    executablePath: process.env.CHROMIUM_PATH ?? which.sync('chromium'),
    args: ['--disable-gpu', '--disable-quic', '--disable-background-networking', '--disable-component-update', '--disable-sync'],
};

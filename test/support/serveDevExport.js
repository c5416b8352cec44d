const serve = require('../../scripts/serve');

module.exports = async function serveDevExport() {
    const { url, close } = await serve('dev/dist');
    process.env.DEV_EXPORT_URL = url;
    return close;
};

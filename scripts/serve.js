const { once } = require('node:events');
const { createServer } = require('node:http');

const handler = require('serve-handler');

/** Serves a web export on a free loopback port, as a static host would. */
module.exports = async function serve(folder) {
    const options = { public: folder, etag: true, rewrites: [{ source: '**', destination: '/index.html' }] };
    const server = createServer((request, response) => handler(request, response, options)).listen(0, '127.0.0.1');
    await once(server, 'listening');
    return { url: `http://127.0.0.1:${server.address().port}`, close: () => server.close().closeAllConnections() };
};

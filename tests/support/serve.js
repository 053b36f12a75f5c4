const { createServer } = require('node:http');
const { join } = require('node:path');

const sirv = require('sirv');

/** Serves the web export on a free loopback port. */
exports.serveExport = () =>
  new Promise((resolve) => {
    const server = createServer(sirv(join(__dirname, '../../dist')));
    server.listen(0, '127.0.0.1', () =>
      resolve({ url: `http://127.0.0.1:${server.address().port}/`, close: () => server.close() }),
    );
  });

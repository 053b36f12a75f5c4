const { createServer } = require('node:http');
const { join } = require('node:path');

const sirv = require('sirv');

/** Serves a project's web export on a free loopback port. */
exports.serveExport = (project = join(__dirname, '../..')) =>
  new Promise((resolve) => {
    const server = createServer(sirv(join(project, 'dist')));
    server.listen(0, '127.0.0.1', () =>
      resolve({ url: `http://127.0.0.1:${server.address().port}/`, close: () => server.close() }),
    );
  });

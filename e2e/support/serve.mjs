// Serves a single-page web export on the loopback interface: serve.mjs DIRECTORY PORT
import { readFile } from 'node:fs/promises';
import { createServer } from 'node:http';
import { join, normalize } from 'node:path';

const [directory, port] = process.argv.slice(2);

createServer(async (request, response) => {
  const { pathname } = new URL(request.url, 'http://localhost');
  try {
    response.end(await readFile(join(directory, normalize(decodeURIComponent(pathname)))));
  } catch {
    // Any path that is not a file is a route of the app.
    response.setHeader('Content-Type', 'text/html');
    response.end(await readFile(join(directory, 'index.html')));
  }
}).listen(port, 'localhost');

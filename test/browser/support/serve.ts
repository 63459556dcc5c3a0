import { once } from 'node:events';
import { createServer } from 'node:http';
import sirv from 'sirv';

/** A plain static server. Resolves to the function that stops it, which has its `url`. */
export async function serveFolder(folder, port) {
  const server = createServer(sirv(folder, { dev: true })).listen(port, 'localhost');
  await once(server, 'listening');
  const url = `http://localhost:${server.address().port}`;
  return Object.assign(() => server.close().closeAllConnections(), { url });
}

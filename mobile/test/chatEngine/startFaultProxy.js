import { once } from 'node:events';
import { connect, createServer } from 'node:net';

/** A loopback TCP proxy to `targetUrl`. A fault affects the connections open at that moment. */
export async function startFaultProxy(targetUrl) {
  const { hostname, port } = new URL(targetUrl);
  const links = new Set();

  function closeLink(link) {
    links.delete(link);
    link.client.destroy();
    link.upstream.destroy();
  }

  const listener = createServer({ noDelay: true }, (client) => {
    const upstream = connect({ host: hostname, port, noDelay: true });
    const link = { client, upstream, dropsRequests: false, dropsResponses: false };
    links.add(link);
    client.on('data', (chunk) => link.dropsRequests || upstream.write(chunk));
    upstream.on('data', (chunk) => link.dropsResponses || client.write(chunk));
    for (const socket of [client, upstream]) {
      socket.on('error', () => closeLink(link)).on('close', () => closeLink(link));
    }
  }).listen(0, '127.0.0.1');
  await once(listener, 'listening');

  function dropTraffic(directions) {
    for (const link of links) Object.assign(link, directions);
  }

  return {
    url: `http://127.0.0.1:${listener.address().port}`,
    disconnect: () => links.forEach(closeLink),
    /** The server stores what it receives, but its acks and events never arrive. */
    dropResponses: () => dropTraffic({ dropsResponses: true }),
    /** A dead link that both ends still consider open. */
    dropEverything: () => dropTraffic({ dropsRequests: true, dropsResponses: true }),
    stop() {
      links.forEach(closeLink);
      listener.close();
    },
  };
}

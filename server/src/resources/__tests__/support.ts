import { once } from 'node:events';
import { createServer, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';

export const item = (title, link, more = '') =>
  `<item><title>${title}</title><link>${link}</link>${more}</item>`;

export const rss = (items: string[], encoding = 'UTF-8') =>
  `<?xml version="1.0" encoding="${encoding}"?>
<rss version="2.0"><channel><title>News</title>${items.join('')}</channel></rss>`;

/** A site on the loopback address. A test sets its `pages`; any other path is a 404. */
export async function openSite() {
  const pages: Record<string, string | Buffer | ((response: ServerResponse) => unknown)> = {};
  const visits: string[] = [];
  const server = createServer(({ url = '' }, response) => {
    visits.push(url);
    const page = pages[url];
    if (typeof page === 'function') page(response);
    else response.writeHead(page ? 200 : 404).end(page);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const url = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
  return { url, pages, visits, close: () => server.close().closeAllConnections() };
}

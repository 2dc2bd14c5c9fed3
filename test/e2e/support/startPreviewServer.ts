import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import path from 'node:path';
import serveStatic from 'serve-static';

const PREVIEW_DIRECTORY =
  process.env.PREVIEW_DIRECTORY ?? path.join(__dirname, '../../../dev/dist');

/** Serves the exported preview on a free port. */
export async function startPreviewServer() {
  if (!existsSync(path.join(PREVIEW_DIRECTORY, 'index.html'))) {
    throw new Error(`${PREVIEW_DIRECTORY} has no index.html. Run "npm run build:preview".`);
  }
  const serveFile = serveStatic(PREVIEW_DIRECTORY, { dotfiles: 'allow' });
  const server = createServer((request, response) =>
    serveFile(request, response, () => response.writeHead(404).end()),
  );
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return {
    origin: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    close: () => server.close().closeAllConnections(),
  };
}

import { once } from 'node:events';
import { createServer, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';

import { createReply } from './createReply';
import { type Reply, REPLY_DELAY_MS } from './reply';

export interface WeatherServer {
  origin: string;
  close: () => Promise<void>;
}

function sendReply(response: ServerResponse, { status, headers, body, delivery }: Reply): void {
  const sendAll = () => response.writeHead(status, headers).end(body);
  const sendHalf = (onSent?: () => void) =>
    response.writeHead(status, headers).write(body.slice(0, body.length / 2), onSent);
  const resetConnection = () => response.socket?.resetAndDestroy();

  switch (delivery) {
    case 'complete':
      sendAll();
      break;
    case 'delayed':
      setTimeout(sendAll, REPLY_DELAY_MS).unref();
      break;
    case 'stallBeforeHeaders':
      break;
    case 'stallInBody':
      sendHalf();
      break;
    case 'resetBeforeHeaders':
      resetConnection();
      break;
    case 'resetInBody':
      sendHalf(resetConnection);
      break;
  }
}

/** Starts a fake Open-Meteo server. Port 0 selects a free port. */
export async function startWeatherServer({
  port = 0,
  host = '127.0.0.1',
}: { port?: number; host?: string } = {}): Promise<WeatherServer> {
  const server = createServer((request, response) => {
    sendReply(response, createReply(`http://localhost${request.url}`, Date.now()));
  });
  await once(server.listen(port, host), 'listening');
  return {
    origin: `http://${host}:${(server.address() as AddressInfo).port}`,
    close: async () => {
      server.close();
      // Stalled replies would otherwise keep the server open.
      server.closeAllConnections();
      await once(server, 'close');
    },
  };
}

import { createServer, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';

import { getLocalUrl } from '../ports';
import { listenOnPort } from '../stack/network';

/** Serves `listener` on a free loopback port. */
export async function startLocalServer(listener: RequestListener) {
  const server = await listenOnPort(createServer(listener), 0);
  return {
    url: getLocalUrl((server.address() as AddressInfo).port),
    stop: () => void server.close().closeAllConnections(),
  };
}

import { once } from 'node:events';
import { connect, createServer, type Server } from 'node:net';
import { pipeline } from 'node:stream';

import { LOOPBACK_HOST } from '../ports';

interface Listenable<Result extends Server> {
  listen(port: number, host: string): Result;
}

export async function listenOnPort<Result extends Server>(
  listenable: Listenable<Result>,
  port: number,
  host = LOOPBACK_HOST,
): Promise<Result> {
  const server = listenable.listen(port, host);
  await once(server, 'listening');
  return server;
}

/** Forwards connections from `port` on the local address `host` to the same port on loopback. */
export async function forwardPort(host: string, port: number): Promise<void> {
  const server = createServer((socket) => {
    pipeline(socket, connect(port, LOOPBACK_HOST), socket, () => socket.destroy());
  });
  await listenOnPort(server, port, host);
}

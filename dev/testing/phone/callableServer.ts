import { once } from 'node:events';
import type { AddressInfo } from 'node:net';

import type { User } from '@shelfroute/core/records/user';
import express from 'express';
import { connectFunctionsEmulator, type Functions } from 'firebase/functions';
import type { CallableFunction } from 'firebase-functions/v2/https';
import { onTestFinished } from 'vitest';

import { LOOPBACK_HOST } from '../../ports';
import { callAs } from '../functionHarness';
import { createProjectClients } from './emulatorProject';

type Callable = CallableFunction<unknown, Promise<unknown>>;

/** Returns a Functions client whose calls run the real `callables` in this process, as `user`. */
export async function serveCallables(
  user: User,
  callables: Record<string, Callable>,
): Promise<Functions> {
  const app = express().use(express.json());
  for (const [name, callable] of Object.entries(callables))
    app.post(`/:project/:region/${name}`, async (request, response) => {
      response.json({ result: await callAs(user, callable, request.body.data) });
    });
  const server = app.listen(0, LOOPBACK_HOST);
  await once(server, 'listening');
  onTestFinished(() => void server.close());

  const { functions } = createProjectClients();
  connectFunctionsEmulator(functions, LOOPBACK_HOST, (server.address() as AddressInfo).port);
  return functions;
}

import { once } from 'node:events';
import { createServer, type IncomingMessage, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import { setTimeout as sleep } from 'node:timers/promises';

import { LOOPBACK_HOST } from '../../ports';

/**
 * - `reset`: the request never reaches the server.
 * - `lost_acknowledgement`: the server applies it, and the response is lost.
 * - `stall`: it is held until `releaseRequests`, and then answered.
 * - `late_delivery`: the client gives up, and the server applies it at `releaseRequests`.
 * - `captive_portal`: a web page answers 200 in place of the server.
 */
export const NETWORK_FAULTS = [
  'reset',
  'lost_acknowledgement',
  'stall',
  'late_delivery',
  'captive_portal',
] as const;
export type NetworkFault = (typeof NETWORK_FAULTS)[number];

interface HeldRequest {
  response: ServerResponse;
  forward: () => Promise<void>;
}

/** A loopback HTTP proxy in front of one emulator, which breaks requests on demand. */
export class FaultProxy {
  /** Each request takes the next entry; null lets it pass. */
  nextFaults: (NetworkFault | null)[] = [];
  /** Applies when `nextFaults` is empty. */
  defaultFault: NetworkFault | null = null;
  latencyMs = 0;
  /** Receives the body of each request that the server accepted, before the client's response. */
  onAccepted?: (body: string) => Promise<void>;

  private heldRequests: HeldRequest[] = [];
  private readonly activeHandlers = new Set<Promise<unknown>>();
  private readonly server = createServer((request, response) => {
    const handler = this.handleRequest(request, response)
      .catch(() => response.destroy())
      .finally(() => this.activeHandlers.delete(handler));
    this.activeHandlers.add(handler);
  });

  private constructor(private readonly targetAddress: string) {}

  /** `targetAddress` is the `host:port` of an emulator. */
  static async start(targetAddress: string): Promise<FaultProxy> {
    const proxy = new FaultProxy(targetAddress);
    await once(proxy.server.listen(0, LOOPBACK_HOST), 'listening');
    return proxy;
  }

  get port(): number {
    return (this.server.address() as AddressInfo).port;
  }

  /** The number of held requests whose client still waits. */
  get stalledCount(): number {
    return this.heldRequests.filter(({ response }) => !response.destroyed).length;
  }

  /** Turns every stalled request into a late delivery, and waits for the others to complete. */
  async disconnectClients(): Promise<void> {
    await Promise.all(this.activeHandlers);
    this.heldRequests.forEach(({ response }) => response.destroy());
  }

  /** Forwards the held requests newest first, so that an old write arrives after a newer one. */
  async releaseRequests(): Promise<void> {
    const requests = this.heldRequests.reverse();
    this.heldRequests = [];
    for (const { forward } of requests) await forward();
  }

  close(): void {
    this.server.close();
    this.server.closeAllConnections();
  }

  private async handleRequest(request: IncomingMessage, response: ServerResponse): Promise<void> {
    const fault = this.nextFaults.length > 0 ? this.nextFaults.shift() : this.defaultFault;
    const body = await text(request);
    const forward = () => this.forwardRequest(request, body, response);
    switch (fault) {
      case 'reset':
        return void response.destroy();
      case 'captive_portal':
        return void response.writeHead(200, { 'Content-Type': 'text/html' }).end('<h1>Wi-Fi</h1>');
      case 'lost_acknowledgement':
        await this.forwardRequest(request, body, null);
        return void response.destroy();
      case 'late_delivery':
      case 'stall':
        this.heldRequests.push({ response, forward });
        if (fault === 'late_delivery') response.destroy();
        return;
      default:
        if (this.latencyMs > 0) await sleep(this.latencyMs);
        return forward();
    }
  }

  private async forwardRequest(
    { method, url, headers }: IncomingMessage,
    body: string,
    response: ServerResponse | null,
  ): Promise<void> {
    const { authorization } = headers;
    const result = await fetch(`http://${this.targetAddress}${url}`, {
      method,
      headers: {
        'Content-Type': headers['content-type'] ?? 'application/json',
        ...(authorization && { authorization }),
      },
      body,
    });
    const resultBody = await result.text();
    if (result.ok) await this.onAccepted?.(body);
    if (response && !response.destroyed)
      response.writeHead(result.status, { 'Content-Type': 'application/json' }).end(resultBody);
  }
}

/** Every local server listens on this address only. */
export const LOOPBACK_HOST = '127.0.0.1';
/** The `demo-` prefix keeps the Firebase CLI and SDKs away from real projects. */
export const PROJECT_ID = 'demo-shelfroute';

const BASE_PORT = 21_000;

/** Returns the ports of one stack. Stacks whose offsets differ by 20 or more can run at once. */
export function getPorts(offset: number) {
  const firstPort = BASE_PORT + offset;
  return {
    panel: firstPort,
    phone: firstPort + 1,
    inbox: firstPort + 2,
    smtp: firstPort + 3,
    objectServer: firstPort + 4,
    auth: firstPort + 5,
    firestore: firstPort + 6,
    functions: firstPort + 7,
    firestoreWebsocket: firstPort + 8,
    hub: firstPort + 9,
    logging: firstPort + 10,
    eventarc: firstPort + 11,
    tasks: firstPort + 12,
  };
}

export type Ports = ReturnType<typeof getPorts>;

export function getLocalUrl(port: number): string {
  return `http://${LOOPBACK_HOST}:${port}`;
}

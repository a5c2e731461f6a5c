import { onLog } from 'firebase/app';
import { disableNetwork, enableNetwork, type Firestore } from 'firebase/firestore';
import { onTestFinished } from 'vitest';

/** How the SDK reports the invalid length prefix of a corrupt gRPC stream. */
const CORRUPT_STREAM_PATTERN = /FirebaseError.*Received message larger than max/;

const clients = new Set<Firestore>();

async function reopenStream(firestore: Firestore): Promise<void> {
  await disableNetwork(firestore);
  await enableNetwork(firestore);
}

onLog(
  ({ message }) => {
    if (CORRUPT_STREAM_PATTERN.test(message))
      clients.forEach((client) => void reopenStream(client));
  },
  { level: 'error' },
);

/**
 * The emulator can corrupt a listen stream that has two responses due at once. The SDK would then
 * reconnect after about a minute; until the test ends, `firestore` reconnects immediately instead.
 */
export function reopenCorruptStreams(firestore: Firestore): void {
  clients.add(firestore);
  onTestFinished(() => void clients.delete(firestore));
}

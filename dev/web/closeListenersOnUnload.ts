import { disableNetwork, type Firestore } from 'firebase/firestore';

/**
 * The emulator keeps the listeners of a closed page and reruns their queries on every commit,
 * so each reload would make all later writes slower.
 */
export function closeListenersOnUnload(firestore: Firestore): void {
  window.addEventListener('pagehide', () => void disableNetwork(firestore));
}

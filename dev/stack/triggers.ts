import { getLocalUrl, getPorts } from '../ports';

/** Turns the Functions emulator's Firestore triggers on or off, so that a seed does not run them. */
export async function setTriggersEnabled(portOffset: number, isEnabled: boolean): Promise<void> {
  const action = isEnabled ? 'enableBackgroundTriggers' : 'disableBackgroundTriggers';
  const url = `${getLocalUrl(getPorts(portOffset).hub)}/functions/${action}`;
  const response = await fetch(url, { method: 'PUT' });
  if (!response.ok) throw new Error(`PUT ${url} returned status ${response.status}`);
}

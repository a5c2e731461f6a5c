import { disableNetwork, enableNetwork, type Firestore } from 'firebase/firestore';

import type { FakeDeviceEvents } from '../../fakes/FakeDeviceEvents';
import { getPreviewState, subscribeToPreviewState } from './previewState';

/** Local files and the bundler's own assets stay reachable, as they do on a phone. */
function isBlocked(url: string | URL): boolean {
  const { protocol, origin } = new URL(url, location.href);
  return getPreviewState().isOffline && protocol.startsWith('http') && origin !== location.origin;
}

function interceptFetch(): void {
  const originalFetch = window.fetch.bind(window);
  window.fetch = (input, init) =>
    isBlocked(input instanceof Request ? input.url : input)
      ? Promise.reject(new TypeError('Failed to fetch: the preview is offline'))
      : originalFetch(input, init);
}

function interceptXmlHttpRequest(): void {
  window.XMLHttpRequest = class extends XMLHttpRequest {
    private url: string | URL = '';

    override open(method: string, url: string | URL, isAsync = true) {
      this.url = url;
      super.open(method, url, isAsync);
    }

    override send(body?: XMLHttpRequestBodyInit | null) {
      if (isBlocked(this.url)) setTimeout(() => this.dispatchEvent(new ProgressEvent('error')));
      else super.send(body);
    }
  };
}

/** Makes `isOffline` fail new requests, close Firestore's listeners and notify the app. */
export function installOfflineSwitch(firestore: Firestore, deviceEvents: FakeDeviceEvents): void {
  let wasOffline = false;

  function applyState() {
    const { isOffline } = getPreviewState();
    if (isOffline === wasOffline) return;
    wasOffline = isOffline;
    void (isOffline ? disableNetwork(firestore) : enableNetwork(firestore));
    deviceEvents.setOnline(!isOffline);
  }

  interceptFetch();
  interceptXmlHttpRequest();
  applyState();
  subscribeToPreviewState(applyState);
}

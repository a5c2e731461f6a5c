import { ExpoVideoPlayer } from '@shelfroute/mobile/adapters/ExpoVideoPlayer';
import { useExpoAudioPlayback } from '@shelfroute/mobile/adapters/useExpoAudioPlayback';
import { SignedUrlMediaStore } from '@shelfroute/mobile/services/SignedUrlMediaStore';
import type { AppDependencies } from '@shelfroute/mobile/types/dependencies';
import type { MediaStore } from '@shelfroute/mobile/types/files';
import { browserLocalPersistence } from 'firebase/auth';

import { closeListenersOnUnload } from '../../web/closeListenersOnUnload';
import { FakeMediaStore } from '../../FakeMediaStore';
import { uploadBlob } from '../../fakes/uploadBlob';
import { fakeBackgroundScheduler } from '../../fakes/fakeBackgroundScheduler';
import type { FakeDeviceEvents } from '../../fakes/FakeDeviceEvents';
import { FakeNotifier } from '../../fakes/FakeNotifier';
import { createEmulatorClients } from '../emulatorClients';
import { browserFileStore } from '../fakes/browserFileStore';
import { FakeCamera } from '../fakes/FakeCamera';
import { FakeMap } from '../fakes/FakeMap';
import {
  fakeBiometrics,
  fakeHaptics,
  fakeLocation,
  fakePermissions,
  fakeSecureStorage,
  openFakeDirections,
} from '../fakes/fakeSystem';
import { FakeVideoThumbnail } from '../fakes/FakeVideoThumbnail';
import { useFakeAudioRecorder } from '../fakes/useFakeAudioRecorder';
import { installOfflineSwitch } from './offlineSwitch';
import { getPreviewState } from './previewState';
import { switchableSqlDriver } from './switchableSqlDriver';

function createSwitchableMediaStore(realStore: MediaStore): MediaStore {
  const fakeStore = new FakeMediaStore(browserFileStore);

  function getSelectedStore(): MediaStore {
    const { mediaStore } = getPreviewState();
    if (mediaStore === 'real') return realStore;
    fakeStore.mode = mediaStore;
    return fakeStore;
  }

  return {
    put: (localUri, path, options) => getSelectedStore().put(localUri, path, options),
    remove: (path) => getSelectedStore().remove(path),
    // The fake store holds only the files that were uploaded while it was selected.
    getDownloadUrl: async (item) =>
      (await fakeStore.getDownloadUrl(item)) ?? realStore.getDownloadUrl(item),
  };
}

/** Real adapters where a browser can run them, and fakes for the rest. */
export function createPreviewDependencies(deviceEvents: FakeDeviceEvents): AppDependencies {
  const firebase = createEmulatorClients(browserLocalPersistence);
  installOfflineSwitch(firebase.firestore, deviceEvents);
  closeListenersOnUnload(firebase.firestore);

  return {
    firebase,
    sqlDriver: switchableSqlDriver,
    fileStore: browserFileStore,
    mediaStore: createSwitchableMediaStore(new SignedUrlMediaStore(firebase.functions, uploadBlob)),
    deviceEvents,
    backgroundScheduler: fakeBackgroundScheduler,
    notifier: new FakeNotifier(),
    location: fakeLocation,
    permissions: fakePermissions,
    Camera: FakeCamera,
    useAudioRecorder: useFakeAudioRecorder,
    useAudioPlayback: useExpoAudioPlayback,
    VideoPlayer: ExpoVideoPlayer,
    VideoThumbnail: FakeVideoThumbnail,
    get Map() {
      return getPreviewState().hasMap ? FakeMap : null;
    },
    openDirections: openFakeDirections,
    haptics: fakeHaptics,
    secureStorage: fakeSecureStorage,
    biometrics: fakeBiometrics,
  };
}

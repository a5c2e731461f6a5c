import '@expo/metro-runtime';

import { App } from '@shelfroute/mobile/App';
import { i18n } from '@shelfroute/mobile/locales/i18n';
import { registerRootComponent } from 'expo';

import { FakeDeviceEvents } from '../fakes/FakeDeviceEvents';
import { DevMenu } from './preview/DevMenu';
import { createPreviewDependencies } from './preview/previewDependencies';
import { emitBarcode, updatePreviewState } from './preview/previewState';
import { setLocalLocale } from './preview/setLocalLocale';

const deviceEvents = new FakeDeviceEvents();
const dependencies = createPreviewDependencies(deviceEvents);

i18n.on('languageChanged', (language) => {
  document.documentElement.lang = language;
});
window.previewControls = {
  updatePreviewState,
  emitBarcode,
  setLocale: (locale) => setLocalLocale(dependencies, locale),
  enterForeground: () => deviceEvents.enterForeground(),
  deleteFiles: () => dependencies.fileStore.deleteDirectory('media'),
};
registerRootComponent(() => (
  <>
    <App dependencies={dependencies} />
    <DevMenu firebase={dependencies.firebase} />
  </>
));

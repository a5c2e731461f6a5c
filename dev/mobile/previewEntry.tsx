import '@expo/metro-runtime';

import { App } from '@shelfroute/mobile/App';
import { registerRootComponent } from 'expo';

import { DevMenu } from './preview/DevMenu';
import { createPreviewDependencies } from './preview/previewDependencies';
import { emitBarcode, updatePreviewState } from './preview/previewState';

const dependencies = createPreviewDependencies();

window.previewControls = { updatePreviewState, emitBarcode };
registerRootComponent(() => (
  <>
    <App dependencies={dependencies} />
    <DevMenu firebase={dependencies.firebase} />
  </>
));

import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/module/web';
import { browserLocalPersistence } from 'firebase/auth';

import { startApp } from '@/startApp';

import { createBrowserServices } from './browser/createBrowserServices';
import { mountDevPanel } from './browser/panel/DevPanel';
import { exposeTestControls } from './browser/testControls';
import { createEmulatorBackend } from './firebase/emulatorBackend';

async function startBrowserApp() {
  await LoadSkiaWeb({ locateFile: (fileName) => `/wasm/${fileName}` });
  const app = startApp({
    ...createBrowserServices(),
    backend: createEmulatorBackend({ persistence: browserLocalPersistence }),
  });
  mountDevPanel(app);
  exposeTestControls(app);
}

void startBrowserApp();

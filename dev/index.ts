import { startApp } from '@/startApp';
import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/module/web';

import { createBrowserServices } from './browser/createBrowserServices';
import { exposeTestControls } from './browser/testControls';

async function startBrowserApp() {
  await LoadSkiaWeb({ locateFile: (fileName) => `/wasm/${fileName}` });
  const app = startApp(createBrowserServices());
  exposeTestControls(app);
}

void startBrowserApp();

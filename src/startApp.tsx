import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';

import type { AppServices } from '@/services/appServices';
import { AppContext } from '@/state/appContext';
import { createStores, type AppContextValue } from '@/state/createStores';

/** Starts the app on the given services. Every entry point calls this once. */
export function startApp(services: AppServices): AppContextValue {
  const appContext = createStores(services);
  const routes = require.context('../app', true, /\.tsx$/);

  registerRootComponent(function App() {
    return (
      <AppContext value={appContext}>
        <ExpoRoot context={routes} />
      </AppContext>
    );
  });
  return appContext;
}

import type { AppContextValue } from '@/state/createStores';

import { failCamera, feedPoses } from './camera/ScriptedPreview';
import { advanceScriptedTime } from './devClock';
import { deviceLog } from './deviceLog';
import { devSettings } from './devSettings';

/** Publishes `window.upcountDev`, through which the browser tests drive the stand-ins. */
export function exposeTestControls(app: AppContextValue): void {
  Object.assign(window, {
    upcountDev: { app, devSettings, deviceLog, feedPoses, failCamera, advanceScriptedTime },
  });
}

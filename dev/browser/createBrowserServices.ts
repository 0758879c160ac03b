import type { DeviceServices, TextFile } from '@/services/deviceServices';
import { createPortableServices } from '@/services/portableServices';

import { browserFeedback } from './browserFeedback';
import { BrowserTimePicker } from './BrowserTimePicker';
import { browserCamera } from './camera/browserCamera';
import { devClock } from './devClock';
import { deviceLog } from './deviceLog';
import { devSettings } from './devSettings';

export function createBrowserServices(): DeviceServices {
  return {
    ...createPortableServices(),
    clock: devClock,
    camera: browserCamera,
    feedback: browserFeedback,
    display: {
      keepAwake() {
        deviceLog.wakeLockCount += 1;
        return () => (deviceLog.wakeLockCount -= 1);
      },
      allowRotation: () => () => {},
    },
    reminders: {
      requestPermission: async () => devSettings.getState().areNotificationsAllowed,
      async replaceReminders(reminders) {
        deviceLog.reminders = reminders;
      },
    },
    TimePicker: BrowserTimePicker,
    // The dev panel holds the permissions that the system settings hold on a phone.
    async openSystemSettings() {
      deviceLog.settingsOpenCount += 1;
      document.querySelector('#dev-panel')?.setAttribute('open', '');
    },
    shareFile: downloadFile,
  };
}

async function downloadFile({ name, mimeType, content }: TextFile): Promise<void> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([content], { type: mimeType }));
  link.download = name;
  link.click();
  URL.revokeObjectURL(link.href);
}

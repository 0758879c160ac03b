import { Linking } from 'react-native';

import { createPhoneCamera } from './camera/phoneCamera';
import { createPhoneDisplay } from './display';
import { createPhoneFeedback } from './feedback';
import { createPhoneReminders } from './reminders';
import { shareFile } from './shareFile';
import { TimePicker } from './TimePicker';
import type { DeviceServices } from '../deviceServices';
import { createPortableServices } from '../portableServices';

export function createPhoneServices(): DeviceServices {
  const portableServices = createPortableServices();
  return {
    ...portableServices,
    camera: createPhoneCamera(portableServices.storage),
    feedback: createPhoneFeedback(),
    display: createPhoneDisplay(),
    reminders: createPhoneReminders(),
    TimePicker,
    openSystemSettings: () => Linking.openSettings(),
    shareFile,
  };
}

import type { Reminder, Tone } from '@/services/deviceServices';

interface DeviceLog {
  spokenTexts: string[];
  tones: Tone[];
  reminders: readonly Reminder[];
  wakeLockCount: number;
  settingsOpenCount: number;
}

/** What the app has asked of the device, for the dev panel and the browser tests. */
export const deviceLog: DeviceLog = {
  spokenTexts: [],
  tones: [],
  reminders: [],
  wakeLockCount: 0,
  settingsOpenCount: 0,
};

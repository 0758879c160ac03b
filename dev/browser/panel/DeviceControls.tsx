import { useStore } from 'zustand';

import { deviceLog } from '../deviceLog';
import { devSettings } from '../devSettings';
import { SettingSelect } from './SettingSelect';

const MS_PER_HOUR = 3_600_000;
const CAMERA_PERMISSIONS = [
  ['undetermined', 'Not asked'],
  ['granted', 'Allowed'],
  ['denied', 'Denied'],
] as const;
const NOTIFICATION_PERMISSIONS = [
  [true, 'Allowed'],
  [false, 'Denied'],
] as const;

/** A phone's system settings. The app sees a change as it would there: on returning to the foreground. */
export function DeviceControls() {
  const clockOffsetMs = useStore(devSettings, (settings) => settings.clockOffsetMs);
  return (
    <div onChange={() => document.dispatchEvent(new Event('visibilitychange'))}>
      <label>
        Clock offset, hours
        <input
          type="number"
          defaultValue={Math.round(clockOffsetMs / MS_PER_HOUR)}
          min={-99_999}
          max={99_999}
          onChange={({ target }) => {
            if (target.reportValidity())
              devSettings.setState({ clockOffsetMs: Number(target.value) * MS_PER_HOUR });
          }}
        />
      </label>
      <SettingSelect
        name="cameraPermission"
        label="Camera permission"
        options={CAMERA_PERMISSIONS}
      />
      <SettingSelect
        name="areNotificationsAllowed"
        label="Notifications"
        options={NOTIFICATION_PERMISSIONS}
      />
      <p>Next notification: {deviceLog.reminders[0]?.date.toLocaleString() ?? 'none'}</p>
    </div>
  );
}

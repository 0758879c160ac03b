import { useAppContext } from '../appContext';

/** The reminder turns on only once the system allows notifications. */
export function useSetReminderEnabled(): (isEnabled: boolean) => Promise<void> {
  const { services, stores } = useAppContext();

  async function offerSystemSettings() {
    const actionId = await stores.dialog.getState().showDialog({
      title: 'Notifications are off',
      message: 'Allow notifications for Upcount in your phone’s settings to get a reminder.',
      actions: [{ id: 'open-settings', label: 'Open settings' }],
      dismissLabel: 'Not now',
    });
    if (actionId === 'open-settings') await services.openSystemSettings();
  }

  return async function setReminderEnabled(isEnabled) {
    if (isEnabled && !(await services.reminders.requestPermission())) {
      await offerSystemSettings();
      return;
    }
    const { settings, updateSettings } = stores.settings.getState();
    updateSettings({ reminder: { ...settings.reminder, isEnabled } });
  };
}

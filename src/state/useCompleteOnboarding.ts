import { useAppContext } from './appContext';

export function useCompleteOnboarding(): (isAnonymous: boolean) => Promise<void> {
  const { stores } = useAppContext();

  return async function completeOnboarding(isAnonymous) {
    try {
      stores.profile.getState().setGuestAnonymous(isAnonymous);
    } catch {
      stores.dialog.getState().showAlert({
        title: 'Couldn’t save your choice',
        message: 'Free up some storage on your phone and try again.',
      });
      return;
    }
    await stores.cameraPermission.getState().requestPermission();
    stores.settings.getState().updateSettings({ isOnboarded: true });
  };
}

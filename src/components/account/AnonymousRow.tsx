import VenetianMask from 'lucide-react-native/icons/venetian-mask';
import { useState } from 'react';

import { GUEST_PROFILE_ID } from '@/domain/session';
import { getErrorMessage } from '@/state/account/errorMessages';
import { useAppStore } from '@/state/appContext';

import { SwitchListRow } from '../ui/ListRow';

export function AnonymousRow() {
  const profile = useAppStore('profile', (state) => state.profile);
  const setAnonymous = useAppStore('account', (state) => state.setAnonymous);
  const showAlert = useAppStore('dialog', (state) => state.showAlert);
  const [requestedValue, setRequestedValue] = useState<boolean | null>(null);

  // A failed change is reverted, not queued: the switch must not promise what others don't see yet.
  async function handleChange(isAnonymous: boolean) {
    setRequestedValue(isAnonymous);
    try {
      await setAnonymous(isAnonymous);
    } catch (error) {
      showAlert({ title: 'Couldn’t change Anonymous', message: getErrorMessage(error) });
    } finally {
      setRequestedValue(null);
    }
  }

  return (
    <SwitchListRow
      icon={VenetianMask}
      title="Anonymous"
      subtitle={
        profile.id === GUEST_PROFILE_ID
          ? 'Join leaderboards without a name'
          : `Appear as ${profile.anonLabel}`
      }
      value={requestedValue ?? profile.isAnonymous}
      isDisabled={requestedValue !== null}
      onChange={handleChange}
    />
  );
}

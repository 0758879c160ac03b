import LogIn from 'lucide-react-native/icons/log-in';
import UserRoundX from 'lucide-react-native/icons/user-round-x';

import { useAccountDeletion } from '@/state/account/useAccountDeletion';
import { useAppStore } from '@/state/appContext';

import { SignInButton } from './SignInButton';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';

/** Says why syncing has stopped. Renders nothing for a guest or a signed-in athlete. */
export function AccountStatusBanner() {
  const status = useAppStore('account', (state) => state.status);
  const { isDeleting, startDeletion } = useAccountDeletion();

  if (status === 'expired') {
    return (
      <Banner
        icon={LogIn}
        title="Your sign-in has expired"
        message="Your sessions are safe on this phone. Sign in again to sync them."
      >
        <SignInButton variant="secondary" />
      </Banner>
    );
  }
  if (status === 'deleted') {
    return (
      <Banner
        icon={UserRoundX}
        title="This account was deleted"
        message="Its sessions are still on this phone."
      >
        <Button
          label="Keep or erase them"
          variant="secondary"
          isLoading={isDeleting}
          onPress={startDeletion}
        />
      </Banner>
    );
  }
  return null;
}

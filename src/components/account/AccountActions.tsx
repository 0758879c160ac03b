import LogOut from 'lucide-react-native/icons/log-out';
import Trash2 from 'lucide-react-native/icons/trash-2';

import { formatCount } from '@/domain/format';
import { getErrorMessage } from '@/state/account/errorMessages';
import { useAccountDeletion } from '@/state/account/useAccountDeletion';
import { useAppContext, useAppStore } from '@/state/appContext';

import { ListCard } from '../ui/Card';
import { ButtonListRow } from '../ui/ListRow';
import { Section } from '../ui/Section';

function getSignOutMessage(pendingCount: number): string {
  const message = 'Your sessions are hidden on this phone until you sign in again.';
  if (pendingCount === 0) return message;
  return `${message} ${formatCount(pendingCount, 'session')} will be backed up only then.`;
}

/** Sign-out and account deletion. Renders nothing for a guest. */
export function AccountActions() {
  const { stores } = useAppContext();
  const email = useAppStore('profile', (state) => state.email);
  const { isDeleting, startDeletion } = useAccountDeletion();

  async function confirmSignOut() {
    const { showDialog, showAlert } = stores.dialog.getState();
    const { sessions } = stores.history.getState();
    const pendingCount = sessions.filter((session) => session.syncState === 'pending').length;
    const choice = await showDialog({
      title: 'Sign out?',
      message: getSignOutMessage(pendingCount),
      actions: [{ id: 'sign-out', label: 'Sign out' }],
      dismissLabel: 'Cancel',
    });
    if (choice === null) return;
    try {
      await stores.account.getState().signOut();
    } catch (error) {
      showAlert({ title: 'Couldn’t finish signing out', message: getErrorMessage(error) });
    }
  }

  if (email === null) return null;
  return (
    <Section title="Account">
      <ListCard>
        <ButtonListRow
          icon={LogOut}
          tone="neutral"
          title="Sign out"
          subtitle={email}
          onPress={confirmSignOut}
        />
        <ButtonListRow
          icon={Trash2}
          tone="danger"
          title="Delete account"
          isLoading={isDeleting}
          onPress={startDeletion}
        />
      </ListCard>
    </Section>
  );
}

import { useState } from 'react';

import { useAppStore } from '../appContext';
import { getErrorMessage } from './errorMessages';

const DELETION_DIALOG = {
  title: 'Delete your account?',
  message:
    'Your nickname, leaderboard entries and backed-up sessions are removed for good. You can keep your sessions on this phone as a guest.',
  actions: [
    { id: 'keep', label: 'Delete, keep sessions', isDestructive: true },
    { id: 'erase', label: 'Delete everything', isDestructive: true },
  ],
  dismissLabel: 'Cancel',
} as const;

const LOCAL_DATA_DIALOG = {
  title: 'Keep your sessions?',
  message: 'The account is gone, so sessions erased from this phone can’t be restored.',
  actions: [
    { id: 'keep', label: 'Keep as a guest' },
    { id: 'erase', label: 'Erase them', isDestructive: true },
  ],
  dismissLabel: 'Cancel',
} as const;

export function useAccountDeletion() {
  const isAlreadyDeleted = useAppStore('account', (state) => state.status === 'deleted');
  const deleteAccount = useAppStore('account', (state) => state.deleteAccount);
  const showDialog = useAppStore('dialog', (state) => state.showDialog);
  const showAlert = useAppStore('dialog', (state) => state.showAlert);
  const [isDeleting, setIsDeleting] = useState(false);

  /** Asks whether to keep this phone's data, then deletes the account. */
  async function startDeletion() {
    const choice = await showDialog(isAlreadyDeleted ? LOCAL_DATA_DIALOG : DELETION_DIALOG);
    if (choice === null) return;
    setIsDeleting(true);
    try {
      await deleteAccount({ keepsLocalData: choice === 'keep' });
    } catch (error) {
      showAlert({ title: 'Couldn’t finish deleting', message: getErrorMessage(error) });
    } finally {
      setIsDeleting(false);
    }
  }

  return { isDeleting, startDeletion };
}

import { formatCount } from '@/domain/format';
import type { Session } from '@/domain/session';

import { useAppContext } from '../appContext';

/** The returned function asks for confirmation and resolves to whether `session` was deleted. */
export function useDeleteSession(): (session: Session) => Promise<boolean> {
  const { sessionRepository, stores } = useAppContext();

  return async function deleteSession(session) {
    const { showConfirmation, showAlert } = stores.dialog.getState();
    const isConfirmed = await showConfirmation({
      title: 'Delete this session?',
      message: `Its ${formatCount(session.reps, 'rep')} will no longer count toward your totals, streaks or rewards. This can’t be undone.`,
      confirmLabel: 'Delete',
    });
    if (!isConfirmed) return false;

    try {
      sessionRepository.deleteSession(session.id);
      return true;
    } catch {
      showAlert({
        title: 'Couldn’t delete the session',
        message: 'It is still in your history. Free up some storage and try again.',
      });
      return false;
    }
  };
}

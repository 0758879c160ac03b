import { useShallow } from 'zustand/react/shallow';

import { formatCount } from '@/domain/format';
import { GUEST_PROFILE_ID, type SessionRecord } from '@/domain/session';

import { useAppContext, useAppStore } from '../appContext';

/** The active profile's drafts and the guest's, oldest first. Another account's stay hidden. */
export function useDrafts(): readonly SessionRecord[] {
  const profileId = useAppStore('profile', (state) => state.profile.id);
  return useAppStore(
    'drafts',
    useShallow((state) =>
      state.drafts.filter(({ session }) =>
        [profileId, GUEST_PROFILE_ID].includes(session.profileId),
      ),
    ),
  );
}

/** Asks for confirmation, and resolves to whether the draft was discarded. */
export function useDiscardDraft(): (draft: SessionRecord) => Promise<boolean> {
  const { stores } = useAppContext();

  return async function discardDraft({ session }) {
    const isConfirmed = await stores.dialog.getState().showConfirmation({
      title: `Discard ${formatCount(session.reps, 'rep')}?`,
      message: 'This set won’t count toward your totals, streak or rewards.',
      confirmLabel: 'Discard',
    });
    if (isConfirmed) stores.drafts.getState().removeDraft(session.id);
    return isConfirmed;
  };
}

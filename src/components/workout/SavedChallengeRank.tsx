import { useAppStore } from '@/state/appContext';

import { WorldRank } from '../leaderboard/WorldRank';

/** The world rank, while the newest session is a challenge that was just saved. */
export function SavedChallengeRank() {
  const savedSessionId = useAppStore('drafts', (state) => state.lastSavedSessionId);
  const newestSession = useAppStore('history', (state) => state.sessions.at(-1));
  if (newestSession?.id !== savedSessionId || newestSession.mode !== 'challenge') return null;
  return <WorldRank sessionId={newestSession.id} />;
}

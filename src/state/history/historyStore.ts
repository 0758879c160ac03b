import { createStore } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';

import { toLocalDate } from '@/domain/history/dates';
import { summarizeHistory, type HistoryFigures } from '@/domain/history/historyFigures';
import {
  appendSession,
  buildHistoryIndex,
  previewAchievements,
  type Achievements,
} from '@/domain/history/historyIndex';
import type { Session } from '@/domain/session';
import type { Clock, DeviceServices, Unsubscribe } from '@/services/deviceServices';
import type { SessionChange, SessionRepository } from '@/services/sessions/sessionRepository';

import type { ProfileStore } from '../profileStore';

const MS_PER_MINUTE = 60_000;

export interface HistoryState extends HistoryFigures {
  /** The active profile's sessions, oldest first. */
  sessions: readonly Session[];
  /** Returns what saving `session` would earn: nothing when it is already saved. */
  previewAchievements(session: Session): Achievements;
  /** Stops the store's timer and subscriptions. */
  dispose(): void;
}

export type HistoryStore = ReturnType<typeof createHistoryStore>;

interface HistoryStoreDependencies {
  services: Pick<DeviceServices, 'clock' | 'systemEvents'>;
  sessionRepository: SessionRepository;
  profileStore: ProfileStore;
}

/** Unlike one timeout until midnight, this stays correct when the clock or time zone changes. */
function onMinuteStart(clock: Clock, listener: () => void): Unsubscribe {
  let timeoutId: ReturnType<typeof setTimeout>;
  function scheduleNextCall(): void {
    timeoutId = setTimeout(
      () => {
        scheduleNextCall();
        listener();
      },
      MS_PER_MINUTE - (clock.getWallTimeMs() % MS_PER_MINUTE),
    );
  }
  scheduleNextCall();
  return () => clearTimeout(timeoutId);
}

function isSyncStateChange({ previous, current }: SessionChange): boolean {
  if (!previous || !current) return false;
  return shallow({ ...previous, syncState: current.syncState }, current);
}

/** Derives the active profile's figures from its sessions. Nothing here is stored. */
export function createHistoryStore({
  services: { clock, systemEvents },
  sessionRepository,
  profileStore,
}: HistoryStoreDependencies) {
  const getToday = () => toLocalDate(clock.getWallTimeMs());
  const listActiveSessions = () =>
    sessionRepository.listSessions(profileStore.getState().profile.id);
  let index = buildHistoryIndex(listActiveSessions());

  const store = createStore<HistoryState>()(() => ({
    ...summarizeHistory(index, getToday()),
    sessions: listActiveSessions(),
    previewAchievements: (session) =>
      sessionRepository.getSession(session.id)
        ? { isPersonalBest: false, newRewards: [] }
        : previewAchievements(index, session),
    dispose: () => subscriptions.forEach((unsubscribe) => unsubscribe()),
  }));

  function publishSummary(): void {
    store.setState({ ...summarizeHistory(index, getToday()), sessions: listActiveSessions() });
  }

  function rebuildIndex(): void {
    index = buildHistoryIndex(listActiveSessions());
    publishSummary();
  }

  /** A save, an upload and a page of a restore in time order do not rebuild the index. */
  function applyChanges(changes: readonly SessionChange[]): void {
    const sessions = listActiveSessions();
    const previousSessions = store.getState().sessions;
    if (sessions === previousSessions) return;

    const isAppendOnly =
      changes.every(({ previous }) => previous === undefined) &&
      sessions[previousSessions.length - 1] === previousSessions.at(-1);
    if (changes.every(isSyncStateChange)) {
      const { personalBest } = index;
      if (personalBest) index.personalBest = sessionRepository.getSession(personalBest.id) ?? null;
      store.setState({ sessions, personalBest: index.personalBest });
    } else if (isAppendOnly) {
      for (const session of sessions.slice(previousSessions.length)) appendSession(index, session);
      publishSummary();
    } else {
      rebuildIndex();
    }
  }

  function refreshDate(): void {
    if (getToday() !== store.getState().today) publishSummary();
  }

  const subscriptions: Unsubscribe[] = [
    sessionRepository.subscribe(applyChanges),
    profileStore.subscribe((state, previousState) => {
      if (state.profile.id !== previousState.profile.id) rebuildIndex();
    }),
    systemEvents.onForeground(refreshDate),
    onMinuteStart(clock, refreshDate),
  ];

  return store;
}

import { randomUUID } from 'node:crypto';

import { createSessionRepository } from '@/services/sessions/sessionRepository';
import { createProfileStore } from '@/state/profileStore';
import { createDraftStore } from '@/state/workout/draftStore';
import { createWorkoutStore } from '@/state/workout/workoutStore';

import { createMemoryStorage } from './memoryStorage';
import { createPoseFrames, holdPose, type Movement } from '../../dev/athlete/movements';

const START_WALL_TIME_MS = Date.parse('2026-06-03T12:00:00.000Z');
const FRAME_INTERVAL_MS = 40;
/** The camera's clock has a different origin from the device's. */
const CAPTURE_CLOCK_OFFSET_MS = 7_654_321;

/** Creates the draft store as the app does at launch. */
export function openDrafts(storage) {
  const clock = { getWallTimeMs: () => START_WALL_TIME_MS, getMonotonicTimeMs: () => 0 };
  const sessionRepository = createSessionRepository(storage);
  const profileStore = createProfileStore({ storage, clock });
  const draftStore = createDraftStore({ storage, sessionRepository, profileStore });
  return { sessionRepository, profileStore, draftStore };
}

/** A workout on a manual clock, which records what it says and plays. */
export function createWorkoutHarness(options = {}) {
  const storage = createMemoryStorage();
  const time = {
    monotonicMs: 0,
    wallOffsetMs: START_WALL_TIME_MS,
    captureOffsetMs: CAPTURE_CLOCK_OFFSET_MS,
  };
  const spokenTexts: string[] = [];
  const tones: string[] = [];
  const drafts = openDrafts(storage);
  const store = createWorkoutStore({
    services: {
      clock: {
        getWallTimeMs: () => time.wallOffsetMs + time.monotonicMs,
        getMonotonicTimeMs: () => time.monotonicMs,
      },
      feedback: {
        speak: (text) => spokenTexts.push(text),
        playTone: (tone) => tones.push(tone),
        stopSpeaking() {},
        vibrate() {},
      },
      createUuid: randomUUID,
    },
    draftStore: drafts.draftStore,
    mode: 'free',
    variant: 'standard',
    soundMode: 'voice',
    profileId: 'local',
    bestRepTimesMs: null,
    ...options,
  });

  function playMovements(...movements: Movement[]) {
    const startMs = time.monotonicMs + FRAME_INTERVAL_MS;
    for (const frame of createPoseFrames(movements, { fps: 1000 / FRAME_INTERVAL_MS, startMs })) {
      time.monotonicMs = frame.timestampMs;
      store
        .getState()
        .processFrame({ ...frame, timestampMs: frame.timestampMs + time.captureOffsetMs });
    }
  }

  return {
    ...drafts,
    store,
    storage,
    time,
    spokenTexts,
    tones,
    playMovements,
    getView: () => store.getState().view,
    getDraft: () => drafts.draftStore.getState().drafts[0],
    /** Lets time pass with no frames. */
    advanceTime(durationMs: number) {
      time.monotonicMs += durationMs;
      store.getState().advanceTimer();
    },
  };
}

/** A harness at session time 0, just after "Ready" or the countdown, with nothing heard yet. */
export function startWorkout(options = {}) {
  const workout = createWorkoutHarness(options);
  workout.playMovements(holdPose(options.mode === 'challenge' ? 4040 : 1040));
  workout.spokenTexts.length = 0;
  workout.tones.length = 0;
  return workout;
}

import { createStore } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';

import { createCoachState, stepCoach } from '@/domain/coaching/coach';
import type { Cue } from '@/domain/coaching/cues';
import type { PoseFrame } from '@/domain/pose';
import type { PushUpVariant, WorkoutMode } from '@/domain/session';
import type { SoundMode } from '@/domain/settings';
import {
  advanceWorkoutClock,
  readWorkoutClock,
  resyncWorkoutClock,
  type WorkoutClock,
} from '@/domain/workout/workoutClock';
import { reduceWorkout, type WorkoutAction } from '@/domain/workout/workoutMachine';
import { createSessionRecord, type SessionStart } from '@/domain/workout/workoutRecord';
import { createWorkoutState, isLivePhase, type WorkoutState } from '@/domain/workout/workoutState';
import { createWorkoutView, type WorkoutView } from '@/domain/workout/workoutView';
import type { DeviceServices } from '@/services/deviceServices';
import type { CameraFailure } from '@/services/poseCamera';

import type { DraftStore } from './draftStore';

interface WorkoutStoreState {
  view: WorkoutView;
  cameraFailure: CameraFailure | null;
  /** The session id, once the workout has ended with reps to save. */
  draftId: string | null;
  /** Returns the smoothed elbow angle, which changes too often to be part of `view`. */
  processFrame(frame: PoseFrame): number | null;
  advanceTimer(): void;
  handleBackground(): void;
  handleCameraFailure(failure: CameraFailure): void;
  endWorkout(): void;
}

export type WorkoutStore = ReturnType<typeof createWorkoutStore>;

interface WorkoutOptions {
  services: Pick<DeviceServices, 'clock' | 'feedback' | 'createUuid'>;
  draftStore: DraftStore;
  mode: WorkoutMode;
  variant: PushUpVariant;
  soundMode: SoundMode;
  profileId: string;
  bestRepTimesMs: readonly number[] | null;
}

/** Runs one workout: it feeds the pure state machine, then stores and plays what comes out. */
export function createWorkoutStore(options: WorkoutOptions) {
  const { services, draftStore, soundMode, bestRepTimesMs } = options;
  const { clock, feedback } = services;
  let workout = createWorkoutState(options.mode, options.variant);
  let coach = createCoachState(createWorkoutView(workout, bestRepTimesMs));
  let workoutClock: WorkoutClock | null = null;
  let sessionStart: SessionStart | null = null;

  const store = createStore<WorkoutStoreState>()((set, get) => ({
    view: coach.view,
    cameraFailure: null,
    draftId: null,
    processFrame(frame) {
      // Setup follows every pause and change of camera.
      const updateClock = workout.phase === 'setup' ? resyncWorkoutClock : advanceWorkoutClock;
      workoutClock = updateClock(workoutClock, frame.timestampMs, clock.getMonotonicTimeMs());
      dispatch({ type: 'frame', frame: { ...frame, timestampMs: workoutClock.frameTimeMs } });
      return workout.counter.elbowAngle;
    },
    advanceTimer() {
      dispatch({
        type: 'tick',
        timeMs: readWorkoutClock(workoutClock, clock.getMonotonicTimeMs()),
      });
    },
    handleBackground() {
      get().advanceTimer();
      dispatch({ type: 'background' });
      feedback.stopSpeaking();
    },
    handleCameraFailure(cameraFailure) {
      set({ cameraFailure });
      dispatch({ type: 'camera-lost' });
    },
    endWorkout: () => dispatch({ type: 'end' }),
  }));

  function dispatch(action: WorkoutAction): void {
    const previousWorkout = workout;
    workout = reduceWorkout(workout, action);
    if (workout === previousWorkout) return;

    updateDraft(previousWorkout);
    const view = createWorkoutView(workout, bestRepTimesMs);
    const coachStep = stepCoach(coach, view, workout.nowMs);
    coach = coachStep.state;
    if (coachStep.cue) playCue(coachStep.cue);
    if (workout.reps !== previousWorkout.reps) feedback.vibrate('rep');
    if (!shallow(view, store.getState().view)) store.setState({ view });
  }

  function updateDraft(previousWorkout: WorkoutState): void {
    if (workout.phase === 'active') {
      sessionStart ??= {
        sessionId: services.createUuid(),
        profileId: options.profileId,
        wallTimeMs: clock.getWallTimeMs() - Math.round(workout.nowMs - workout.activeSinceMs),
        workoutTimeMs: workout.activeSinceMs,
      };
    }
    const hasEnded = !isLivePhase(workout.phase);
    if (!sessionStart || (!hasEnded && workout.reps === previousWorkout.reps)) return;

    const record = createSessionRecord(workout, sessionStart);
    if (!record) return;
    if (hasEnded) {
      draftStore.getState().addDraft(record);
      store.setState({ draftId: record.session.id });
    } else {
      draftStore.getState().writeCheckpoint(record);
    }
  }

  function playCue({ speech, tone }: Cue): void {
    if (soundMode === 'silent') return;
    if (soundMode === 'voice' && speech !== null) feedback.speak(speech);
    else if (tone !== null) feedback.playTone(tone);
  }

  return store;
}

import {
  type CounterEvent,
  type CounterStep,
  createCounterState,
  stepCounter,
} from '@/domain/counting/counter';
import { createSetupState, type SetupState, stepSetup } from '@/domain/counting/setup';
import type { PoseFrame } from '@/domain/pose';
import type { PushUpVariant } from '@/domain/session';

/** Runs the counter from idle and returns its result for each frame. */
export function replayCounter(
  frames: readonly PoseFrame[],
  variant: PushUpVariant = 'standard',
): CounterStep[] {
  let state = createCounterState(variant);
  return frames.map((frame) => {
    const step = stepCounter(state, frame);
    state = step.state;
    return step;
  });
}

export function collectCounterEvents(
  frames: readonly PoseFrame[],
  variant: PushUpVariant = 'standard',
): CounterEvent[] {
  return replayCounter(frames, variant).flatMap((step) => step.event ?? []);
}

/** Runs camera setup and returns its state after each frame. */
export function replaySetup(
  frames: readonly PoseFrame[],
  variant: PushUpVariant = 'standard',
): SetupState[] {
  let state = createSetupState(variant);
  return frames.map((frame) => {
    state = stepSetup(state, frame);
    return state;
  });
}

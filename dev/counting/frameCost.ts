/** Times the app's JavaScript for each frame. The frame benchmark runs it under `node --jitless`. */
import { randomUUID } from 'node:crypto';

import { computeMedian } from '@/domain/statistics';
import { projectSkeleton } from '@/domain/workout/skeleton';
import {
  getResizePlan,
  MODEL_INPUT_BYTE_LENGTH,
  padModelInput,
} from '@/services/phone/camera/modelInput';
import { createSessionRepository } from '@/services/sessions/sessionRepository';
import { createProfileStore } from '@/state/profileStore';
import { createDraftStore } from '@/state/workout/draftStore';
import { createWorkoutStore, type WorkoutStore } from '@/state/workout/workoutStore';
import { getFullImageRegion, MODEL_INPUT_SIZE } from '@/vision/cropRegion';
import { createPoseEstimator } from '@/vision/poseEstimator';

import { createModelOutput } from '../athlete/modelOutput';
import { createPoseFrames, holdPose, type Movement, performReps } from '../athlete/movements';
import { createMapStorage } from '../mapStorage';

const IMAGE_SIZE = { width: 640, height: 480 };
const FULL_IMAGE_REGION = getFullImageRegion(IMAGE_SIZE);
const SKELETON_OPTIONS = {
  previewSize: { width: 844, height: 390 },
  isMirrored: true,
  side: 'left',
  faultyJoint: null,
} as const;
const FRAME_INTERVAL_MS = 1000 / 30;
const REPS_PER_MINUTE = 30;
const REPORTED_MINUTES = [1, 10, 20, 30];

const cameraPixels = new Uint8Array(IMAGE_SIZE.width * IMAGE_SIZE.height * 4);
const resizedPixels = new Uint8Array(MODEL_INPUT_BYTE_LENGTH);
const estimator = createPoseEstimator();
let timestampMs = 0;

/** The reference cost: the cheapest per-pixel resample, nearest neighbour into a reused buffer. */
function resamplePerPixel(): void {
  const { width, height } = IMAGE_SIZE;
  let outputOffset = 0;
  for (let row = 0; row < MODEL_INPUT_SIZE; row++) {
    const rowOffset = Math.floor((row * height) / MODEL_INPUT_SIZE) * width;
    for (let column = 0; column < MODEL_INPUT_SIZE; column++) {
      const offset = (rowOffset + Math.floor((column * width) / MODEL_INPUT_SIZE)) * 4;
      resizedPixels[outputOffset++] = cameraPixels[offset]!;
      resizedPixels[outputOffset++] = cameraPixels[offset + 1]!;
      resizedPixels[outputOffset++] = cameraPixels[offset + 2]!;
    }
  }
}

function createFreeWorkout(): WorkoutStore {
  const storage = createMapStorage();
  const clock = { getWallTimeMs: Date.now, getMonotonicTimeMs: () => timestampMs };
  const feedback = { speak() {}, playTone() {}, stopSpeaking() {}, vibrate() {} };
  const profileStore = createProfileStore({ storage, clock });
  const sessionRepository = createSessionRepository(storage);
  return createWorkoutStore({
    services: { clock, feedback, createUuid: randomUUID },
    draftStore: createDraftStore({ storage, sessionRepository, profileStore }),
    mode: 'free',
    variant: 'standard',
    soundMode: 'voice',
    profileId: profileStore.getState().profile.id,
    bestRepTimesMs: null,
  });
}

/** Everything that the phone does with a frame, apart from the native resize and the model. */
function processFrame(workout: WorkoutStore, keypoints: number[]): void {
  timestampMs += FRAME_INTERVAL_MS;
  const { destination, imageSize } = getResizePlan(
    estimator.getCropRegion(IMAGE_SIZE),
    IMAGE_SIZE,
    0,
  );
  padModelInput(resizedPixels.subarray(0, destination.width * destination.height * 3), destination);
  const { frame, overlayFrame } = estimator.estimatePose({
    keypoints,
    cropRegion: FULL_IMAGE_REGION,
    imageSize,
    timestampMs,
  });
  workout.getState().processFrame(frame);
  projectSkeleton(overlayFrame, SKELETON_OPTIONS);
}

function createModelOutputs(movement: Movement): number[][] {
  return createPoseFrames([movement]).map((frame) =>
    createModelOutput(frame, FULL_IMAGE_REGION, IMAGE_SIZE),
  );
}

/** CPU time varies less than wall time on a shared machine. */
function measureCpuMs(action: () => void): number {
  const startUsage = process.cpuUsage();
  action();
  const { user, system } = process.cpuUsage(startUsage);
  return (user + system) / 1000;
}

function runBenchmark(): void {
  const workout = createFreeWorkout();
  const processFrames = (outputs: number[][]) =>
    outputs.forEach((output) => processFrame(workout, output));
  const repOutputs = createModelOutputs(
    performReps(1, { repDurationMs: 60_000 / REPS_PER_MINUTE }),
  );
  processFrames(createModelOutputs(holdPose(1500)));

  const rows: Record<string, unknown> = {};
  for (let minute = 1; minute <= Math.max(...REPORTED_MINUTES); minute++) {
    const samples = Array.from({ length: REPS_PER_MINUTE }, () => ({
      frameMs: measureCpuMs(() => processFrames(repOutputs)) / repOutputs.length,
      resampleMs: measureCpuMs(resamplePerPixel),
    }));
    if (!REPORTED_MINUTES.includes(minute)) continue;

    const frameMs = computeMedian(samples.map((sample) => sample.frameMs));
    const resampleMs = computeMedian(samples.map((sample) => sample.resampleMs));
    globalThis.gc?.();
    rows[`Minute ${minute}`] = {
      Reps: workout.getState().view.repCount,
      'Frame (ms)': Number(frameMs.toFixed(3)),
      'Per-pixel resample (ms)': Number(resampleMs.toFixed(2)),
      'Ratio (target 1/20)': `1/${(resampleMs / frameMs).toFixed(1)}`,
      'Heap (kB)': Math.round(process.memoryUsage().heapUsed / 1000),
    };
  }
  console.table(rows);
}

runBenchmark();

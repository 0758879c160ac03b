// The whole app on its native components and the phone's services, with the real pose model.
import { router } from 'expo-router';
import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';
import * as Speech from 'expo-speech';

import { AppContext } from '@/state/appContext';
import { createStores } from '@/state/createStores';

import {
  ATHLETE_FORMS,
  holdPose,
  performReps,
  samplePoses,
} from '../../../../dev/athlete/movements';
import { createRecordAt } from '../../../../test/support/historyRecords';
import {
  drawScene,
  emitCameraEvent,
  queryCameraView,
  setUpPhone,
} from '../../../../test/support/phone/cameraHarness';
import { processCapture } from '../../../../test/support/phone/nativeCamera';
import { nativeTflite } from '../../../../test/support/phone/nitroModules';
import { startSyncModel } from '../../../../test/support/phone/syncModel';
import { flushJsCalls } from '../../../../test/support/phone/workletRuntime';
import { createPhoneServices } from '../phoneServices';

jest.mock('@shopify/react-native-skia', () => ({
  Canvas: 'Canvas',
  Group: 'Group',
  Points: 'Points',
}));
jest.mock('expo-audio', () => ({
  createAudioPlayer: () => ({ seekTo: jest.fn(), play: jest.fn() }),
  setAudioModeAsync: async () => undefined,
}));
jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));
jest.mock('expo-notifications', () => ({ cancelAllScheduledNotificationsAsync: jest.fn() }));
jest.mock('expo-speech', () => ({
  speak: jest.fn(),
  stop: async () => undefined,
  isSpeakingAsync: async () => false,
}));

// expo-router installs Reanimated's Jest mock, which lacks this hook.
jest.requireMock('react-native-reanimated').useReducedMotion = () => false;

// With a cold cache, rendering the routes makes Babel compile most of the app's libraries.
jest.setTimeout(180_000);

const FPS = 15;

let model;

async function pressButton(label: string | RegExp): Promise<void> {
  const button = await screen.findByLabelText(label);
  await act(async () => fireEvent.press(button));
}

async function launchApp(savedRecords = []): Promise<void> {
  jest.useFakeTimers();
  setUpPhone('ios');
  const appContext = createStores({ ...createPhoneServices(), backend: {} });
  appContext.sessionRepository.saveRecords(savedRecords);
  renderRouter('app', {
    wrapper: ({ children }) => <AppContext value={appContext}>{children}</AppContext>,
  });
  for (const label of ['Next', 'Next', 'Continue']) await pressButton(label);
}

function performSet(repCount: number): void {
  const top = { elbowAngle: ATHLETE_FORMS.good.topAngle };
  const reps = performReps(repCount, { ...ATHLETE_FORMS.good, repDurationMs: 1400 });
  const samples = samplePoses([holdPose(2000, top), reps, holdPose(300, top)], { fps: FPS });
  emitCameraEvent('onViewReady');
  for (const { pose, timestampMs } of samples) {
    processCapture(queryCameraView().props, {
      scene: drawScene('upright', pose),
      timestampMs,
      orientation: 'upright',
      initialOrientation: 'upright',
    });
    act(() => {
      flushJsCalls();
      jest.advanceTimersByTime(1000 / FPS);
    });
  }
}

beforeAll(async () => {
  model = await startSyncModel();
});
afterAll(() => model.stop());

it('takes a guest from onboarding to a counted, spoken and saved set', async () => {
  await launchApp();
  nativeTflite.invoke.mockImplementation(model.run);

  await pressButton('Free workout');
  performSet(2);
  await pressButton('End');
  act(() => jest.advanceTimersByTime(1000));
  await pressButton('Save');

  expect(Speech.speak).toHaveBeenCalledWith('2', expect.anything());
  expect(screen.getByLabelText('Reps today: 2')).toBeOnTheScreen();
});

it('opens Summary when the back button is pressed during a free workout', async () => {
  await launchApp();
  nativeTflite.invoke.mockImplementation(model.run);
  await pressButton('Free workout');
  performSet(1);

  await act(async () => router.back());

  expect(screen.getByLabelText('Reps: 1')).toBeOnTheScreen();
});

it('renders every tab with a saved session', async () => {
  await launchApp([createRecordAt('2026-06-03T10:00:00Z', { mode: 'challenge' })]);

  for (const title of ['Stats', 'Leaderboard', 'Profile']) {
    await pressButton(new RegExp(`^${title}, tab`));

    expect(screen.getByRole('heading', { name: title })).toBeOnTheScreen();
  }
});

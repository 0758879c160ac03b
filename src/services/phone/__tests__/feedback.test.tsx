import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import * as Haptics from 'expo-haptics';
import * as Speech from 'expo-speech';

import { createPhoneFeedback } from '../feedback';

jest.mock('../../../../assets/sounds/finish.wav', () => 'finish.wav');
jest.mock('../../../../assets/sounds/rep.wav', () => 'rep.wav');
jest.mock('../../../../assets/sounds/start.wav', () => 'start.wav');
jest.mock('../../../../assets/sounds/tick.wav', () => 'tick.wav');
jest.mock('../../../../assets/sounds/warning.wav', () => 'warning.wav');
jest.mock('expo-audio', () => ({ createAudioPlayer: jest.fn(), setAudioModeAsync: jest.fn() }));
jest.mock('expo-haptics', () => ({ selectionAsync: jest.fn() }));
jest.mock('expo-speech', () => ({
  speak: jest.fn(),
  stop: jest.fn(),
  isSpeakingAsync: async () => false,
}));

let playedSources: string[];
let speechQueue: string[];

/** As on the phone, a player that has reached its end is silent until it is rewound. */
function createFakePlayer(source: string) {
  let isAtEnd = false;
  return {
    async seekTo() {
      isAtEnd = false;
    },
    play() {
      if (!isAtEnd) playedSources.push(source);
      isAtEnd = true;
    },
  };
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.resetAllMocks();
  playedSources = [];
  speechQueue = [];
  createAudioPlayer.mockImplementation(createFakePlayer);
  setAudioModeAsync.mockResolvedValue(undefined);
  Speech.speak.mockImplementation((text) => speechQueue.push(text));
  Speech.stop.mockImplementation(async () => speechQueue.splice(0));
});

it('asks to be heard with the silent switch on and to let music go on', () => {
  createPhoneFeedback();

  expect(setAudioModeAsync.mock.calls).toEqual([
    [{ playsInSilentMode: true, interruptionMode: 'mixWithOthers' }],
  ]);
});

it('keeps the audio session active after a tone, so that speech continues', () => {
  createPhoneFeedback();

  expect(createAudioPlayer).toHaveBeenCalledWith('rep.wav', { keepAudioSessionActive: true });
});

it.each(['tick', 'start', 'rep', 'warning', 'finish'] as const)(
  'plays the %s tone every time',
  async (tone) => {
    const feedback = createPhoneFeedback();

    feedback.playTone(tone);
    await jest.advanceTimersByTimeAsync(700);
    feedback.playTone(tone);
    await jest.advanceTimersByTimeAsync(700);

    expect(playedSources).toEqual([`${tone}.wav`, `${tone}.wav`]);
  },
);

it('replaces speech instead of queueing it', () => {
  const feedback = createPhoneFeedback();

  feedback.speak('41');
  feedback.speak('42');

  expect(speechQueue).toEqual(['42']);
});

it('logs a native failure instead of throwing it', async () => {
  const warn = jest.spyOn(console, 'warn').mockImplementation(() => undefined);
  const error = new Error('Haptics are unavailable');
  Haptics.selectionAsync.mockRejectedValue(error);

  createPhoneFeedback().vibrate('tap');
  await jest.advanceTimersByTimeAsync(0);

  expect(warn).toHaveBeenCalledWith(error);
});

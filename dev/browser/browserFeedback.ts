import type { FeedbackOutput, Tone } from '@/services/deviceServices';

import { deviceLog } from './deviceLog';

const TONE_FREQUENCIES_HZ: Record<Tone, number> = {
  tick: 660,
  start: 1320,
  rep: 880,
  warning: 220,
  finish: 1046,
};

let audioContext: AudioContext | undefined;

export const browserFeedback: FeedbackOutput = {
  speak(text) {
    deviceLog.spokenTexts.push(text);
    speechSynthesis.cancel();
    speechSynthesis.speak(new SpeechSynthesisUtterance(text));
  },
  stopSpeaking: () => speechSynthesis.cancel(),
  playTone(tone) {
    deviceLog.tones.push(tone);
    audioContext ??= new AudioContext();
    const oscillator = new OscillatorNode(audioContext, { frequency: TONE_FREQUENCIES_HZ[tone] });
    oscillator.connect(new GainNode(audioContext, { gain: 0.2 })).connect(audioContext.destination);
    oscillator.start();
    oscillator.stop(audioContext.currentTime + 0.12);
  },
  vibrate() {},
};

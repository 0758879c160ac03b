import { createAudioPlayer, setAudioModeAsync, type AudioPlayer } from 'expo-audio';
import * as Haptics from 'expo-haptics';
import * as Speech from 'expo-speech';

import finishTone from '../../../assets/sounds/finish.wav';
import repTone from '../../../assets/sounds/rep.wav';
import startTone from '../../../assets/sounds/start.wav';
import tickTone from '../../../assets/sounds/tick.wav';
import warningTone from '../../../assets/sounds/warning.wav';
import type { FeedbackOutput, Tone } from '../deviceServices';

const HAPTIC_PATTERNS = {
  tap: () => Haptics.selectionAsync(),
  rep: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium),
  success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
};

function createTonePlayer(assetId: number): AudioPlayer {
  // By default iOS deactivates the audio session after each tone, which cuts off speech.
  return createAudioPlayer(assetId, { keepAudioSessionActive: true });
}

async function playFromStart(player: AudioPlayer): Promise<void> {
  await player.seekTo(0);
  player.play();
}

function stopSpeaking(): void {
  Speech.stop().catch(console.warn);
}

function speak(text: string): void {
  stopSpeaking();
  // Android does not parse a region here, and would fall back to the phone's language for "en-US".
  Speech.speak(text, { language: 'en' });
}

export function createPhoneFeedback(): FeedbackOutput {
  // Speech shares this audio session, so the mode applies to it too.
  setAudioModeAsync({ playsInSilentMode: true, interruptionMode: 'mixWithOthers' }).catch(
    console.warn,
  );
  // Android starts its speech engine on first use, which would delay the first cue.
  Speech.isSpeakingAsync().catch(console.warn);

  const tonePlayers: Record<Tone, AudioPlayer> = {
    tick: createTonePlayer(tickTone),
    start: createTonePlayer(startTone),
    rep: createTonePlayer(repTone),
    warning: createTonePlayer(warningTone),
    finish: createTonePlayer(finishTone),
  };

  return {
    speak,
    stopSpeaking,
    playTone(tone) {
      playFromStart(tonePlayers[tone]).catch(console.warn);
    },
    vibrate(pattern) {
      HAPTIC_PATTERNS[pattern]().catch(console.warn);
    },
  };
}

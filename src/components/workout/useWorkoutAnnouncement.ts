import { useAppStore } from '@/state/appContext';

import { useAnnouncement } from '../ui/useAnnouncement';

/** Announces `text` through the screen reader, unless the coach's voice already says it. */
export function useWorkoutAnnouncement(text: string | undefined): void {
  const isVoiceOn = useAppStore('settings', (state) => state.settings.soundMode === 'voice');
  useAnnouncement(isVoiceOn ? undefined : text);
}

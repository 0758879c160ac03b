import { router } from 'expo-router';
import Clock from 'lucide-react-native/icons/clock';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Trophy from 'lucide-react-native/icons/trophy';

import type { Board } from '@/domain/leaderboard/leaderboard';

import { BOARD_TEXTS } from './boardTexts';
import { Button } from '../ui/Button';
import { Chip } from '../ui/Chip';
import { IconTile } from '../ui/IconTile';
import { MessagePanel } from '../ui/MessagePanel';

export function EmptyBoard({ board, resetTime }: { board: Board; resetTime: string | null }) {
  return (
    <MessagePanel
      illustration={<IconTile icon={Trophy} tone="warning" size={72} />}
      title="The top spot is open"
      message={BOARD_TEXTS[board].emptyMessage}
    >
      <Button label="Choose a workout" onPress={() => router.navigate('/')} />
      {resetTime !== null && <Chip icon={Clock} label={resetTime} />}
    </MessagePanel>
  );
}

export function UnavailableBoard({ onRetry }: { onRetry: () => void }) {
  return (
    <MessagePanel
      illustration={<IconTile icon={CloudOff} tone="neutral" size={72} />}
      title="Can’t load this board"
      message="Check your connection. Your sessions are safe, and they’re posted when you’re back online."
    >
      <Button label="Try again" variant="secondary" onPress={onRetry} />
    </MessagePanel>
  );
}

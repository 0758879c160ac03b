import { View } from 'react-native';

import type { Reward } from '@/domain/history/rewards';
import { radii } from '@/theme/tokens';
import { createStyles } from '@/theme/useColors';

/** Decorative: the caller shows the progress as text. */
export function RewardProgressBar({ reward }: { reward: Reward }) {
  const styles = useStyles();
  return (
    <View style={styles.track}>
      <View style={[styles.fill, { width: `${(100 * reward.progress) / reward.target}%` }]} />
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  track: { borderRadius: radii.pill, backgroundColor: colors.track, overflow: 'hidden' },
  fill: { height: 6, borderRadius: radii.pill, backgroundColor: colors.primaryVivid },
}));

import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';

import { TONES, type ColorTone } from '@/theme/tones';
import { useColors } from '@/theme/useColors';

interface IconTileProps {
  icon: LucideIcon;
  tone?: ColorTone;
  size?: number;
}

export function IconTile({ icon: Icon, tone = 'primary', size = 38 }: IconTileProps) {
  const colors = useColors();
  const { foreground, background } = TONES[tone];
  return (
    <View
      aria-hidden
      style={[
        styles.tile,
        { width: size, height: size, borderRadius: size / 3, backgroundColor: colors[background] },
      ]}
    >
      <Icon color={colors[foreground]} size={Math.round(size * 0.52)} strokeWidth={2.2} />
    </View>
  );
}

const styles = StyleSheet.create({ tile: { alignItems: 'center', justifyContent: 'center' } });

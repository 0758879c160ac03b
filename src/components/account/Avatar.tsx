import VenetianMask from 'lucide-react-native/icons/venetian-mask';
import { StyleSheet, View } from 'react-native';

import { isAnonLabel } from '@/domain/profile';
import { radii } from '@/theme/tokens';

import { ThemedText, useTextColor, type TextColor } from '../ui/ThemedText';

export const AVATAR_SIZES = { small: 38, large: 52 } as const;

interface AvatarProps {
  displayName: string;
  color: TextColor;
  backgroundColor: string;
  size?: keyof typeof AVATAR_SIZES;
}

/** A nickname's initial, or a mask for an anonymous athlete. */
export function Avatar({ displayName, color, backgroundColor, size = 'small' }: AvatarProps) {
  const iconColor = useTextColor(color);
  const diameter = AVATAR_SIZES[size];
  const initial = displayName.match(/[a-z\d]/i)?.[0].toUpperCase() ?? '_';
  return (
    <View
      aria-hidden
      style={[styles.avatar, { width: diameter, height: diameter, backgroundColor }]}
    >
      {isAnonLabel(displayName) ? (
        <VenetianMask color={iconColor} size={Math.round(diameter * 0.56)} />
      ) : (
        <ThemedText
          variant={size === 'large' ? 'heading' : 'label'}
          color={color}
          allowFontScaling={false}
        >
          {initial}
        </ThemedText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
});

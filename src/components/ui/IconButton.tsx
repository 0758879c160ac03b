import type { LucideIcon } from 'lucide-react-native';

import { radii } from '@/theme/tokens';
import { createStyles, useColors } from '@/theme/useColors';

import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: LucideIcon;
  accessibilityLabel: string;
  onPress: () => void;
  isDisabled?: boolean;
}

export function IconButton({
  icon: Icon,
  accessibilityLabel,
  onPress,
  isDisabled,
}: IconButtonProps) {
  const styles = useStyles();
  const colors = useColors();
  return (
    <Touchable
      aria-label={accessibilityLabel}
      disabled={isDisabled}
      onPress={onPress}
      style={styles.button}
    >
      <Icon color={colors.text} size={22} strokeWidth={2.2} />
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
}));

import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { fixedColors, radii, spacing } from '@/theme/tokens';
import type { ColorTone } from '@/theme/tones';
import { useColors } from '@/theme/useColors';

import { IconTile } from './IconTile';
import { ThemedText } from './ThemedText';
import { Touchable } from './Touchable';

interface RowProps {
  icon: LucideIcon;
  title: string;
  subtitle?: string;
  tone?: ColorTone;
}

/** A row of a `ListCard`. `children` is the control at its end. */
export function ListRow({
  icon,
  title,
  subtitle,
  tone,
  children,
}: RowProps & { children?: ReactNode }) {
  return (
    <View style={styles.row}>
      <IconTile icon={icon} tone={tone} />
      <View style={styles.text}>
        <ThemedText variant="label" color={tone === 'danger' ? 'danger' : 'text'}>
          {title}
        </ThemedText>
        {subtitle !== undefined && (
          <ThemedText variant="caption" color="textMuted">
            {subtitle}
          </ThemedText>
        )}
      </View>
      {children}
    </View>
  );
}

interface ButtonListRowProps extends RowProps {
  onPress: () => void;
  isLoading?: boolean;
}

export function ButtonListRow({ onPress, isLoading = false, ...rowProps }: ButtonListRowProps) {
  const colors = useColors();
  return (
    <Touchable
      aria-label={rowProps.title}
      accessibilityHint={rowProps.subtitle}
      aria-busy={isLoading}
      disabled={isLoading}
      onPress={onPress}
    >
      <ListRow {...rowProps}>
        {isLoading ? (
          <ActivityIndicator aria-hidden color={colors.textMuted} />
        ) : (
          <ChevronRight color={colors.textMuted} size={20} />
        )}
      </ListRow>
    </Touchable>
  );
}

interface SwitchListRowProps extends RowProps {
  value: boolean;
  onChange: (value: boolean) => void;
  isDisabled?: boolean;
}

/** The whole row is the switch, so that its target is larger than the platform's control. */
export function SwitchListRow({ value, onChange, isDisabled, ...rowProps }: SwitchListRowProps) {
  const colors = useColors();
  return (
    <Touchable
      role="switch"
      aria-label={rowProps.title}
      accessibilityHint={rowProps.subtitle}
      aria-checked={value}
      disabled={isDisabled}
      onPress={() => onChange(!value)}
    >
      <ListRow {...rowProps}>
        <View
          style={[
            styles.switchTrack,
            value ? styles.switchOn : { backgroundColor: colors.outline },
          ]}
        >
          <View style={styles.switchThumb} />
        </View>
      </ListRow>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, paddingVertical: spacing.sm },
  text: { flex: 1 },
  switchTrack: { width: 52, padding: 3, borderRadius: radii.pill },
  switchOn: { alignItems: 'flex-end', backgroundColor: fixedColors.brand },
  switchThumb: {
    width: 26,
    height: 26,
    borderRadius: radii.pill,
    backgroundColor: fixedColors.white,
  },
});

import { View } from 'react-native';

import { radii, shadows, spacing } from '@/theme/tokens';
import { createStyles } from '@/theme/useColors';

import { ThemedText } from './ThemedText';
import { Touchable } from './Touchable';

interface SegmentedTabsProps<Value extends string> {
  accessibilityLabel: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedTabs<Value extends string>({
  accessibilityLabel,
  options,
  value,
  onChange,
}: SegmentedTabsProps<Value>) {
  const styles = useStyles();
  return (
    <View role="tablist" aria-label={accessibilityLabel} style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isSelected && styles.selectedSegment]}
          >
            <ThemedText
              variant={options.length > 3 ? 'caption' : 'body'}
              color={isSelected ? 'text' : 'textMuted'}
              align="center"
              maxFontSizeMultiplier={1.3}
            >
              {option.label}
            </ThemedText>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  track: {
    flexDirection: 'row',
    padding: spacing.xxs,
    borderRadius: radii.md,
    backgroundColor: colors.track,
  },
  segment: {
    flex: 1,
    justifyContent: 'center',
    paddingHorizontal: spacing.xxs,
    borderRadius: radii.sm,
  },
  selectedSegment: { backgroundColor: colors.raised, boxShadow: shadows.card },
}));

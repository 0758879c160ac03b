import { StyleSheet, View } from 'react-native';

import { ThemedText } from '../ui/ThemedText';

interface InlineMetricProps {
  label: string;
  value: string;
  align?: 'right';
}

/** A figure in a row of a card. A screen reader hears one item: "Current streak: 3 days". */
export function InlineMetric({ label, value, align }: InlineMetricProps) {
  return (
    <View accessible role="group" aria-label={`${label}: ${value}`} style={styles.metric}>
      <ThemedText variant="subheading" align={align}>
        {value}
      </ThemedText>
      <ThemedText variant="caption" color="textMuted" align={align}>
        {label}
      </ThemedText>
    </View>
  );
}

const styles = StyleSheet.create({ metric: { flexGrow: 1, flexShrink: 1 } });

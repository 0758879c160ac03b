import { StyleSheet } from 'react-native';

import { getSlotCenter } from './plotLayout';
import { ThemedText } from '../ui/ThemedText';

const LABEL_WIDTH = 56;

interface XAxisLabelsProps {
  labels: readonly string[];
  slotWidth: number;
}

/** Shows as many labels as fit, counting back from the last. gifted-charts would truncate them. */
export function XAxisLabels({ labels, slotWidth }: XAxisLabelsProps) {
  const labelInterval = Math.ceil(LABEL_WIDTH / slotWidth);
  return labels.map((label, index) => {
    if ((labels.length - 1 - index) % labelInterval !== 0) return null;
    const left = getSlotCenter(index, slotWidth) - LABEL_WIDTH / 2;
    return (
      <ThemedText
        key={index}
        variant="caption"
        color="textMuted"
        align="center"
        allowFontScaling={false}
        style={[styles.label, { left }]}
      >
        {label}
      </ThemedText>
    );
  });
}

const styles = StyleSheet.create({
  label: { position: 'absolute', bottom: 0, width: LABEL_WIDTH },
});

import Lightbulb from 'lucide-react-native/icons/lightbulb';
import { StyleSheet } from 'react-native';

import { REFUSAL_ADVICE } from '@/domain/coaching/refusalAdvice';
import { createFormReport, SPLIT_DURATION_MS } from '@/domain/report/formReport';
import { selectFormTip } from '@/domain/report/formTip';
import type { SessionRecord } from '@/domain/session';

import { CountBarsCard } from './CountBarsCard';
import { RepChartCard } from './RepChartCard';
import { Card } from '../ui/Card';
import { IconTile } from '../ui/IconTile';
import { Section } from '../ui/Section';
import { ThemedText } from '../ui/ThemedText';

const SPLIT_SECONDS = SPLIT_DURATION_MS / 1000;

export function FormReportSection({ record }: { record: SessionRecord }) {
  const report = createFormReport(record);
  const { splits, refusalCounts } = report;
  return (
    <Section title="Form report">
      <Card style={styles.tip}>
        <IconTile icon={Lightbulb} tone="warning" />
        <ThemedText style={styles.tipText}>{selectFormTip(report)}</ThemedText>
      </Card>
      <RepChartCard report={report} />
      {splits && (
        <CountBarsCard
          title="15-second splits"
          color="primaryVivid"
          rows={splits.map((count, index) => ({
            label: `${index * SPLIT_SECONDS}–${(index + 1) * SPLIT_SECONDS} s`,
            count,
          }))}
        />
      )}
      {refusalCounts.length > 0 && (
        <CountBarsCard
          title="Attempts not counted"
          color="warningVivid"
          rows={refusalCounts.map(({ reason, count }) => ({
            label: REFUSAL_ADVICE[reason].label,
            count,
          }))}
        />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  tip: { flexDirection: 'row', alignItems: 'center' },
  tipText: { flex: 1 },
});

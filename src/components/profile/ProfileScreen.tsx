import { router } from 'expo-router';
import ShieldCheck from 'lucide-react-native/icons/shield-check';

import { TrainingSettings } from './TrainingSettings';
import { AccountActions } from '../account/AccountActions';
import { IdentitySection } from '../account/IdentitySection';
import { ExportCsvRow } from '../export/ExportCsvRow';
import { RewardsGrid } from '../rewards/RewardsGrid';
import { ListCard } from '../ui/Card';
import { ButtonListRow } from '../ui/ListRow';
import { ScrollPage } from '../ui/Page';
import { PageHeader } from '../ui/PageHeader';
import { Section } from '../ui/Section';

export function ProfileScreen() {
  return (
    <ScrollPage>
      <PageHeader title="Profile" />
      <IdentitySection />
      <RewardsGrid />
      <TrainingSettings />
      <Section title="Your data">
        <ListCard>
          <ExportCsvRow />
          <ButtonListRow
            icon={ShieldCheck}
            title="Privacy"
            subtitle="What leaves your phone"
            onPress={() => router.navigate('/privacy')}
          />
        </ListCard>
      </Section>
      <AccountActions />
    </ScrollPage>
  );
}

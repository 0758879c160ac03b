import { TrainingSettings } from './TrainingSettings';
import { ScrollPage } from '../ui/Page';
import { PageHeader } from '../ui/PageHeader';

export function ProfileScreen() {
  return (
    <ScrollPage>
      <PageHeader title="Profile" />
      <TrainingSettings />
    </ScrollPage>
  );
}

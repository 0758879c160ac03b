import type { ErrorBoundaryProps } from 'expo-router';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

import { Button } from '../ui/Button';
import { IconTile } from '../ui/IconTile';
import { MessagePanel } from '../ui/MessagePanel';
import { ScrollPage } from '../ui/Page';

export function CrashScreen({ retry }: ErrorBoundaryProps) {
  return (
    <ScrollPage footer={<Button label="Try again" size="large" onPress={retry} />}>
      <MessagePanel
        illustration={<IconTile icon={TriangleAlert} tone="warning" size={72} />}
        title="Something went wrong"
        message="Your history and any reps you just did are still on this phone."
      />
    </ScrollPage>
  );
}

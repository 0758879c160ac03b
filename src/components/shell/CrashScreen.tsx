import type { ErrorBoundaryProps } from 'expo-router';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';

import { Button } from '../ui/Button';
import { IconTile } from '../ui/IconTile';
import { MessagePanel } from '../ui/MessagePanel';
import { navigateHome } from '../ui/navigation';
import { ScrollPage } from '../ui/Page';

/** The root's error boundary. `children` are further actions. */
export function CrashScreen({ retry, children }: ErrorBoundaryProps & { children?: ReactNode }) {
  return (
    <ScrollPage
      footer={
        <>
          <Button label="Try again" size="large" onPress={retry} />
          {children}
        </>
      }
    >
      <MessagePanel
        illustration={<IconTile icon={TriangleAlert} tone="warning" size={72} />}
        title="Something went wrong"
        message="Your sessions are still on this phone."
      />
    </ScrollPage>
  );
}

/** One route's error boundary. The navigator still works, so it also offers a way out. */
export function RouteCrashScreen(props: ErrorBoundaryProps) {
  return (
    <CrashScreen {...props}>
      <Button label="Back to Home" variant="secondary" onPress={navigateHome} />
    </CrashScreen>
  );
}

import { StyleSheet, View } from 'react-native';

import { useAppStore } from '@/state/appContext';
import { spacing } from '@/theme/tokens';

import { BoardPage } from './BoardPage';
import { AccountStatusBanner } from '../account/AccountStatusBanner';
import { SignInButton } from '../account/SignInButton';
import { PodiumIllustration } from '../illustrations/PodiumIllustration';
import { HeroPanel } from '../ui/HeroPanel';
import { ScrollPage } from '../ui/Page';
import { PageHeader } from '../ui/PageHeader';
import { ThemedText } from '../ui/ThemedText';

function SignInPrompt() {
  return (
    <HeroPanel style={styles.prompt}>
      <View aria-hidden style={styles.illustration}>
        <View style={StyleSheet.absoluteFill}>
          <PodiumIllustration />
        </View>
      </View>
      <ThemedText role="heading" variant="heading" color="white" align="center">
        See where you rank
      </ThemedText>
      <ThemedText color="white" align="center" style={styles.message}>
        Sign in to compare your reps with athletes worldwide, under a nickname or anonymously.
      </ThemedText>
      <SignInButton variant="inverse" />
    </HeroPanel>
  );
}

export function LeaderboardScreen() {
  const status = useAppStore('account', (state) => state.status);
  if (status === 'signed-in') return <BoardPage />;
  return (
    <ScrollPage>
      <PageHeader title="Leaderboard" />
      {status === 'guest' ? <SignInPrompt /> : <AccountStatusBanner />}
    </ScrollPage>
  );
}

const styles = StyleSheet.create({
  prompt: { flexGrow: 1, justifyContent: 'center' },
  illustration: { flexGrow: 1, minHeight: 120, maxHeight: 280 },
  message: { marginBottom: spacing.xs },
});

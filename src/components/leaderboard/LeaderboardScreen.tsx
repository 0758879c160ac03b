import { StyleSheet, View } from 'react-native';

import { useAppStore } from '@/state/appContext';
import { spacing } from '@/theme/tokens';

import { BoardPage } from './BoardPage';
import { AccountStatusBanner } from '../account/AccountStatusBanner';
import { SignInButton } from '../account/SignInButton';
import { PodiumIllustration } from '../illustrations/PodiumIllustration';
import { AppText } from '../ui/AppText';
import { GradientCard } from '../ui/GradientCard';
import { ScrollPage } from '../ui/Page';
import { PageHeader } from '../ui/PageHeader';

function SignInPrompt() {
  return (
    <GradientCard style={styles.prompt}>
      <View aria-hidden style={styles.illustration}>
        <View style={StyleSheet.absoluteFill}>
          <PodiumIllustration />
        </View>
      </View>
      <AppText role="heading" variant="heading" color="white" align="center">
        See where you rank
      </AppText>
      <AppText color="white" align="center" style={styles.message}>
        Sign in to compare your reps with athletes worldwide, under a nickname or anonymously.
      </AppText>
      <SignInButton variant="inverse" />
    </GradientCard>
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

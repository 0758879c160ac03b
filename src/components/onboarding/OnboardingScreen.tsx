import { router, useLocalSearchParams } from 'expo-router';
import VenetianMask from 'lucide-react-native/icons/venetian-mask';
import { useState } from 'react';
import { View } from 'react-native';

import { useCompleteOnboarding } from '@/state/useCompleteOnboarding';
import { radii, spacing } from '@/theme/tokens';
import { createStyles } from '@/theme/useColors';

import { PlacementIllustration } from '../illustrations/PlacementIllustration';
import { PodiumIllustration } from '../illustrations/PodiumIllustration';
import { TrackingIllustration } from '../illustrations/TrackingIllustration';
import { Button } from '../ui/Button';
import { ListCard } from '../ui/Card';
import { HeroPanel } from '../ui/HeroPanel';
import { SwitchListRow } from '../ui/ListRow';
import { navigateBack } from '../ui/navigation';
import { ScrollPage } from '../ui/Page';
import { ThemedText } from '../ui/ThemedText';

const CARDS = [
  {
    Illustration: PlacementIllustration,
    title: 'Place your phone',
    message:
      'Prop it up at floor level, about 2 m away, so it sees your whole body side-on. Stand it upright, or on its side with rotation lock off.',
  },
  {
    Illustration: TrackingIllustration,
    title: 'The camera counts',
    message:
      'Upcount follows your joints and counts only real push-ups. No video is stored, and none leaves your phone.',
  },
  {
    Illustration: PodiumIllustration,
    title: 'Rank your way',
    message: 'Join the world leaderboards under a nickname, or go anonymous.',
  },
] as const;

export function OnboardingScreen() {
  const styles = useStyles();
  const completeOnboarding = useCompleteOnboarding();
  // Each card is an entry in the stack, so the platform's back gesture returns to the previous one.
  const requestedIndex = Number(useLocalSearchParams().card);
  const cardIndex = requestedIndex in CARDS ? requestedIndex : 0;
  const [isAnonymous, setIsAnonymous] = useState(false);
  const { Illustration, title, message } = CARDS[cardIndex] ?? CARDS[0];
  const isLastCard = cardIndex === CARDS.length - 1;

  async function handleNext() {
    if (isLastCard) await completeOnboarding(isAnonymous);
    else router.push({ pathname: '/onboarding', params: { card: cardIndex + 1 } });
  }

  const footer = (
    <>
      {isLastCard && (
        <ThemedText variant="caption" color="textMuted" align="center">
          Next, your phone asks for camera access.
        </ThemedText>
      )}
      <View style={styles.actions}>
        {cardIndex > 0 && (
          <Button
            label="Back"
            variant="secondary"
            size="large"
            style={styles.backButton}
            onPress={navigateBack}
          />
        )}
        <Button
          label={isLastCard ? 'Continue' : 'Next'}
          size="large"
          style={styles.nextButton}
          onPress={handleNext}
        />
      </View>
    </>
  );

  return (
    <ScrollPage footer={footer}>
      <View style={styles.header}>
        <ThemedText variant="subheading" color="primary">
          Upcount
        </ThemedText>
        <View
          accessible
          role="img"
          aria-label={`Step ${cardIndex + 1} of ${CARDS.length}`}
          style={styles.dots}
        >
          {CARDS.map((card, index) => (
            <View key={card.title} style={[styles.dot, index === cardIndex && styles.activeDot]} />
          ))}
        </View>
      </View>
      <HeroPanel aria-hidden style={styles.card}>
        <View style={styles.illustration}>
          <Illustration />
        </View>
      </HeroPanel>
      <ThemedText role="heading" variant="title">
        {title}
      </ThemedText>
      <ThemedText color="textMuted">{message}</ThemedText>
      {isLastCard && (
        <ListCard>
          <SwitchListRow
            icon={VenetianMask}
            title="Anonymous"
            subtitle="Change it in Profile"
            value={isAnonymous}
            onChange={setIsAnonymous}
          />
        </ListCard>
      )}
    </ScrollPage>
  );
}

const useStyles = createStyles((colors) => ({
  header: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  dots: { flexDirection: 'row', gap: spacing.xxs },
  dot: { width: 8, height: 8, borderRadius: radii.pill, backgroundColor: colors.outline },
  activeDot: { width: 24, backgroundColor: colors.primary },
  card: { flexGrow: 1, minHeight: 150, maxHeight: 560, marginVertical: spacing.xs },
  illustration: { position: 'absolute', inset: spacing.md },
  actions: { flexDirection: 'row', gap: spacing.sm },
  backButton: { flex: 1 },
  nextButton: { flex: 2 },
}));

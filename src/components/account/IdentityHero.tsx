import moment from 'moment';
import { StyleSheet, View } from 'react-native';

import { getDisplayName } from '@/domain/profile';
import { GUEST_PROFILE_ID } from '@/domain/session';
import { useAppStore } from '@/state/appContext';
import { fixedColors, radii, spacing } from '@/theme/tokens';

import { Avatar } from './Avatar';
import { SignInButton } from './SignInButton';
import { HeroPanel } from '../ui/HeroPanel';
import { ThemedText } from '../ui/ThemedText';

/** A longer name takes the smaller type, to stay on one line of a 320-point screen. */
const MAX_LARGE_NAME_LENGTH = 14;

export function IdentityHero() {
  const profile = useAppStore('profile', (state) => state.profile);
  const isGuest = profile.id === GUEST_PROFILE_ID;
  const name = isGuest ? 'Guest' : getDisplayName(profile);
  return (
    <HeroPanel>
      <View style={styles.identity}>
        <View style={styles.avatarRing}>
          <Avatar
            displayName={name}
            size="large"
            color="brandDeep"
            backgroundColor={fixedColors.white}
          />
        </View>
        <ThemedText
          variant={name.length > MAX_LARGE_NAME_LENGTH ? 'subheading' : 'heading'}
          color="white"
          align="center"
        >
          {name}
        </ThemedText>
        <ThemedText color="white" align="center">
          {isGuest
            ? 'Sign in to join the leaderboards and back up your sessions.'
            : `Joined ${moment(profile.createdAt).format('MMMM YYYY')}`}
        </ThemedText>
      </View>
      {isGuest && <SignInButton variant="inverse" />}
    </HeroPanel>
  );
}

const styles = StyleSheet.create({
  identity: { gap: spacing.xxs },
  avatarRing: {
    alignSelf: 'center',
    padding: spacing.xs,
    marginBottom: spacing.xxs,
    borderRadius: radii.pill,
    backgroundColor: fixedColors.highlight,
  },
});

import AtSign from 'lucide-react-native/icons/at-sign';
import { StyleSheet, View } from 'react-native';

import { useAppStore } from '@/state/appContext';
import { spacing } from '@/theme/tokens';

import { AccountStatusBanner } from './AccountStatusBanner';
import { AnonymousRow } from './AnonymousRow';
import { IdentityHero } from './IdentityHero';
import { NicknameForm } from './NicknameForm';
import { openSignIn } from './SignInButton';
import { ListCard } from '../ui/Card';
import { ButtonListRow } from '../ui/ListRow';

export function IdentitySection() {
  const status = useAppStore('account', (state) => state.status);
  return (
    <View style={styles.section}>
      <IdentityHero />
      {status === 'guest' || status === 'signed-in' ? (
        <ListCard>
          {status === 'guest' ? (
            <ButtonListRow
              icon={AtSign}
              title="Nickname"
              subtitle="Sign in to choose one"
              onPress={openSignIn}
            />
          ) : (
            <NicknameForm />
          )}
          <AnonymousRow />
        </ListCard>
      ) : (
        <AccountStatusBanner />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ section: { gap: spacing.sm } });

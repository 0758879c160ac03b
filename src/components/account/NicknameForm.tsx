import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { Keyboard, StyleSheet, View } from 'react-native';

import { BACKEND_API } from '@/domain/backendApi';
import { getErrorMessage } from '@/state/account/errorMessages';
import { useAppStore } from '@/state/appContext';
import { spacing } from '@/theme/tokens';

import { Button } from '../ui/Button';
import { FormTextField } from '../ui/FormTextField';

export function NicknameForm() {
  const savedNickname = useAppStore('profile', (state) => state.profile.nickname);
  const claimNickname = useAppStore('account', (state) => state.claimNickname);
  const { control, formState, handleSubmit, reset, setError } = useForm({
    resolver: zodResolver(BACKEND_API.claimNickname.request),
    values: { nickname: savedNickname ?? '' },
  });

  const submitNickname = handleSubmit(async ({ nickname }) => {
    try {
      await claimNickname(nickname);
      reset({ nickname });
      Keyboard.dismiss();
    } catch (error) {
      setError('nickname', { message: getErrorMessage(error) });
    }
  });

  const { isDirty, isSubmitting } = formState;
  const isSaved = savedNickname !== null && !isDirty;
  return (
    <View style={styles.form}>
      <FormTextField
        control={control}
        name="nickname"
        label="Nickname"
        placeholder="Choose a nickname"
        hint={isSaved ? 'This nickname is yours' : '3–20 letters, digits or _'}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="done"
        onSubmitEditing={() => submitNickname()}
      />
      {isDirty && (
        <Button label="Save nickname" isLoading={isSubmitting} onPress={submitNickname} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ form: { gap: spacing.sm, paddingVertical: spacing.sm } });

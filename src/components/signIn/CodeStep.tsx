import { zodResolver } from '@hookform/resolvers/zod';
import MailCheck from 'lucide-react-native/icons/mail-check';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { Platform, StyleSheet, View } from 'react-native';
import { z } from 'zod';

import { codeSchema } from '@/domain/account/inputSchemas';
import { CODE_LENGTH, CODE_LIFETIME_MINUTES } from '@/domain/account/signInCode';
import { getErrorMessage } from '@/state/account/errorMessages';
import { useAppStore } from '@/state/appContext';
import { spacing } from '@/theme/tokens';
import { typography } from '@/theme/typography';

import { ResendButton } from './ResendButton';
import { StepIntro } from './StepIntro';
import { Button } from '../ui/Button';
import { FormTextField } from '../ui/FormTextField';

/** On Android, `one-time-code` asks for a code from an SMS. */
const CODE_AUTOCOMPLETE = Platform.OS === 'android' ? 'email-otp' : 'one-time-code';

const formSchema = z.object({ code: codeSchema });

interface CodeStepProps {
  email: string;
  initialCooldownMs: number;
  onChangeEmail: () => void;
}

export function CodeStep({ email, initialCooldownMs, onChangeEmail }: CodeStepProps) {
  const signIn = useAppStore('account', (state) => state.signIn);
  const [wasResent, setWasResent] = useState(false);
  const { control, formState, handleSubmit, reset, setError } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { code: '' },
    reValidateMode: 'onSubmit',
  });
  const { isSubmitting } = formState;

  function showError(error: unknown) {
    setError('code', { message: getErrorMessage(error) });
  }

  function submitCode() {
    if (isSubmitting) return;
    void handleSubmit(({ code }) => signIn(email, code).catch(showError))();
  }

  function submitCompleteCode(text: string) {
    if (codeSchema.safeParse(text).success) submitCode();
  }

  function handleResent() {
    reset();
    setWasResent(true);
  }

  return (
    <>
      <StepIntro icon={MailCheck} title="Check your e-mail">
        We sent {wasResent ? 'a new code' : 'a code'} to {email}
      </StepIntro>
      <FormTextField
        control={control}
        name="code"
        label={`${CODE_LENGTH}-digit code`}
        hint={`It works for ${CODE_LIFETIME_MINUTES} minutes. Not there? Look in spam.`}
        autoFocus
        autoComplete={CODE_AUTOCOMPLETE}
        inputMode="numeric"
        style={styles.codeInput}
        onChangeText={submitCompleteCode}
        onSubmitEditing={submitCode}
      />
      <Button label="Verify code" isLoading={isSubmitting} onPress={submitCode} />
      <View>
        <ResendButton
          email={email}
          initialCooldownMs={initialCooldownMs}
          onSent={handleResent}
          onError={showError}
        />
        <Button label="Use another address" variant="text" size="small" onPress={onChangeEmail} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  codeInput: {
    minHeight: 60,
    fontFamily: typography.heading.fontFamily,
    fontSize: typography.heading.fontSize,
    letterSpacing: spacing.xs,
    textAlign: 'center',
  },
});

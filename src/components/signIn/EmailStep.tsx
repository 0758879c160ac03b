import { zodResolver } from '@hookform/resolvers/zod';
import Mail from 'lucide-react-native/icons/mail';
import { useForm } from 'react-hook-form';

import { CODE_LENGTH, RESEND_COOLDOWN_MS } from '@/domain/account/signInCode';
import { BACKEND_API } from '@/domain/backendApi';
import { BackendError } from '@/services/backend/backend';
import { getErrorMessage } from '@/state/account/errorMessages';
import { useAppStore } from '@/state/appContext';

import { StepIntro } from './StepIntro';
import { Button } from '../ui/Button';
import { FormTextField } from '../ui/FormTextField';

interface EmailStepProps {
  initialEmail: string;
  onCodeSent: (email: string, cooldownMs: number) => void;
}

export function EmailStep({ initialEmail, onCodeSent }: EmailStepProps) {
  const requestCode = useAppStore('account', (state) => state.requestCode);
  const { control, formState, handleSubmit, setError } = useForm({
    resolver: zodResolver(BACKEND_API.requestCode.request),
    defaultValues: { email: initialEmail },
  });

  const submitEmail = handleSubmit(async ({ email }) => {
    try {
      await requestCode(email);
      onCodeSent(email, RESEND_COOLDOWN_MS);
    } catch (error) {
      if (error instanceof BackendError && error.reason === 'code-recently-sent') {
        onCodeSent(email, error.retryAfterMs);
      } else {
        setError('email', { message: getErrorMessage(error) });
      }
    }
  });

  return (
    <>
      <StepIntro icon={Mail} title="No password needed">
        We’ll e-mail you a {CODE_LENGTH}-digit code. Your sessions come with you.
      </StepIntro>
      <FormTextField
        control={control}
        name="email"
        label="E-mail address"
        placeholder="name@example.com"
        hint="New here? This creates your account. Other athletes never see your address."
        autoFocus
        autoCapitalize="none"
        autoComplete="email"
        autoCorrect={false}
        inputMode="email"
        returnKeyType="send"
        onSubmitEditing={() => submitEmail()}
      />
      <Button label="Send code" isLoading={formState.isSubmitting} onPress={submitEmail} />
    </>
  );
}

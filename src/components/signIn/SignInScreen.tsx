import { useEffect, useState } from 'react';

import { useAppStore } from '@/state/appContext';

import { CodeStep } from './CodeStep';
import { EmailStep } from './EmailStep';
import { navigateBack } from '../ui/navigation';
import { ScrollPage } from '../ui/Page';
import { PageHeader } from '../ui/PageHeader';

type Step = { name: 'email'; email: string } | { name: 'code'; email: string; cooldownMs: number };

export function SignInScreen() {
  const isSignedIn = useAppStore('account', (state) => state.status === 'signed-in');
  const previousEmail = useAppStore('profile', (state) => state.email);
  const [step, setStep] = useState<Step>({ name: 'email', email: previousEmail ?? '' });

  useEffect(() => {
    if (isSignedIn) navigateBack();
  }, [isSignedIn]);

  return (
    <ScrollPage>
      <PageHeader title="Sign in" hasBackButton />
      {step.name === 'email' ? (
        <EmailStep
          initialEmail={step.email}
          onCodeSent={(email, cooldownMs) => setStep({ name: 'code', email, cooldownMs })}
        />
      ) : (
        <CodeStep
          email={step.email}
          initialCooldownMs={step.cooldownMs}
          onChangeEmail={() => setStep({ name: 'email', email: step.email })}
        />
      )}
    </ScrollPage>
  );
}

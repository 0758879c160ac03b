import { router } from 'expo-router';

import { Button, type ButtonVariant } from '../ui/Button';

export function openSignIn(): void {
  router.navigate('/sign-in');
}

export function SignInButton({ variant }: { variant?: ButtonVariant }) {
  return <Button label="Sign in" variant={variant} onPress={openSignIn} />;
}

import { router } from 'expo-router';

export function navigateHome(): void {
  router.dismissTo('/');
}

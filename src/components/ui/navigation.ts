import { router } from 'expo-router';

export function navigateHome(): void {
  router.dismissTo('/');
}

/** Goes back, or to Home when a link opened this screen directly. */
export function navigateBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

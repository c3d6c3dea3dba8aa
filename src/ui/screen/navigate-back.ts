import { router } from 'expo-router';

/** Does nothing on Home, which the second tap of a double tap can reach. */
export function navigateBack(): void {
  if (router.canGoBack()) router.back();
}

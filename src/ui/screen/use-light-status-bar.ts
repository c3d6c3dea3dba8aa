import { useNavigation } from 'expo-router';
import { startTransition, useEffect } from 'react';

/**
 * Replaces the root stack's dark status bar while `isLight`. iOS takes the style from the top
 * screen of the native stack, and ignores `StatusBar`.
 */
export function useLightStatusBar(isLight: boolean): void {
  const navigation = useNavigation();
  useEffect(() => {
    if (!isLight) return;
    // An option renders the whole stack again, which must not delay the screen's first frame.
    const setStyle = (statusBarStyle: 'light' | 'dark') =>
      startTransition(() => navigation.setOptions({ statusBarStyle }));
    setStyle('light');
    return () => setStyle('dark');
  }, [navigation, isLight]);
}

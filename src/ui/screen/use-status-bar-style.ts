import { useNavigation } from 'expo-router';
import { startTransition, useEffect } from 'react';

/** iOS takes the style from the top screen of the native stack, and ignores `StatusBar`. */
export function useStatusBarStyle(statusBarStyle: 'light' | 'dark'): void {
  const navigation = useNavigation();
  useEffect(() => {
    // An option renders the whole stack again, which must not delay the screen's first frame.
    startTransition(() => navigation.setOptions({ statusBarStyle }));
  }, [navigation, statusBarStyle]);
}

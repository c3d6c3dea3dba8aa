import { createContext, use, useEffect, useState, type ReactNode } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

const ReducedMotionContext = createContext(false);

export function ReducedMotionProvider({ children }: { children: ReactNode }) {
  // Reanimated's hook returns the setting as of the launch, and never updates.
  const [isMotionReduced, setIsMotionReduced] = useState(useReducedMotion());
  useEffect(() => {
    const subscription = AccessibilityInfo.addEventListener(
      'reduceMotionChanged',
      setIsMotionReduced,
    );
    return () => subscription.remove();
  }, []);
  return <ReducedMotionContext value={isMotionReduced}>{children}</ReducedMotionContext>;
}

export function useIsMotionReduced(): boolean {
  return use(ReducedMotionContext);
}

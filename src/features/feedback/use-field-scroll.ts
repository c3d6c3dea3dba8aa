import { useRef, type ComponentRef } from 'react';
import type { LayoutChangeEvent, ScrollView } from 'react-native';

import { useLayout } from '../../ui/layout/use-layout';
import { useIsMotionReduced } from '../../ui/motion/reduced-motion';
import { spacing } from '../../ui/theme';

/** Keeps the focused message field in view when the keyboard shrinks the scroll view. */
export function useFieldScroll() {
  const { isWide } = useLayout();
  const isMotionReduced = useIsMotionReduced();
  const scrollViewRef = useRef<ComponentRef<typeof ScrollView>>(null);
  const startColumnHeight = useRef(0);
  const isFieldFocused = useRef(false);

  function scrollToField() {
    const y = isWide ? 0 : startColumnHeight.current + spacing.xl;
    scrollViewRef.current?.scrollTo({ y, animated: !isMotionReduced });
  }

  return {
    scrollViewRef,
    scrollToField,
    scrollToFocusedField() {
      if (isFieldFocused.current) scrollToField();
    },
    measureStartColumn({ nativeEvent }: LayoutChangeEvent) {
      startColumnHeight.current = nativeEvent.layout.height;
    },
    setIsFieldFocused(isFocused: boolean) {
      isFieldFocused.current = isFocused;
    },
  };
}

import { useRef, type ComponentRef, type RefObject } from 'react';
import type { HostInstance, LayoutChangeEvent, ScrollView, View } from 'react-native';

type NameInput = HostInstance & { isFocused(): boolean };

/** Indexed by player. */
export type NameInputsRef = RefObject<(NameInput | null)[]>;

/** Centers the focused name field when the keyboard resizes the scroll view. */
export function useNameFieldScroll() {
  const scrollViewRef = useRef<ComponentRef<typeof ScrollView>>(null);
  const contentRef = useRef<ComponentRef<typeof View>>(null);
  const inputsRef: NameInputsRef = useRef([]);

  function scrollToFocusedField({ nativeEvent: { layout } }: LayoutChangeEvent) {
    const focusedInput = inputsRef.current.find((input) => input?.isFocused());
    if (!focusedInput || !contentRef.current) return;
    focusedInput.measureLayout(contentRef.current, (_left, top, _width, height) =>
      scrollViewRef.current?.scrollTo({ y: top + (height - layout.height) / 2, animated: false }),
    );
  }

  return { scrollViewRef, contentRef, inputsRef, scrollToFocusedField };
}

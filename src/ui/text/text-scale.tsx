import { createContext, use, type ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

const MAX_TEXT_SCALE = 2;

/** The final scale, which already includes the system font scale. */
export const TextScaleContext = createContext(1);

export function TextScaleProvider({
  textScale,
  children,
}: {
  textScale: number;
  children: ReactNode;
}) {
  const { fontScale } = useWindowDimensions();
  return (
    <TextScaleContext value={Math.min(MAX_TEXT_SCALE, textScale * fontScale)}>
      {children}
    </TextScaleContext>
  );
}

/** Returns the text size setting multiplied by the system font scale. */
export function useTextScale(): number {
  return use(TextScaleContext);
}

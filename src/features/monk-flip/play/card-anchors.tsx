import {
  createContext,
  use,
  useCallback,
  useState,
  type ComponentRef,
  type ReactNode,
} from 'react';
import { View, type ViewProps } from 'react-native';

import type { CardLocation } from '../../../domain/monk-flip/card-transfers';

/** Positions are relative to the center of the `origin` anchor. */
type AnchorName = CardLocation | 'origin';
type AnchorView = ComponentRef<typeof View>;

export interface Point {
  x: number;
  y: number;
}

const AnchorsContext = createContext(new Map<AnchorName, AnchorView | null>());

export function CardAnchorProvider({ children }: { children: ReactNode }) {
  const [anchors] = useState(() => new Map<AnchorName, AnchorView | null>());
  return <AnchorsContext value={anchors}>{children}</AnchorsContext>;
}

/** A view that moving cards start from or end at. */
export function CardAnchor({ name, ...viewProps }: ViewProps & { name: AnchorName }) {
  const anchors = use(AnchorsContext);
  const registerView = useCallback(
    (view: AnchorView | null) => void anchors.set(name, view),
    [anchors, name],
  );
  return <View ref={registerView} collapsable={false} {...viewProps} />;
}

/** Returns the function that measures the center of an anchor. */
export function useAnchorLocator() {
  const anchors = use(AnchorsContext);
  return useCallback(
    async (location: CardLocation): Promise<Point> => {
      const measureCenter = (name: AnchorName) =>
        new Promise<Point>((resolve) => {
          anchors
            .get(name)
            ?.measureInWindow((x, y, width, height) =>
              resolve({ x: x + width / 2, y: y + height / 2 }),
            );
        });
      const [origin, center] = await Promise.all([
        measureCenter('origin'),
        measureCenter(location),
      ]);
      return { x: center.x - origin.x, y: center.y - origin.y };
    },
    [anchors],
  );
}

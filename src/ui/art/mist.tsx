import type { ImageStyle } from 'expo-image';
import { memo } from 'react';

import { DeferredContent } from '../layout/deferred-content';
import { Decoration } from './decoration';

const ASPECT_RATIO = 140 / 32;

interface MistProps {
  /** The offsets of the band, which is positioned absolutely. */
  style: ImageStyle;
  width?: number;
  isNight?: boolean;
}

/** A band of stylized mist (霞). */
export const Mist = memo(function Mist({ style, width = 140, isNight = false }: MistProps) {
  return (
    <DeferredContent>
      <Decoration
        name={isNight ? 'mist-night' : 'mist'}
        width={width}
        height={width / ASPECT_RATIO}
        style={[{ position: 'absolute' }, style]}
      />
    </DeferredContent>
  );
});

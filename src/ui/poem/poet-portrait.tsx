import type { ImageStyle } from 'expo-image';
import { memo } from 'react';
import type { StyleProp } from 'react-native';

import { getPortraitImage } from '../../content/images';
import type { Poem } from '../../domain/poem';
import { Illustration } from '../art/illustration';

const PORTRAIT_ASPECT_RATIO = 240 / 200;

interface PoetPortraitProps {
  poem: Poem;
  width: number;
  style?: StyleProp<ImageStyle>;
}

/** The seated poet before a backdrop that illustrates the poem. It needs a light background. */
export const PoetPortrait = memo(function PoetPortrait({ poem, width, style }: PoetPortraitProps) {
  return (
    <Illustration
      source={getPortraitImage(poem.number)}
      style={[{ width, height: width / PORTRAIT_ASPECT_RATIO }, style]}
    />
  );
});

import type { ImageStyle } from 'expo-image';
import { memo } from 'react';
import type { StyleProp } from 'react-native';

import { CHARACTERS } from '../../content/images';
import { Illustration } from './illustration';

export const CHARACTER_ASPECT_RATIO = 240 / 260;

export type CharacterName = keyof typeof CHARACTERS;
export type RabbitPose = 'cheering' | 'greeting' | 'reading' | 'thinking';

interface CharacterProps {
  name: CharacterName;
  height: number;
  style?: StyleProp<ImageStyle>;
}

export const Character = memo(function Character({ name, height, style }: CharacterProps) {
  return (
    <Illustration
      source={CHARACTERS[name]}
      testID={name}
      style={[{ width: height * CHARACTER_ASPECT_RATIO, height }, style]}
    />
  );
});

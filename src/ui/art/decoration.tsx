import type { ImageStyle } from 'expo-image';
import { memo } from 'react';
import type { StyleProp } from 'react-native';

import { DECORATIONS } from '../../content/images';
import { Illustration } from './illustration';

type DecorationName = keyof typeof DECORATIONS;

interface DecorationProps {
  name: DecorationName;
  width: number;
  height?: number;
  style?: StyleProp<ImageStyle>;
}

export const Decoration = memo(function Decoration({
  name,
  width,
  height = width,
  style,
}: DecorationProps) {
  return <Illustration source={DECORATIONS[name]} style={[{ width, height }, style]} />;
});

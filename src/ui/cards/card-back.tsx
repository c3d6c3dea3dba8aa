import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { DECORATIONS } from '../../content/images';
import { Illustration } from '../art/illustration';
import { getCardStyles } from './card-styles';

export const CardBack = memo(function CardBack({ width }: { width: number }) {
  return (
    <View style={getCardStyles(width).body}>
      <Illustration
        source={DECORATIONS['card-back']}
        contentFit="fill"
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
});

import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Character, type RabbitPose } from '../art/character';
import { spacing } from '../theme';
import { SpeechBubble } from './speech-bubble';

interface RabbitHintProps {
  pose: RabbitPose;
  rabbitHeight: number;
  children: ReactNode;
}

/** The rabbit, with `children` in a speech bubble. */
export function RabbitHint({ pose, rabbitHeight, children }: RabbitHintProps) {
  return (
    <View style={styles.row}>
      <Character name={`rabbit-${pose}`} height={rabbitHeight} />
      <SpeechBubble style={styles.bubble}>{children}</SpeechBubble>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  bubble: { flex: 1 },
});

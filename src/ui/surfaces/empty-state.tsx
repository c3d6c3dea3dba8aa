import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Character, type RabbitPose } from '../art/character';
import { Mist } from '../art/mist';
import { useLayout } from '../layout/use-layout';
import { PhraseText } from '../text/phrase-text';
import { colors, radii, spacing } from '../theme';

interface EmptyStateProps {
  title: string;
  message?: string;
  pose?: RabbitPose;
  /** The one action, unless the screen's footer has it. */
  children?: ReactNode;
}

export function EmptyState({ title, message, pose = 'thinking', children }: EmptyStateProps) {
  const rabbitHeight = useLayout().isShort ? 104 : 160;
  const discSize = rabbitHeight * 1.3;
  return (
    <View style={styles.container}>
      <View style={styles.illustration}>
        <Mist width={discSize * 0.6} style={styles.leftMist} />
        <Mist width={discSize * 0.6} style={styles.rightMist} />
        <View style={[styles.disc, { width: discSize, height: discSize }]}>
          <Character name={`rabbit-${pose}`} height={rabbitHeight} />
        </View>
      </View>
      <PhraseText role="heading" variant="title" size={22} align="center">
        {title}
      </PhraseText>
      {message !== undefined && (
        <PhraseText color="textSecondary" align="center">
          {message}
        </PhraseText>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.xl,
  },
  illustration: { marginBottom: spacing.lg },
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    backgroundColor: colors.accentMuted,
    boxShadow: `0 0 0 14px ${colors.accentMuted}66`,
  },
  leftMist: { left: '-30%', bottom: '16%' },
  rightMist: { right: '-30%', top: '18%' },
});

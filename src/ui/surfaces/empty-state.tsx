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
  const { isShort, isLandscapePhone } = useLayout();
  const rabbitHeight = isShort ? 104 : 160;
  const discSize = rabbitHeight * 1.3;
  return (
    <View style={[styles.container, isLandscapePhone && styles.landscapeContainer]}>
      <View>
        <Mist width={discSize * 0.6} style={styles.leftMist} />
        <Mist width={discSize * 0.6} style={styles.rightMist} />
        <View style={[styles.disc, { width: discSize, height: discSize }]}>
          <Character name={`rabbit-${pose}`} height={rabbitHeight} />
        </View>
      </View>
      <View style={styles.texts}>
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
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xxl,
    paddingVertical: spacing.xl,
  },
  landscapeContainer: { flexDirection: 'row', gap: 2 * spacing.xxl },
  texts: { flexShrink: 1, maxWidth: '100%', alignItems: 'center', gap: spacing.sm },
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

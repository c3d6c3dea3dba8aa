import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { OpponentId } from '../../../domain/karuta/opponent';
import { useLanguage } from '../../../i18n/use-language';
import { Text } from '../../../ui/text/text';
import { colors, radii, spacing } from '../../../ui/theme';
import { getOpponentExpression } from './character-reactions';
import { useScoredOutcome } from './game-actor';
import type { SceneLayout } from './scene';

const MIN_HEIGHT_FOR_VERTICAL_TEXT = 150;

/** A screen reader skips it, because the announcement of the outcome says the same. */
export function OpponentSpeech({ opponent, scene }: { opponent: OpponentId; scene: SceneLayout }) {
  const { t } = useTranslation('karuta');
  const isVertical = useLanguage() === 'ja' && scene.skyHeight >= MIN_HEIGHT_FOR_VERTICAL_TEXT;
  const text = t(`opponents.${opponent}.${getOpponentExpression(useScoredOutcome())}`);
  return (
    <View aria-hidden style={[styles.bubble, { top: scene.characterTop + spacing.xs }]}>
      <View style={styles.tail} />
      <Text
        variant="heading"
        size={isVertical ? 16 : 13}
        maxScale={1}
        align="center"
        style={styles.text}
      >
        {isVertical ? [...text].join('\n') : text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  bubble: {
    position: 'absolute',
    left: spacing.md,
    maxWidth: 100,
    padding: 10,
    borderRadius: radii.input,
    backgroundColor: colors.surface,
  },
  tail: {
    position: 'absolute',
    right: -5,
    bottom: spacing.sm,
    width: 12,
    height: 12,
    backgroundColor: colors.surface,
    transform: [{ rotate: '45deg' }],
  },
  text: { lineHeight: 19 },
});

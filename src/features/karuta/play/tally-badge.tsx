import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { calculateScore } from '../../../domain/karuta/score';
import { countTakeStreak } from '../../../domain/karuta/takes';
import { AnimatedView } from '../../../ui/motion/animated-view';
import { useAnimation } from '../../../ui/motion/use-animation';
import { Text } from '../../../ui/text/text';
import { colors, radii } from '../../../ui/theme';
import { POP_IN } from './animations';
import { useGameRules, useScoredOutcome, useTakes } from './game-actor';

const MIN_STREAK_LENGTH = 2;

/** Shows a streak of takes, or the card that a fault has just cost, over the player's pile. */
export function TallyBadge() {
  const { t } = useTranslation('karuta');
  const { mode } = useGameRules();
  const takes = useTakes();
  const animation = useAnimation(POP_IN);
  const isFault = useScoredOutcome()?.kind === 'fault';
  const hasLostCard = isFault && mode === 'match' && calculateScore(mode, takes.slice(0, -1)) > 0;
  const takeCount = countTakeStreak(takes);
  if (!hasLostCard && takeCount < MIN_STREAK_LENGTH) return null;

  const backgroundColor = hasLostCard ? colors.secondary : colors.primary;
  return (
    <AnimatedView key={takes.length} style={[styles.badge, { backgroundColor }, animation]}>
      <Text variant="label" size={13} maxScale={1} color="onPrimary">
        {hasLostCard ? t('play.cardPenalty') : t('play.streak', { takeCount })}
      </Text>
    </AnimatedView>
  );
}

const styles = StyleSheet.create({
  badge: {
    position: 'absolute',
    top: -13,
    left: -10,
    paddingHorizontal: 8,
    paddingVertical: 2,
    borderRadius: radii.round,
    borderWidth: 1.5,
    borderColor: colors.surface,
  },
});

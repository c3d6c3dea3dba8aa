import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { OpponentId } from '../../../domain/karuta/opponent';
import { calculateScore } from '../../../domain/karuta/score';
import { countOpponentCards, countPlayedCards } from '../../../domain/karuta/takes';
import { ProgressRing } from '../../../ui/indicators/progress-ring';
import { Text } from '../../../ui/text/text';
import { colors, radii } from '../../../ui/theme';
import type { CompactLayout } from './board-layout';
import { CardPile } from './card-pile';
import { useGameRules, useTakes } from './game-actor';
import { PileTotal } from './pile-total';
import { TallyBadge } from './tally-badge';

/** The size of the numerals and of the pile cards is at most these fractions of the tally. */
const MAX_SIZE_RATIOS = { height: 0.54, width: 0.105 };
/** Multiples of that size. */
const WIDTH_RATIOS = { pile: 1.5, ring: 1.55 };
/** Fractions of the ring's diameter. */
const RING_FONT_RATIOS = { label: 0.2, count: 0.38 };

function RemainingRing({ size }: { size: number }) {
  const { t } = useTranslation('karuta');
  const { cardCount } = useGameRules();
  const remainingCount = cardCount - countPlayedCards(useTakes());
  return (
    <View accessible style={styles.ring}>
      <ProgressRing
        fraction={remainingCount / cardCount}
        size={size}
        strokeWidth={3}
        color="onInverseAccent"
        trackColor="inverseBorder"
      >
        <Text
          variant="micro"
          size={size * RING_FONT_RATIOS.label}
          maxScale={1}
          color="onInverseMuted"
          style={styles.ringLabel}
        >
          {t('play.remaining')}
        </Text>
        <Text variant="score" size={size * RING_FONT_RATIOS.count} maxScale={1} color="onInverse">
          {remainingCount}
        </Text>
      </ProgressRing>
    </View>
  );
}

export function MatchTally({ layout, opponent }: { layout: CompactLayout; opponent: OpponentId }) {
  const { t } = useTranslation('karuta');
  const takes = useTakes();
  const playerCount = calculateScore('match', takes);
  const opponentCount = countOpponentCards(takes);
  const size = Math.min(
    layout.tallyHeight * MAX_SIZE_RATIOS.height,
    layout.width * MAX_SIZE_RATIOS.width,
  );

  return (
    <View style={[styles.tally, { height: layout.tallyHeight }]}>
      <CardPile cardCount={playerCount} cardWidth={size} width={size * WIDTH_RATIOS.pile} />
      <View style={styles.side}>
        <PileTotal label={t('you')} cardCount={playerCount} size={size} color="cardAuthor" />
      </View>
      <RemainingRing size={size * WIDTH_RATIOS.ring} />
      <View style={styles.side}>
        <PileTotal
          label={t(`opponents.${opponent}.shortName`)}
          cardCount={opponentCount}
          size={size}
        />
      </View>
      <CardPile cardCount={opponentCount} cardWidth={size} width={size * WIDTH_RATIOS.pile} />
      <TallyBadge />
    </View>
  );
}

const styles = StyleSheet.create({
  tally: { flexDirection: 'row', alignItems: 'center' },
  side: { flex: 1 },
  ring: { padding: 2, borderRadius: radii.round, backgroundColor: colors.inverseSurface },
  ringLabel: { marginBottom: -5 },
});

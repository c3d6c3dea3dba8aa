import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { OpponentId } from '../../../domain/karuta/opponent';
import { calculateScore } from '../../../domain/karuta/score';
import { countOpponentCards, countPlayedCards } from '../../../domain/karuta/takes';
import { ProgressRing } from '../../../ui/indicators/progress-ring';
import { Text } from '../../../ui/text/text';
import { colors, radii } from '../../../ui/theme';
import type { CompactLayout } from './board-layout';
import { CardCount, CardPile } from './card-pile';
import { useGameRules, useTakes } from './game-actor';
import { TallyBadge } from './tally-badge';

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
          size={size * 0.2}
          maxScale={1}
          color="onInverseMuted"
          style={styles.ringLabel}
        >
          {t('play.remaining')}
        </Text>
        <Text variant="score" size={size * 0.38} maxScale={1} color="onInverse">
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
  const size = Math.min(layout.tallyHeight * 0.54, layout.width * 0.105);

  return (
    <View style={[styles.tally, { height: layout.tallyHeight }]}>
      <CardPile cardCount={playerCount} cardWidth={size} width={size * 1.5} />
      <View style={styles.side}>
        <CardCount label={t('you')} cardCount={playerCount} size={size} color="cardAuthor" />
      </View>
      <RemainingRing size={size * 1.55} />
      <View style={styles.side}>
        <CardCount
          label={t(`opponents.${opponent}.shortName`)}
          cardCount={opponentCount}
          size={size}
        />
      </View>
      <CardPile cardCount={opponentCount} cardWidth={size} width={size * 1.5} />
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

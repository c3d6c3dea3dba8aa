import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { OpponentId } from '../../../domain/karuta/opponent';
import { calculateScore } from '../../../domain/karuta/score';
import {
  calculateAverageResponseMs,
  countOpponentCards,
  countPlayerTakes,
} from '../../../domain/karuta/takes';
import { CHARACTER_ASPECT_RATIO } from '../../../ui/art/character';
import { TatamiEdge, TatamiFloor } from '../../../ui/art/tatami';
import { Waves } from '../../../ui/art/waves';
import { useSideInsetStyles } from '../../../ui/layout/use-side-inset-styles';
import { Quantity } from '../../../ui/text/quantity';
import { Text } from '../../../ui/text/text';
import { colors, radii, spacing, textScaleLimits } from '../../../ui/theme';
import { SCORE_UNITS } from '../score-format';
import { ScoreQuantity } from '../score-quantity';
import { WIDE_BAR_HEIGHT, type FieldLayout } from './board-layout';
import { CardPile } from './card-pile';
import { Field } from './field';
import { useGameRules, useTakes } from './game-actor';
import { GameCharacter } from './game-character';
import { GameCardCounter } from './game-progress';
import { GameFeedbackButton, GamePauseButton } from './header-buttons';
import { PileTotal } from './pile-total';
import { ReadingDisplay } from './reading-display';
import { TallyBadge } from './tally-badge';

const SCORE_SIZE = 30;
const DISPLAY_HEIGHT = 66;
const MAX_DISPLAY_WIDTH = 420;
const MIN_BAR_SIDES_WIDTH = 340;
const DISPLAY_WIDTH_RATIO = 0.41;
const MIN_SIDE_ART_WIDTH = 120;
const MAX_SIDE_ART_WIDTH = 260;
/** Fractions of the width beside the field. */
const PILE_RATIOS = { cardWidth: 0.36, width: 0.66 };

function MatchScore({ opponent }: { opponent: OpponentId }) {
  const { t } = useTranslation('karuta');
  const takes = useTakes();
  const sides = [
    { name: t('you'), cardCount: calculateScore('match', takes), color: 'onInverseAccent' },
    {
      name: t(`opponents.${opponent}.shortName`),
      cardCount: countOpponentCards(takes),
      color: 'onInverse',
    },
  ] as const;
  return sides.map(({ name, cardCount, color }) => (
    <View key={name} accessible style={styles.score}>
      <Text variant="label" size={12} maxScale={textScaleLimits.tight} color="onInverseMuted">
        {name}
      </Text>
      <Quantity value={cardCount} size={SCORE_SIZE} color={color} accessible={false} />
    </View>
  ));
}

function PracticeScore() {
  const { t } = useTranslation('karuta');
  const { mode } = useGameRules();
  const takes = useTakes();
  const isDrill = mode === 'drill';
  return (
    <View accessible style={styles.score}>
      <Text variant="label" size={12} maxScale={textScaleLimits.tight} color="onInverseMuted">
        {t(isDrill ? 'average' : 'play.score')}
      </Text>
      <ScoreQuantity
        value={isDrill ? calculateAverageResponseMs(takes) : calculateScore(mode, takes)}
        unit={SCORE_UNITS[mode]}
        size={SCORE_SIZE}
        color="onInverseAccent"
        accessible={false}
      />
    </View>
  );
}

function PlayerPile({ width }: { width: number }) {
  const { t } = useTranslation('karuta');
  const { mode } = useGameRules();
  const takes = useTakes();
  const cardCount = mode === 'match' ? calculateScore(mode, takes) : countPlayerTakes(takes);
  return (
    <View style={styles.pile}>
      <CardPile
        cardCount={cardCount}
        cardWidth={width * PILE_RATIOS.cardWidth}
        width={width * PILE_RATIOS.width}
      />
      <PileTotal label={t('play.taken')} cardCount={cardCount} size={40} color="cardAuthor" />
      <TallyBadge />
    </View>
  );
}

interface WideBoardProps {
  width: number;
  field: FieldLayout;
  /** The free width on each side of the field. */
  sideWidth: number;
}

/** Moves the reading and the score into the bar, which leaves the mat to the cards. */
export function WideBoard({ width, field, sideWidth }: WideBoardProps) {
  const insets = useSafeAreaInsets();
  const { margins, padding } = useSideInsetStyles();
  const { opponent } = useGameRules();
  const displayWidth = Math.min(
    MAX_DISPLAY_WIDTH,
    width * DISPLAY_WIDTH_RATIO,
    width - MIN_BAR_SIDES_WIDTH,
  );
  const hasSideArt = sideWidth >= MIN_SIDE_ART_WIDTH;
  const sideArtWidth = Math.min(MAX_SIDE_ART_WIDTH, sideWidth);
  const characterHeight = Math.min(
    sideArtWidth,
    (sideWidth - 2 * spacing.md) / CHARACTER_ASPECT_RATIO,
  );

  return (
    <>
      <View style={[margins, padding, { paddingTop: insets.top }]}>
        <Waves />
        <View style={styles.bar}>
          <View style={styles.barSide}>
            <GamePauseButton />
            <GameCardCounter />
          </View>
          <View style={[styles.display, { width: displayWidth }]}>
            <ReadingDisplay
              width={displayWidth - spacing.xs}
              height={DISPLAY_HEIGHT - spacing.xxs}
            />
          </View>
          <View style={[styles.barSide, styles.barEnd]}>
            {opponent ? <MatchScore opponent={opponent} /> : <PracticeScore />}
            {opponent && !hasSideArt && <GameCharacter height={64} />}
            <GameFeedbackButton />
          </View>
        </View>
      </View>
      <TatamiEdge />
      <TatamiFloor style={[styles.mat, { paddingBottom: insets.bottom }]}>
        <View style={styles.matSide}>{hasSideArt && <PlayerPile width={sideArtWidth} />}</View>
        <Field layout={field} />
        <View style={styles.matSide}>
          {hasSideArt && <GameCharacter height={characterHeight} />}
        </View>
      </TatamiFloor>
    </>
  );
}

const styles = StyleSheet.create({
  bar: {
    height: WIDE_BAR_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.xs,
  },
  barSide: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.xxs },
  barEnd: { minWidth: 210, justifyContent: 'flex-end' },
  display: {
    height: DISPLAY_HEIGHT,
    paddingLeft: spacing.xs,
    borderRadius: radii.round,
    backgroundColor: colors.surface,
  },
  score: { minWidth: 40, marginLeft: spacing.xxs, alignItems: 'center' },
  mat: { flex: 1, flexDirection: 'row', alignItems: 'center' },
  matSide: { flex: 1, alignItems: 'center' },
  pile: { gap: spacing.md, paddingTop: spacing.sm },
});

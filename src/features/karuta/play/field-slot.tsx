import { shallowEqual } from '@xstate/react';
import { memo, useRef, type ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getPoem } from '../../../content/poems';
import type { Outcome } from '../../../domain/karuta/reading';
import type { GameRules } from '../../../domain/karuta/rules';
import { getModernReading } from '../../../domain/poem-text/phrases';
import { useServices } from '../../../services/services';
import { CardBack } from '../../../ui/cards/card-back';
import { getCardHeight } from '../../../ui/cards/card-geometry';
import { TakingCard } from '../../../ui/cards/taking-card';
import { Touchable } from '../../../ui/controls/touchable';
import { AnswerMark } from '../../../ui/indicators/answer-mark';
import { AnimatedView } from '../../../ui/motion/animated-view';
import { useIsMotionReduced } from '../../../ui/motion/reduced-motion';
import { CARD_MOTIONS, type CardMotion } from './animations';
import { useGameActor, useGameSelector, type GameSnapshot } from './game-actor';
import { getOutcomeLabel } from './outcome-text';

interface SlotProps {
  slotIndex: number;
  rules: GameRules;
  width: number;
  noVoicingMarks: boolean;
}

/** Returns the outcome only if it marks this slot, so that the other slots do not render again. */
function selectSlotOutcome(
  { context: { outcome } }: GameSnapshot,
  slotIndex: number,
): Outcome | null {
  return outcome?.touchedSlotIndex === slotIndex || outcome?.reading.slotIndex === slotIndex
    ? outcome
    : null;
}

function selectCardMotion(snapshot: GameSnapshot, slotIndex: number): CardMotion | null {
  const { game } = snapshot.context;
  if (snapshot.matches({ running: 'dealing' })) {
    return game.lastOutcome?.reading.slotIndex === slotIndex ? 'deal' : null;
  }
  const outcome = selectSlotOutcome(snapshot, slotIndex);
  if (!outcome) return null;
  if (outcome.reading.slotIndex !== slotIndex) return 'shake';
  if (!snapshot.matches({ running: 'collecting' })) return 'lift';
  if (outcome.kind === 'take') return 'slideToPlayer';
  return game.rules.opponent ? 'slideToOpponent' : 'discard';
}

function selectSlot(snapshot: GameSnapshot, slotIndex: number) {
  return {
    poemNumber: snapshot.matches('finished') ? null : snapshot.context.game.deal.field[slotIndex],
    isCovered: snapshot.matches('paused'),
    outcome: selectSlotOutcome(snapshot, slotIndex),
    motion: selectCardMotion(snapshot, slotIndex),
  };
}

/**
 * A finger takes on touch-down. A screen reader or a keyboard sends only a press, which takes
 * too; the press that ends a touch must not, or a resting finger would answer the next reading.
 */
const TouchableCard = memo(function TouchableCard({
  poemNumber,
  slotIndex,
  rules: { hasHints },
  width,
  noVoicingMarks,
}: SlotProps & { poemNumber: number }) {
  const actor = useGameActor();
  const { clock } = useServices();
  const isTouchPress = useRef(false);
  const poem = getPoem(poemNumber);

  return (
    <Touchable
      label={getModernReading(poem, 'lower')}
      accessibilityLanguage="ja-JP"
      accessibilityHint={hasHints ? poem.decidingUpper : undefined}
      onTouchStart={({ timeStamp }) => {
        isTouchPress.current = true;
        // React Native stamps events with the clock of `performance.now()` on both platforms.
        const deliveryDelayMs = clock.getMonotonicMs() - timeStamp;
        actor.send({ type: 'touch', slotIndex, deliveryDelayMs });
      }}
      onPress={() => {
        if (!isTouchPress.current) actor.send({ type: 'touch', slotIndex, deliveryDelayMs: 0 });
        isTouchPress.current = false;
      }}
    >
      <TakingCard
        poem={poem}
        width={width}
        noVoicingMarks={noVoicingMarks}
        hint={hasHints ? poem.decidingUpper : undefined}
        accessible={false}
      />
    </Touchable>
  );
});

interface FieldSlotProps extends SlotProps {
  labelAlignment: ComponentProps<typeof AnswerMark>['align'];
}

export const FieldSlot = memo(function FieldSlot({ labelAlignment, ...slotProps }: FieldSlotProps) {
  const { slotIndex, rules, width } = slotProps;
  const { t } = useTranslation('karuta');
  const motionVariant = useIsMotionReduced() ? 'fade' : 'animation';
  const { poemNumber, isCovered, outcome, motion } = useGameSelector(
    (snapshot) => selectSlot(snapshot, slotIndex),
    shallowEqual,
  );

  if (!poemNumber) return <View style={{ width, height: getCardHeight(width) }} />;
  if (isCovered) return <CardBack width={width} />;

  const isMissedAnswer = outcome?.kind === 'fault' && outcome.touchedSlotIndex !== slotIndex;
  return (
    <AnimatedView
      key={poemNumber}
      testID={outcome ? 'marked-card' : 'field-card'}
      style={[outcome && styles.marked, motion && CARD_MOTIONS[motion][motionVariant]]}
    >
      <TouchableCard poemNumber={poemNumber} {...slotProps} />
      {outcome && (
        <AnswerMark
          isCorrect={
            outcome.kind === 'opponentTake' ? null : outcome.reading.slotIndex === slotIndex
          }
          label={isMissedAnswer ? t('marks.answer') : getOutcomeLabel(outcome, rules.mode, t)}
          align={labelAlignment}
        />
      )}
    </AnimatedView>
  );
});

const styles = StyleSheet.create({
  marked: { zIndex: 1 },
});

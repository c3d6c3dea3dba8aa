import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { MonkFlipGame } from '../../../domain/monk-flip/game';
import type { TurnActor } from '../../../domain/monk-flip/turn-machine';
import { getCardWidth } from '../../../ui/cards/card-geometry';
import { useTextScale } from '../../../ui/text/text-scale';
import { spacing } from '../../../ui/theme';
import { Deck } from './deck';
import { FlippedCards } from './flipped-cards';
import { PILE_WIDTH } from './pile';

/** The area on a typical phone, which applies until the first layout. */
const INITIAL_SIZE = { width: 358, height: 300 };
const DECK_WIDTH_RATIO = 0.38;
const GAP_WIDTH_RATIO = 0.055;
const BUTTON_LABEL_WIDTH = 56;
const BUTTON_PADDING_WIDTH = 34;
/** The height of the button and the deck count, and its growth per unit of text scale. */
const DECK_CONTROLS_HEIGHT = { fixed: 62, scaled: 26 };
const MIN_DECK_HEIGHT = 48;

interface CardAreaProps {
  actor: TurnActor;
  game: MonkFlipGame;
  pile: ReactNode;
  isDeckEnabled: boolean;
  onDeckPress: () => void;
}

/** Sizes the face-up card and the deck to the space that the rest of the screen leaves. */
export function CardArea({ actor, game, pile, isDeckEnabled, onDeckPress }: CardAreaProps) {
  const [{ width, height }, setSize] = useState(INITIAL_SIZE);
  const textScale = useTextScale();
  const controlsHeight = DECK_CONTROLS_HEIGHT.fixed + DECK_CONTROLS_HEIGHT.scaled * textScale;
  const sharedWidth = width * (1 - GAP_WIDTH_RATIO) - (pile ? PILE_WIDTH : 0);
  const deckWidth = Math.max(
    sharedWidth * DECK_WIDTH_RATIO,
    BUTTON_PADDING_WIDTH + BUTTON_LABEL_WIDTH * textScale,
  );
  const cardWidth = Math.floor(Math.min(sharedWidth - deckWidth, getCardWidth(height)));

  return (
    <View
      onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setSize(layout)}
      style={[styles.area, { minHeight: controlsHeight + MIN_DECK_HEIGHT }]}
    >
      <View style={styles.row}>
        {pile}
        <FlippedCards
          width={cardWidth}
          actor={actor}
          revealedPoemNumber={game.lastFlip?.poemNumber ?? null}
          nextPoemNumber={game.deck[0] ?? null}
        />
        <Deck
          width={deckWidth}
          maxStackHeight={height - controlsHeight}
          cardCount={game.deck.length}
          isEnabled={isDeckEnabled}
          onPress={onDeckPress}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  area: { flexGrow: 1, flexBasis: 0 },
  row: {
    position: 'absolute',
    inset: 0,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-around',
    gap: spacing.xs,
  },
});

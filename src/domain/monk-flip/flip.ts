import { getItemAt } from '../arrays';
import type { Poem } from '../poem';
import type { CardKind, Flip, MonkFlipGame, OptionalRules } from './game';

export type PoemLookup = (poemNumber: number) => Poem;

function getCardKind(poem: Poem, rules: OptionalRules): CardKind {
  if (poem.isSpecialMonk && rules.monkRule) return 'specialMonk';
  if (poem.isMonk) return 'monk';
  if (poem.isPrincess) return 'princess';
  return poem.isEmperor && rules.emperorRule ? 'emperor' : 'nobleman';
}

function calculateHandCountChanges(game: MonkFlipGame, cardKind: CardKind): number[] {
  return game.players.map(({ handCount }, playerIndex) => {
    // Negation would give -0 for an empty hand.
    const wholeHandLoss = 0 - handCount;
    if (cardKind === 'specialMonk') return wholeHandLoss;
    if (playerIndex !== game.currentPlayerIndex) return 0;
    if (cardKind === 'monk') return wholeHandLoss;
    return cardKind === 'princess' ? game.pileCount + 1 : 1;
  });
}

/** The flipped card enters play, and the pile balances what the hands gain or lose. */
export function getPileCountChange({ handCountChanges }: Flip): number {
  return handCountChanges.reduce((pileChange, handChange) => pileChange - handChange, 1);
}

/** Returns `game` after its current player has flipped the top card. */
export function flipCard(game: MonkFlipGame, getPoem: PoemLookup): MonkFlipGame {
  const poem = getPoem(getItemAt(game.deck, 0));
  const deck = game.deck.slice(1);
  const cardKind = getCardKind(poem, game);
  const flip: Flip = {
    poemNumber: poem.number,
    playerIndex: game.currentPlayerIndex,
    cardKind,
    hasExtraFlip: poem.isEmperor && game.emperorRule && deck.length > 0,
    handCountChanges: calculateHandCountChanges(game, cardKind),
  };

  return {
    ...game,
    players: game.players.map((player, playerIndex) => ({
      ...player,
      handCount: player.handCount + getItemAt(flip.handCountChanges, playerIndex),
    })),
    pileCount: game.pileCount + getPileCountChange(flip),
    deck,
    currentPlayerIndex: flip.hasExtraFlip
      ? flip.playerIndex
      : (flip.playerIndex + 1) % game.players.length,
    state: deck.length > 0 ? 'playing' : 'finished',
    lastFlip: flip,
  };
}

import { getPileCountChange } from './flip';
import type { Flip } from './game';

/** A number is the hand of the player with that index. */
export type CardLocation = 'flippedCard' | 'pile' | number;

export interface CardTransfer {
  source: CardLocation;
  destination: CardLocation;
  cardCount: number;
}

/** Returns every movement of cards that `flip` causes. */
export function listCardTransfers(flip: Flip): CardTransfer[] {
  const pileCountChange = getPileCountChange(flip);
  const destination = pileCountChange > 0 ? 'pile' : flip.playerIndex;
  const transfers: CardTransfer[] = [
    ...flip.handCountChanges.map((change, playerIndex): CardTransfer => ({
      source: playerIndex,
      destination,
      cardCount: -change,
    })),
    { source: 'pile', destination, cardCount: -pileCountChange },
    { source: 'flippedCard', destination, cardCount: 1 },
  ];
  return transfers.filter(({ cardCount }) => cardCount > 0);
}

import type { TFunction } from 'i18next';

import { getPoem } from '../../../content/poems';
import { getItemAt } from '../../../domain/arrays';
import type { Language } from '../../../domain/language';
import { getPileCountChange } from '../../../domain/monk-flip/flip';
import type { Flip, MonkFlipGame } from '../../../domain/monk-flip/game';
import { getSpokenAuthorName } from '../../../domain/poem-text/author-name';
import { NO_BREAK_SPACE } from '../../../i18n/phrase-wrapping';
import type { PlayerProfile } from '../player-profiles';

type Translate = TFunction<['monkFlip', 'poem']>;

/** Returns the text before, inside and after the `<em>` tag, or one part for a message without it. */
export function describeEffect(flip: Flip, t: Translate): string[] {
  const pileCountChange = getPileCountChange(flip);
  const effect =
    flip.cardKind === 'princess' && pileCountChange === 0 ? 'princessWithoutPile' : flip.cardKind;
  const cards = t('poem:cardCount', { count: Math.abs(pileCountChange) }).replace(
    ' ',
    NO_BREAK_SPACE,
  );
  const sentence = t(`play.effects.${effect}`, { cards });
  const message = flip.hasExtraFlip ? t('play.extraFlip', { sentence }) : sentence;
  return message.split(/<\/?em>/);
}

export function describeTurn(game: MonkFlipGame, profiles: PlayerProfile[], t: Translate): string {
  if (game.state === 'finished') return t('play.finished');
  return `${t('play.next')} ${getItemAt(profiles, game.currentPlayerIndex).name}`;
}

/** Names the poet, so that two flips with the same effect still differ and both are announced. */
export function createFlipAnnouncement(
  game: MonkFlipGame,
  profiles: PlayerProfile[],
  language: Language,
  t: Translate,
): string {
  const { lastFlip } = game;
  if (!lastFlip) return describeTurn(game, profiles, t);
  const author = getSpokenAuthorName(getPoem(lastFlip.poemNumber), language);
  const cardKind = t(`cardKinds.${lastFlip.cardKind}`);
  // The English sentence about the effect already names `cardKind`.
  const cardName = language === 'ja' ? `${author}、${cardKind}` : author;
  return [
    `${getItemAt(profiles, lastFlip.playerIndex).name}:`,
    t('play.cardAnnouncement', { cardName }),
    describeEffect(lastFlip, t).join(''),
    describeTurn(game, profiles, t),
  ].join(' ');
}

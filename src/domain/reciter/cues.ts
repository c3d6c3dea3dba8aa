import type { Clip, PoemClip, SilenceClip } from '../clip';
import type { ReciterOptions } from './options';
import { getCards, PREFACE_CARD_INDEX, type ReciterCard, type ReciterSession } from './session';

/** Bluetooth speakers drop the first sound after idle time. */
const LEAD_IN: SilenceClip = { kind: 'silence', durationMs: 500 };
/** With the silence at the edges of the two verse clips, this is 1 s. */
const VERSE_GAP: SilenceClip = { kind: 'silence', durationMs: 850 };
const CARD_GAPS = {
  0: null,
  5: { kind: 'silence', durationMs: 5000 },
  10: { kind: 'silence', durationMs: 10_000 },
} as const;

/** One verse of a session. */
export interface Cue {
  cardIndex: number;
  /** `previousLower` is the lower verse that announces a card in the competition order. */
  kind: 'upper' | 'lower' | 'repeatedLower' | 'previousLower';
  poemNumber: number;
  isLastOfCard: boolean;
  /** Null where the reading stops. */
  gapAfter: SilenceClip | null;
}

export interface CuePosition {
  cueIndex: number;
  phase: 'pending' | 'started' | 'ended';
}

type CueVerse = Omit<Cue, 'isLastOfCard' | 'gapAfter'>;

function createInnerCue(verse: CueVerse): Cue {
  return { ...verse, isLastOfCard: false, gapAfter: VERSE_GAP };
}

function createLastCue(verse: CueVerse, { autoAdvanceSeconds }: ReciterOptions): Cue {
  return { ...verse, isLastOfCard: true, gapAfter: CARD_GAPS[autoAdvanceSeconds] };
}

function buildStandardCues(card: ReciterCard, options: ReciterOptions): Cue[] {
  const upper = createInnerCue({ ...card, kind: 'upper' });
  if (!options.readsLowerTwice) return [upper, createLastCue({ ...card, kind: 'lower' }, options)];
  return [
    upper,
    createInnerCue({ ...card, kind: 'lower' }),
    createLastCue({ ...card, kind: 'repeatedLower' }, options),
  ];
}

function buildCompetitionCues(card: ReciterCard, options: ReciterOptions): Cue[] {
  const nextCardOpening = createInnerCue({
    ...card,
    cardIndex: card.cardIndex + 1,
    kind: 'previousLower',
  });
  if (card.cardIndex === PREFACE_CARD_INDEX) {
    return [
      createInnerCue({ ...card, kind: 'upper' }),
      createInnerCue({ ...card, kind: 'lower' }),
      nextCardOpening,
    ];
  }
  return [createLastCue({ ...card, kind: 'upper' }, options), nextCardOpening];
}

/** Returns every verse of a session, in order. */
export function buildCues(session: ReciterSession): Cue[] {
  const { options } = session;
  const buildCardCues =
    options.readingOrder === 'competition' ? buildCompetitionCues : buildStandardCues;
  return getCards(session).flatMap((card) => buildCardCues(card, options));
}

export function getCueClip({ kind, poemNumber }: Cue) {
  return { kind: kind === 'upper' ? 'upper' : 'lower', poemNumber } satisfies PoemClip;
}

/** Returns the clips from `firstCueIndex` to the next stop. Silences and verses alternate. */
export function buildPlaylist(cues: readonly Cue[], firstCueIndex: number): Clip[] {
  const clips: Clip[] = [];
  let gapBefore: SilenceClip | null = LEAD_IN;
  for (const cue of cues.slice(firstCueIndex)) {
    if (!gapBefore) break;
    clips.push(gapBefore, getCueClip(cue));
    gapBefore = cue.gapAfter;
  }
  return clips;
}

/** Converts a `clipIndex` of `buildPlaylist(cues, firstCueIndex)` to a position in `cues`. */
export function toCuePosition(firstCueIndex: number, clipIndex: number): CuePosition {
  if (clipIndex === 0) return { cueIndex: firstCueIndex, phase: 'pending' };
  return {
    cueIndex: firstCueIndex + Math.floor((clipIndex - 1) / 2),
    phase: clipIndex % 2 === 1 ? 'started' : 'ended',
  };
}

import type { CardKind } from './game';

/** The kinds that exist without an optional rule. */
export const BASIC_CARD_KINDS = ['nobleman', 'princess', 'monk'] as const;

/** The poem whose portrait stands for each kind of card. */
export const EXAMPLE_POEM_NUMBERS = {
  nobleman: 24,
  princess: 9,
  monk: 86,
  specialMonk: 10,
  emperor: 1,
} satisfies Record<CardKind, number>;

export const OPTIONAL_RULES = [
  { ruleName: 'monkRule', poemNumber: EXAMPLE_POEM_NUMBERS.specialMonk },
  { ruleName: 'emperorRule', poemNumber: EXAMPLE_POEM_NUMBERS.emperor },
] as const;
